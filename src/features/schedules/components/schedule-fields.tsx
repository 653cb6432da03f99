import type { ReactNode } from 'react';
import type { DayOfWeek } from '@/types/setup';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { DateTimeField } from '@/components/base/date-time-field';
import { useFieldContext, useFieldError } from '@/components/form/form-context';
import { Chip, FieldMessage, Section, Text, Touchable } from '@/components/ui';
import { getReferenceInstant } from '@/lib/protocol/schedule-boundary';
import { getDayBit, listDays } from '@/lib/protocol/schedule-periods';
import { DAY_MASKS, DAY_PRESETS, DAYS_OF_WEEK } from '@/types/setup';

const dayChipStyles = tv({
  base: 'aspect-square w-full max-w-12 items-center justify-center rounded-full border',
  variants: { isSelected: { true: 'border-foreground bg-foreground', false: 'border-card-border bg-surface shadow-card' } },
});

type DayChipProps = {
  day: DayOfWeek;
  isSelected: boolean;
  onPress: () => void;
};

function DayChip({ day, isSelected, onPress }: DayChipProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable role="checkbox" aria-label={t(`schedules.days.${day}`)} aria-checked={isSelected} className="min-w-11 flex-1 items-center p-0.5" onPress={onPress}>
      <View className={dayChipStyles({ isSelected })}>
        <Text variant="label" color={isSelected ? 'inverse' : 'default'} maxFontSizeMultiplier={1.1}>{t(`schedules.shortDays.${day}`)}</Text>
      </View>
    </Touchable>
  );
}

/** Edits a bitmask of days. */
export function DaysField({ hint }: { hint?: string }): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<number>();
  const dayMask = field.state.value;
  const selectedDays = listDays(dayMask);

  return (
    <Section title={t('schedules.armDays')}>
      <View className="-mx-2.5 flex-row xs:-mx-0.5">
        {DAYS_OF_WEEK.map(day => (
          <DayChip key={day} day={day} isSelected={selectedDays.includes(day)} onPress={() => field.handleChange(dayMask ^ getDayBit(day))} />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('schedules.armDays')} className="flex-row flex-wrap gap-2">
        {DAY_PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={t(`schedules.presets.${preset}`)}
            isSelected={dayMask === DAY_MASKS[preset]}
            onPress={() => field.handleChange(DAY_MASKS[preset])}
          />
        ))}
      </View>
      <FieldMessage hint={hint} error={useFieldError()} />
    </Section>
  );
}

/** Edits an "HH:MM" time with the system picker. */
export function TimeField({ label, hint }: { label: string; hint?: string }): ReactNode {
  const field = useFieldContext<string>();

  return (
    <DateTimeField
      parts={[{ mode: 'time', label }]}
      value={getReferenceInstant(field.state.value)}
      hint={hint}
      error={useFieldError()}
      onChange={instant => field.handleChange(dayjs(instant).format('HH:mm'))}
    />
  );
}

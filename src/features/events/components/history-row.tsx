import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { EventIcon } from '@/components/base/event-appearance';
import type { HistoryEntry } from '@/lib/services/event/history-query.service';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { getEventAppearance } from '@/components/base/event-appearance';
import { IconTile, Text, Touchable } from '@/components/ui';
import { getEventText } from '@/lib/i18n/describe-event';
import { getCommandAppearance } from '../command-appearance';

/** The rows of one day form a card, of which each row draws its own part. */
const rowStyles = tv({
  slots: { frame: 'border-x border-card-border bg-surface', divider: 'h-px bg-divider' },
  variants: {
    isFirstOfDay: { true: { frame: 'rounded-t-2xl border-t', divider: 'hidden' } },
    isLastOfDay: { true: { frame: 'mb-3 rounded-b-2xl border-b' } },
  },
});

function getEntryAppearance(entry: HistoryEntry, t: TFunction): EventIcon & { title: string; subtitle: string } {
  if (entry.kind === 'command') {
    return getCommandAppearance(entry.command, t);
  }
  const text = getEventText(entry.event, t).replaceAll('\n', ' ');
  return { ...getEventAppearance(entry.event, t), subtitle: entry.event.source === 'app' ? text : t('common.quotation', { text }) };
}

type HistoryRowProps = {
  entry: HistoryEntry;
  timeText: string;
  /** Null unless the row is the first of its day. */
  dayHeading: string | null;
  isLastOfDay: boolean;
  onPress: (entry: HistoryEntry) => void;
};

export const HistoryRow = memo(({ entry, timeText, dayHeading, isLastOfDay, onPress }: HistoryRowProps): ReactNode => {
  const { t } = useTranslation();
  const { icon, tone, title, subtitle } = getEntryAppearance(entry, t);
  const styles = rowStyles({ isFirstOfDay: dayHeading !== null, isLastOfDay });

  return (
    <View className="px-4">
      {dayHeading !== null && <Text role="heading" variant="section" color="muted" className="px-1 py-2">{dayHeading}</Text>}
      <View className={styles.frame()}>
        <View className={styles.divider()} />
        <Touchable className="min-h-15 flex-row items-center gap-3 px-3.5 py-2.5" onPress={() => onPress(entry)}>
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>{subtitle}</Text>
          </View>
          <Text variant="caption" color="muted">{timeText}</Text>
        </Touchable>
      </View>
    </View>
  );
});

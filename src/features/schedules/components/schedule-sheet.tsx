import type { ReactNode } from 'react';
import type { Schedule } from '@/lib/database/schema';
import type { ScheduleFields } from '@/lib/schemas/schedule';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/base/delete-button';
import { FormSheet } from '@/components/base/setup/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { FieldMessage, ListGroup } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { useSetupTemplate } from '@/hooks/use-setup-template';
import { findOverlappingSchedule } from '@/lib/protocol/schedule-periods';
import { scheduleFieldsSchema } from '@/lib/schemas/schedule';
import { deleteSchedule, saveSchedule } from '@/lib/services/setup/schedule.service';
import { DAY_MASKS, SCHEDULE_MODES } from '@/types/setup';
import { DaysField, TimeField } from './schedule-fields';

type ScheduleSheetProps = {
  /** Null for a new schedule. */
  schedule: Schedule | null;
  otherSchedules: Schedule[];
  onClose: () => void;
};

const NEW_SCHEDULE: ScheduleFields = { days: DAY_MASKS.weekdays, armTime: '08:30', disarmTime: '17:30', mode: 'away', enabled: true };

/** Names `conflict` if there is one, and otherwise spells out the period, which can end on the next day. */
function PeriodMessage({ values, conflict }: { values: ScheduleFields; conflict: Schedule | null }): ReactNode {
  const { t } = useTranslation();
  const { describeSchedule, getScheduleTimes } = useSetupLabels();
  if (conflict) {
    return <FieldMessage error={t('schedules.errors.overlap', { schedule: describeSchedule(conflict) })} />;
  }
  return values.armTime !== values.disarmTime && <FieldMessage hint={t('schedules.armedPeriod', { times: getScheduleTimes(values) })} />;
}

export function ScheduleSheet({ schedule, otherSchedules, onClose }: ScheduleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: panelId } = useActivePanel();
  const { formHint, getLocalOnlyHint } = useSetupTemplate('schedSet');
  const { mutateAsync: storeSchedule } = useServiceMutation(saveSchedule, { onSuccess: onClose });
  const { mutate: removeSchedule } = useServiceMutation(deleteSchedule, { onSuccess: onClose });
  const findConflict = (values: ScheduleFields): Schedule | null => findOverlappingSchedule(values, otherSchedules);
  const modeOptions = SCHEDULE_MODES.map(value => ({ value, title: t(`schedules.modes.${value}`) }));
  const { days, armTime, disarmTime, mode, enabled } = schedule ?? NEW_SCHEDULE;

  const form = useAppForm({
    defaultValues: { days, armTime, disarmTime, mode, enabled },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: scheduleFieldsSchema.refine(values => findConflict(values) === null) },
    onSubmit: ({ value }) => storeSchedule({ ...value, panelId, position: schedule?.position }),
  });

  return (
    <FormSheet form={form} title={t(schedule ? 'schedules.edit' : 'schedules.new')} description={formHint} onClose={onClose}>
      <form.AppForm>
        <form.AppField name="mode">
          {field => <field.ChipField label={t('schedules.mode')} hint={getLocalOnlyHint('armMode')} options={modeOptions} />}
        </form.AppField>
        <form.AppField name="days">{() => <DaysField hint={getLocalOnlyHint('days')} />}</form.AppField>
        <form.AppField name="armTime">{() => <TimeField label={t('schedules.armTime')} hint={getLocalOnlyHint('t1')} />}</form.AppField>
        <form.AppField name="disarmTime">{() => <TimeField label={t('schedules.disarmTime')} hint={getLocalOnlyHint('t2')} />}</form.AppField>
        <form.Subscribe>
          {({ values, submissionAttempts }) => <PeriodMessage values={values} conflict={submissionAttempts > 0 ? findConflict(values) : null} />}
        </form.Subscribe>
        {schedule && (
          <ListGroup>
            <form.AppField name="enabled">
              {field => <field.SwitchRow title={t('schedules.enabled')} subtitle={getLocalOnlyHint('enabled')} />}
            </form.AppField>
          </ListGroup>
        )}
        <form.SubmitButton label={t('schedules.save')} />
        {schedule && (
          <DeleteButton
            label={t('schedules.deletion.button')}
            question={t('schedules.deletion.question')}
            consequence={t(schedule.mayBeOnPanel ? 'sync.deletion.needsClearing' : 'sync.deletion.localOnly')}
            onConfirm={() => removeSchedule(schedule)}
          />
        )}
      </form.AppForm>
    </FormSheet>
  );
}

import type { ReactNode } from 'react';
import type { AlertNumber } from '@/lib/database/schema';
import type { AlertNumberKind } from '@/types/setup';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/base/delete-button';
import { FormSheet } from '@/components/base/setup/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { ListGroup, SwitchRow } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useSetupTemplate } from '@/hooks/use-setup-template';
import { createAlertNumberFormSchema, isListFull } from '@/lib/schemas/alert-number';
import { addAlertNumber, deleteAlertNumber, updateAlertNumber } from '@/lib/services/setup/alert-number.service';

export type EditedNumber = {
  kind: AlertNumberKind;
  /** Null for a new number. */
  alertNumber: AlertNumber | null;
};

type AlertNumberSheetProps = EditedNumber & {
  otherNumbers: AlertNumber[];
  onClose: () => void;
};

export function AlertNumberSheet({ kind, alertNumber, otherNumbers, onClose }: AlertNumberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: panelId } = useActivePanel();
  const { formHint, getLocalOnlyHint } = useSetupTemplate('numbersSet');
  const { mutateAsync: addNumber } = useServiceMutation(addAlertNumber, { onSuccess: onClose });
  const { mutateAsync: updateNumber } = useServiceMutation(updateAlertNumber, { onSuccess: onClose });
  const { mutate: deleteNumber } = useServiceMutation(deleteAlertNumber, { onSuccess: onClose });

  const form = useAppForm({
    defaultValues: { number: alertNumber?.number ?? '', kinds: [kind] },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createAlertNumberFormSchema(otherNumbers) },
    onSubmit: ({ value }) => alertNumber ? updateNumber({ ...alertNumber, number: value.number }) : addNumber({ ...value, panelId }),
  });

  const otherKind = kind === 'sms' ? 'call' : 'sms';
  const isOtherListFull = isListFull(otherKind, otherNumbers);
  const title = alertNumber ? t(`alertNumbers.slots.${kind}`, { position: alertNumber.position }) : t(`alertNumbers.add.${kind}`);

  return (
    <FormSheet form={form} title={title} description={formHint} onClose={onClose}>
      <form.AppForm>
        <form.AppField name="number">
          {field => (
            <field.TextField
              isInSheet
              label={t('alertNumbers.number')}
              hint={getLocalOnlyHint('num') ?? t('alertNumbers.numberHint')}
              keyboardType="phone-pad"
              autoComplete="tel"
            />
          )}
        </form.AppField>
        {!alertNumber && kind !== 'speed' && (
          <ListGroup>
            <form.AppField name="kinds">
              {field => (
                <SwitchRow
                  title={t(`alertNumbers.alsoAdd.${otherKind}`)}
                  subtitle={isOtherListFull ? t('alertNumbers.listFull') : undefined}
                  disabled={isOtherListFull}
                  value={field.state.value.includes(otherKind)}
                  onChange={isOn => field.handleChange(isOn ? [kind, otherKind] : [kind])}
                />
              )}
            </form.AppField>
          </ListGroup>
        )}
        <form.SubmitButton label={t('alertNumbers.save')} />
        {alertNumber && (
          <DeleteButton
            label={t('alertNumbers.deletion.button')}
            question={t('alertNumbers.deletion.question', { number: alertNumber.number })}
            consequence={t(alertNumber.mayBeOnPanel ? 'sync.deletion.needsClearing' : 'sync.deletion.localOnly')}
            onConfirm={() => deleteNumber(alertNumber)}
          />
        )}
      </form.AppForm>
    </FormSheet>
  );
}

import type { ReactNode } from 'react';
import type { ZodType } from 'zod/v3';
import type { FieldIssue } from '@/components/form/form-context';
import type { PanelInput } from '@/lib/schemas/panel';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { USER_SLOT_OPTIONS } from '@/components/base/user-slot-options';
import { useAppForm } from '@/components/form/use-app-form';
import { ScrollScreen } from '@/components/layout/screen';
import { usePanels } from '@/hooks/use-panels';
import { normalizePhoneNumber } from '@/lib/schemas/phone-number';
import { ProfileField } from './profile-field';

type PanelFormProps = {
  header: ReactNode;
  schema: ZodType<PanelInput>;
  defaultValues: PanelInput;
  passwordHint: string;
  /** Shown below the fields. */
  children: ReactNode;
  onSubmit: (values: PanelInput) => Promise<void>;
};

export function PanelForm({ header, schema, defaultValues, passwordHint, children, onSubmit }: PanelFormProps): ReactNode {
  const { t } = useTranslation();
  const otherPanels = usePanels().filter(panel => panel.simNumber !== defaultValues.simNumber);
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSubmit(value),
  });

  function findDuplicateIssue(simNumber: string): FieldIssue | undefined {
    const duplicatePanel = otherPanels.find(panel => panel.simNumber === normalizePhoneNumber(simNumber));
    return duplicatePanel && { message: 'panels.errors.duplicateSimNumber', messageValues: { name: duplicatePanel.name } };
  }

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <ScrollScreen header={header} footer={<form.SubmitButton label={t('panels.save')} />}>
        <form.AppField name="name">
          {field => <field.TextField label={t('panels.name')} placeholder={t('panels.namePlaceholder')} />}
        </form.AppField>
        <form.AppField name="simNumber" validators={{ onDynamic: ({ value }) => findDuplicateIssue(value) }}>
          {field => <field.TextField label={t('panels.simNumber')} hint={t('panels.simNumberHint')} keyboardType="phone-pad" />}
        </form.AppField>
        <form.AppField name="password">
          {field => <field.TextField label={t('panels.password')} hint={passwordHint} keyboardType="number-pad" autoComplete="off" secureTextEntry />}
        </form.AppField>
        <form.AppField name="profileId">
          {field => <ProfileField profileId={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <form.AppField name="userSlot">
          {field => <field.ChipField label={t('panels.userSlot')} hint={t('panels.userSlotHint')} options={USER_SLOT_OPTIONS} />}
        </form.AppField>
        {children}
      </ScrollScreen>
    </form.AppForm>
  );
}

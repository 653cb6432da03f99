import type { ReactNode } from 'react';
import type { ContactIdFormValues, ContactIdValues } from '@/lib/schemas/contact-id';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeSyncStatus } from '@/components/base/setup/record-status';
import { SyncNotices } from '@/components/base/setup/sync-notices';
import { useAppForm } from '@/components/form/use-app-form';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Badge, ListGroup, ListRow, showNotice } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useSetupTemplate } from '@/hooks/use-setup-template';
import { contactIdFormSchema } from '@/lib/schemas/contact-id';
import { saveContactIdConfig } from '@/lib/services/setup/contact-id.service';
import { findContactIdConfig } from '@/lib/services/setup/setup-query.service';
import { AccountLetterWarning } from './components/account-letter-warning';
import { EventCodeList } from './components/event-code-list';

const NEW_CONFIG: ContactIdValues = { enabled: true, centreNumber: '', account: '', cycleHours: 24 };

function toFormValues({ enabled, centreNumber, account, cycleHours }: ContactIdValues): ContactIdFormValues {
  return { enabled, centreNumber, account, cycleHours: String(cycleHours) };
}

export function ContactIdScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: panelId, name: panelName } = useActivePanel();
  const config = useDatabaseQuery(['contact-id', panelId], database => findContactIdConfig(database, panelId));
  const { canSend, getLocalOnlyHint } = useSetupTemplate('cidSet');
  const { resendRecords } = useSendChanges();
  const { mutateAsync: storeConfig } = useServiceMutation(saveContactIdConfig);
  const scope: SyncScope = { panelId, actions: ['cidSet'] };

  const form = useAppForm({
    defaultValues: toFormValues(config ?? NEW_CONFIG),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: contactIdFormSchema },
    onSubmitMeta: { shouldSend: false },
    onSubmit: async ({ value, meta, formApi }) => {
      const values = contactIdFormSchema.parse(value);
      await storeConfig({ ...values, panelId });
      formApi.reset(toFormValues(values), { keepDefaultValues: true });
      if (meta.shouldSend) {
        resendRecords(scope);
      }
      else {
        showNotice({ tone: 'positive', message: t('contactId.saved') });
      }
    },
  });

  const status = config ? describeSyncStatus(config.syncStatus, t) : { label: t('contactId.notSetUp') };
  const footer = (
    <View className="flex-row gap-2">
      <form.SubmitButton variant={canSend ? 'secondary' : 'primary'} label={t('common.save')} />
      <View className="flex-1">
        <form.SubmitButton variant={canSend ? 'primary' : 'secondary'} label={t('sync.sendToPanel')} disabled={!canSend} meta={{ shouldSend: true }} />
      </View>
    </View>
  );

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <ScrollScreen header={<StackHeader title={t('contactId.title')} subtitle={panelName} />} footer={footer}>
        <SyncNotices scope={scope} />
        <ListGroup>
          <form.AppField name="enabled">
            {field => <field.SwitchRow icon="headset" tone="info" title={t('contactId.enabled')} subtitle={getLocalOnlyHint('enabled')} />}
          </form.AppField>
          <ListRow icon="sync" title={t('contactId.status')} trailing={<Badge {...status} />} />
        </ListGroup>
        <form.AppField name="centreNumber">
          {field => (
            <field.TextField
              label={t('contactId.centreNumber')}
              hint={getLocalOnlyHint('num') ?? t('contactId.centreNumberHint')}
              keyboardType="phone-pad"
            />
          )}
        </form.AppField>
        <form.AppField name="account">
          {field => (
            <>
              <field.TextField
                label={t('contactId.account')}
                hint={getLocalOnlyHint('account') ?? t('contactId.accountHint')}
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <AccountLetterWarning account={field.state.value} />
            </>
          )}
        </form.AppField>
        <form.AppField name="cycleHours">
          {field => (
            <field.TextField
              label={t('contactId.cycleHours')}
              hint={getLocalOnlyHint('cycleHours') ?? t('contactId.cycleHoursHint')}
              keyboardType="number-pad"
            />
          )}
        </form.AppField>
        <EventCodeList />
      </ScrollScreen>
    </form.AppForm>
  );
}

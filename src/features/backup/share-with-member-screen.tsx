import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { USER_SLOT_OPTIONS } from '@/components/base/user-slot-options';
import { useAppForm } from '@/components/form/use-app-form';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { NoticeCard, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useProfile } from '@/hooks/use-profile';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { exportSetupForMember } from '@/lib/services/backup/setup-export.service';
import { FileContents } from './components/file-contents';

export function ShareWithMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const profile = useProfile(panel.profileId);
  const { mutateAsync: exportFile } = useServiceMutation(exportSetupForMember);
  const form = useAppForm({
    defaultValues: { userSlot: panel.userSlot === 1 ? 2 : 1 },
    onSubmit: ({ value }) => exportFile({ panelId: panel.id, userSlot: value.userSlot }),
  });

  return (
    <form.AppForm>
      <ScrollScreen
        header={<StackHeader title={t('backup.member.title')} subtitle={panel.name} />}
        footer={<form.SubmitButton label={t('backup.member.button')} />}
      >
        <Text color="muted" className="px-1">{t('backup.member.description')}</Text>
        <form.AppField name="userSlot">
          {field => (
            <field.ChipField
              label={t('backup.member.userSlot')}
              hint={t('backup.member.userSlotHint', { slot: panel.userSlot })}
              options={USER_SLOT_OPTIONS}
            />
          )}
        </form.AppField>
        <NoticeCard icon="account-lock-outline" tone="info" title={t('backup.member.controlOnly')} subtitle={t('backup.member.controlOnlyDescription')} />
        <FileContents panels={[panel]} profiles={[profile]} />
      </ScrollScreen>
    </form.AppForm>
  );
}

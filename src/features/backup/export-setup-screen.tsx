import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Button, Text } from '@/components/ui';
import { usePanels } from '@/hooks/use-panels';
import { useProfiles } from '@/hooks/use-profiles';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { exportSetup } from '@/lib/services/backup/setup-export.service';
import { FileContents } from './components/file-contents';

export function ExportSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const panels = usePanels();
  const profiles = useProfiles();
  const { mutate: exportFile, isPending } = useServiceMutation(exportSetup);

  return (
    <ScrollScreen
      header={<StackHeader title={t('backup.export.title')} />}
      footer={<Button icon="tray-arrow-up" label={t('backup.export.button')} disabled={isPending} onPress={exportFile} />}
    >
      <Text color="muted" className="px-1">{t('backup.export.description')}</Text>
      <FileContents panels={panels} profiles={profiles} />
    </ScrollScreen>
  );
}

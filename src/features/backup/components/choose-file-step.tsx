import type { ReactNode } from 'react';
import type { AppDependencies } from '@/lib/dependencies';
import type { SetupFile } from '@/lib/schemas/setup-file';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Button, EmptyState, Text } from '@/components/ui';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { describeError } from '@/lib/i18n/describe-error';
import { pickSetupFile } from '@/lib/services/backup/setup-import.service';

type ChooseFileStepProps = {
  /** `setup` is null if the user cancelled the picker. */
  onChoose: (setup: SetupFile | null) => void;
};

export function ChooseFileStep({ onChoose }: ChooseFileStepProps): ReactNode {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnounceOnChange(errorMessage);

  // The error stays on the screen: one that names a record and field is too long for a flash notice.
  function pickFile(dependencies: AppDependencies): Promise<void> {
    return pickSetupFile(dependencies).then(onChoose, error => setErrorMessage(describeError(error)));
  }

  const { mutate: chooseFile, isPending } = useServiceMutation(pickFile);
  const buttonLabel = t(errorMessage === null ? 'backup.import.chooseFile' : 'backup.import.chooseAnotherFile');

  return (
    <ScrollScreen
      header={<StackHeader title={t('backup.import.title')} />}
      footer={<Button icon="folder-open-outline" label={buttonLabel} disabled={isPending} onPress={chooseFile} />}
    >
      {errorMessage === null
        ? <EmptyState icon="tray-arrow-down" title={t('backup.import.emptyTitle')} description={t('backup.import.emptyDescription')} />
        : (
            <EmptyState icon="file-alert-outline" tone="danger" title={t('backup.import.errorTitle')} description={errorMessage}>
              <Text variant="caption" color="muted" className="text-center">{t('backup.import.nothingChanged')}</Text>
            </EmptyState>
          )}
    </ScrollScreen>
  );
}

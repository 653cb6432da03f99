import type { ReactNode } from 'react';
import type { SetupFile } from '@/lib/schemas/setup-file';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Button, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { usePanels } from '@/hooks/use-panels';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { importSetup, matchPanels, omitSkippedPanels } from '@/lib/services/backup/setup-import.service';
import { joinNames } from '../join-names';
import { PanelPreviewCard } from './panel-preview-card';

type PreviewStepProps = {
  setup: SetupFile;
  onCancel: () => void;
  onImport: () => void;
};

export function PreviewStep({ setup, onCancel, onImport }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [replacedSimNumbers, setReplacedSimNumbers] = useState<string[]>([]);
  const { mutate: importFile, isPending } = useServiceMutation(importSetup, { onSuccess: onImport });
  const matches = matchPanels(setup.panels, usePanels());
  const isEveryPanelSkipped = omitSkippedPanels(matches, replacedSimNumbers).length === 0;
  const { cameras, profiles } = setup;

  function setPanelReplaced(simNumber: string, isReplaced: boolean): void {
    const otherSimNumbers = replacedSimNumbers.filter(otherSimNumber => otherSimNumber !== simNumber);
    setReplacedSimNumbers(isReplaced ? [...otherSimNumbers, simNumber] : otherSimNumbers);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('backup.import.title')} />}
      footer={(
        <>
          {isEveryPanelSkipped && <Text variant="caption" color="muted" className="text-center">{t('backup.import.allSkipped')}</Text>}
          <Button label={t('backup.import.button')} disabled={isPending || isEveryPanelSkipped} onPress={() => importFile({ setup, replacedSimNumbers })} />
        </>
      )}
    >
      <Section title={t('backup.import.panels')} footnote={t('backup.import.syncNote')}>
        {matches.map(({ filePanel, storedPanel }) => (
          <PanelPreviewCard
            key={filePanel.simNumber}
            filePanel={filePanel}
            storedPanel={storedPanel}
            isReplaced={replacedSimNumbers.includes(filePanel.simNumber)}
            onChange={isReplaced => setPanelReplaced(filePanel.simNumber, isReplaced)}
          />
        ))}
      </Section>
      {(cameras.length > 0 || profiles.length > 0) && (
        <Section title={t('backup.import.extras')} footnote={t('backup.import.extrasNote')}>
          <ListGroup>
            {cameras.length > 0 && <ListRow icon="video-outline" tone="info" title={t('backup.import.sharedCameras')} subtitle={joinNames(cameras)} />}
            {profiles.length > 0 && <ListRow icon="message-cog-outline" tone="violet" title={t('backup.import.profiles')} subtitle={joinNames(profiles)} />}
          </ListGroup>
        </Section>
      )}
      <Button variant="plain" icon="folder-open-outline" label={t('backup.import.chooseAnotherFile')} disabled={isPending} onPress={onCancel} />
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';
import type { MissingPasswords } from '@/lib/services/backup/missing-password.service';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Button, ListGroup, ListRow, NoticeCard, Section } from '@/components/ui';
import { useDependencies } from '@/hooks/use-dependencies';
import { listMissingPasswords } from '@/lib/services/backup/missing-password.service';
import { requestPassword } from '@/stores/password-request-store';

function MissingPasswordList({ panels, cameras }: MissingPasswords): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      {panels.map(panel => (
        <ListRow
          key={panel.id}
          icon="key-outline"
          tone="warning"
          title={panel.name}
          subtitle={t('backup.result.panelPassword')}
          onPress={() => void requestPassword({ panelId: panel.id })}
        />
      ))}
      {cameras.map(camera => (
        <ListRow
          key={camera.id}
          icon="video-outline"
          tone="warning"
          title={camera.name}
          subtitle={t('backup.result.cameraLogin')}
          onPress={() => navigation.navigate('CameraLogin', { cameraId: camera.id })}
        />
      ))}
      {panels.length === 0 && cameras.length === 0 && <ListRow icon="key-outline" tone="positive" title={t('backup.result.noneMissing')} />}
    </ListGroup>
  );
}

export function PasswordsStep(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const { data: missingPasswords, isError } = useQuery({ queryKey: ['missing-passwords'], queryFn: () => listMissingPasswords(dependencies) });

  return (
    <ScrollScreen
      header={<StackHeader title={t('backup.import.title')} />}
      footer={<Button label={t('backup.result.done')} onPress={() => navigation.navigate('Tabs', { screen: 'Control' }, { pop: true })} />}
    >
      <NoticeCard icon="check" tone="positive" title={t('backup.result.title')} subtitle={t('backup.result.description')} />
      <Section title={t('backup.result.passwords')} footnote={t('backup.result.passwordsNote')}>
        {missingPasswords && <MissingPasswordList {...missingPasswords} />}
        {isError && <NoticeCard icon="alert-outline" tone="warning" title={t('backup.result.checkFailed')} />}
      </Section>
    </ScrollScreen>
  );
}

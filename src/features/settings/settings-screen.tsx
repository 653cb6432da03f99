import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { ListGroup, ListRow } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const panel = useActivePanel();

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Settings')} subtitle={panel.name} />}>
      <ListGroup>
        <ListRow icon="pencil-outline" tone="positive" title={t('panels.editTitle')} onPress={() => navigation.navigate('EditPanel')} />
      </ListGroup>
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, NoticeCard } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { dismissProfileNotice } from '@/lib/services/panel/panel.service';

export function ProfileNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const panel = useActivePanel();
  const { mutate: dismissNotice } = useServiceMutation(dismissProfileNotice);

  return !panel.isProfileNoticeDismissed && !panel.controlOnly && (
    <NoticeCard
      icon="book-open-variant"
      tone="info"
      title={t('control.profileNotice.title')}
      subtitle={t('control.profileNotice.description')}
      trailing={<IconButton icon="close" label={t('common.dismissNotice')} onPress={() => dismissNotice(panel.id)} />}
    >
      <Button variant="secondary" size="compact" label={t('control.profileNotice.open')} onPress={() => navigation.navigate('Profiles')} />
    </NoticeCard>
  );
}

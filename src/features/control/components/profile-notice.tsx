import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, NoticeCard } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { dismissProfileNotice } from '@/lib/services/panel/panel.service';

export function ProfileNotice(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const { mutate: dismissNotice } = useServiceMutation(dismissProfileNotice);

  return !panel.isProfileNoticeDismissed && !panel.controlOnly && (
    <NoticeCard
      icon="book-open-variant"
      tone="info"
      title={t('control.profileNotice.title')}
      subtitle={t('control.profileNotice.description')}
      trailing={<IconButton icon="close" label={t('control.profileNotice.dismiss')} onPress={() => dismissNotice(panel.id)} />}
    />
  );
}

import type { RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { RootStackParamList } from '@/types/routes';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { EmptyState } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDependencies } from '@/hooks/use-dependencies';
import { findEvent } from '@/lib/services/event/event.service';
import { TeachingForm } from './components/teaching-form';

export function TeachPhraseScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useRoute<RouteProp<RootStackParamList, 'TeachPhrase'>>().params;
  const { database } = useDependencies();
  const panel = useActivePanel();
  // Read once: saving replaces the event, and the screen is still visible while it closes.
  const [event] = useState(() => findEvent(database, eventId));
  const header = <StackHeader title={t('profiles.teaching.title')} subtitle={panel.name} />;

  if (!event) {
    return (
      <Screen header={header}>
        <EmptyState icon="message-off-outline" tone="neutral" title={t('profiles.teaching.missingEvent.title')} description={t('profiles.teaching.missingEvent.description')} />
      </Screen>
    );
  }
  return <TeachingForm event={event} header={header} />;
}

import type { ReactNode } from 'react';
import type { PanelEvent } from '@/lib/database/schema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, showNotice } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { getEventTitle } from '@/lib/i18n/describe-event';
import { deleteEvent, findEvent } from '@/lib/services/event/event.service';
import { requestConfirmation } from '@/stores/confirmation-store';
import { EventDetails } from './event-details';
import { TimeCorrectionForm } from './time-correction-form';

export function EventDetailSheet({ eventId, onClose }: { eventId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { controlOnly } = useActivePanel();
  const event = useDatabaseQuery(['event', eventId], database => findEvent(database, eventId));
  const [isCorrectingTime, setIsCorrectingTime] = useState(false);
  const deletion = useServiceMutation(deleteEvent, {
    onSuccess: () => {
      showNotice({ tone: 'positive', message: t('events.deletion.done') });
      onClose();
    },
  });

  function openTeachPhrase(): void {
    onClose();
    navigation.navigate('TeachPhrase', { eventId });
  }

  async function confirmDeletion(selectedEvent: PanelEvent): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('events.deletion.title'),
      description: t('events.deletion.description'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(selectedEvent);
    }
  }

  if (!event) {
    return null;
  }
  const isFromPanel = event.source !== 'app';

  return (
    <Sheet title={getEventTitle(event, t)} hasUnsavedInput={isCorrectingTime} onClose={onClose}>
      {isCorrectingTime
        ? <TimeCorrectionForm event={event} onClose={() => setIsCorrectingTime(false)} />
        : (
            <>
              <EventDetails event={event} />
              {isFromPanel && !controlOnly && <Button variant="secondary" icon="translate" label={t('events.teachPhrase')} onPress={openTeachPhrase} />}
              {isFromPanel && <Button variant="secondary" icon="clock-edit-outline" label={t('events.timeCorrection.button')} onPress={() => setIsCorrectingTime(true)} />}
              <Button variant="danger" icon="trash-can-outline" label={t('events.deletion.button')} onPress={() => void confirmDeletion(event)} />
            </>
          )}
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/base/delete-button';
import { Button, Sheet, showNotice } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { getEventTitle } from '@/lib/i18n/describe-event';
import { deleteEvent, findEvent } from '@/lib/services/event/event.service';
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
              {isFromPanel && (
                <Button variant="secondary" icon="clock-edit-outline" label={t('events.timeCorrection.button')} onPress={() => setIsCorrectingTime(true)} />
              )}
              <DeleteButton
                label={t('events.deletion.button')}
                question={t('events.deletion.title')}
                consequence={t('events.deletion.description')}
                onConfirm={() => deletion.mutate(event)}
              />
            </>
          )}
    </Sheet>
  );
}

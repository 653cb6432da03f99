import type { ReactNode } from 'react';
import type { PanelEvent } from '@/lib/database/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceivedTimeField } from '@/components/base/received-time-field';
import { Button, showNotice } from '@/components/ui';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { UserFacingError } from '@/lib/errors';
import { describeError } from '@/lib/i18n/describe-error';
import { correctEventTime } from '@/lib/services/event/event.service';

export function TimeCorrectionForm({ event, onClose }: { event: PanelEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [at, setAt] = useState(event.at);
  const correction = useServiceMutation(correctEventTime, {
    onSuccess: () => {
      showNotice({ tone: 'positive', message: t('events.timeCorrection.done') });
      onClose();
    },
  });

  function changeTime(newTime: number): void {
    correction.reset();
    setAt(newTime);
  }

  return (
    <>
      <ReceivedTimeField at={at} error={correction.error instanceof UserFacingError ? describeError(correction.error) : undefined} onChange={changeTime} />
      <Button
        label={t('events.timeCorrection.save')}
        disabled={at === event.at || correction.isPending}
        onPress={() => correction.mutate({ eventId: event.id, at })}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

import type { ReactNode } from 'react';
import type { MessageReview } from '@/stores/message-review-store';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { useIngestionNotice } from '@/hooks/use-ingestion-notice';
import { ingestMessage } from '@/lib/services/message/message.service';
import { closeMessageReview, useMessageReviewStore } from '@/stores/message-review-store';

type AddButtonProps = {
  review: MessageReview;
  panelId: string | undefined;
  disabled: boolean;
};

/** Reads the edits at the press, so that a keystroke does not render it. */
export const AddButton = memo(({ review, panelId, disabled }: AddButtonProps): ReactNode => {
  const { t } = useTranslation();
  const showIngestionNotice = useIngestionNotice();
  const { mutate, isPending } = useExclusiveMutation(ingestMessage, {
    onSuccess: (ingestion) => {
      closeMessageReview(review.id);
      showIngestionNotice(ingestion);
    },
  });

  function addMessage(): void {
    if (panelId !== undefined) {
      mutate({ ...review, ...useMessageReviewStore.getState().edits, panelId });
    }
  }

  return <Button label={t('paste.add')} disabled={disabled || isPending} onPress={addMessage} />;
});

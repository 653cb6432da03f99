import { ingestConfirmation } from '@/lib/services/message/message.service';
import { enqueueMessageReview } from '@/stores/message-review-store';
import { useExclusiveMutation } from './use-exclusive-mutation';
import { useIngestionNotice } from './use-ingestion-notice';

/** Returns a function that accepts a text at once if it confirms a command, and otherwise opens the paste sheet. */
export function usePasteReply(panelId: string): (text: string) => void {
  const showIngestionNotice = useIngestionNotice();
  const { mutate } = useExclusiveMutation(ingestConfirmation, {
    onSuccess: (ingestion, message) => ingestion ? showIngestionNotice(ingestion) : enqueueMessageReview(message),
  });

  return text => mutate({ panelId, text, source: 'paste' });
}

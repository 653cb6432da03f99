import { ingestConfirmation } from '@/lib/services/message/message.service';
import { enqueueMessageReview } from '@/stores/message-review-store';
import { useIngestionNotice } from './use-ingestion-notice';
import { useServiceMutation } from './use-service-mutation';

/** Returns a function that accepts a text at once if it confirms a command, and otherwise opens the paste sheet. */
export function usePasteReply(panelId: string): (text: string) => void {
  const showIngestionNotice = useIngestionNotice();
  const { mutate } = useServiceMutation(ingestConfirmation, {
    onSuccess: (ingestion, message) => ingestion ? showIngestionNotice(ingestion) : enqueueMessageReview(message),
  });

  return text => mutate({ panelId, text, source: 'paste' });
}

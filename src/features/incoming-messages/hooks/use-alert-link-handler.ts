import { useIngestionNotice } from '@/hooks/use-ingestion-notice';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { parseAlertLink } from '@/lib/protocol/alert-link';
import { ingestAlertLink } from '@/lib/services/message/alert-link.service';
import { enqueueMessageReview } from '@/stores/message-review-store';

/** Returns a function that records the text of an alert link, and otherwise opens the paste sheet with it. */
export function useAlertLinkHandler(): (url: string) => void {
  const showIngestionNotice = useIngestionNotice();
  const { mutate } = useServiceMutation(ingestAlertLink, {
    // Runs links one after another, so that "armed" and "disarmed" are stored in their order of arrival.
    scope: { id: 'alert-link' },
    onSettled: (ingestion, _error, { text, at }) => {
      if (ingestion) {
        showIngestionNotice(ingestion);
      }
      else {
        enqueueMessageReview({ text, at, source: 'link', panelId: null });
      }
    },
  });

  return (url) => {
    const link = parseAlertLink(url);
    if (link) {
      mutate({ ...link, at: Date.now() });
    }
  };
}

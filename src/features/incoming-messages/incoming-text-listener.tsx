import type { ReactNode } from 'react';
import type { MessageSource } from '@/types/event';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '@/hooks/use-dependencies';
import { enqueueMessageReview } from '@/stores/message-review-store';
import { useAlertLinkHandler } from './hooks/use-alert-link-handler';

/** Keeps the time of arrival: a text that waited in the queue must not outrank a newer one. */
function enqueueText(text: string, source: MessageSource): void {
  enqueueMessageReview({ text, source, panelId: null, at: Date.now() });
}

/** Receives the texts that reach the app by the share sheet, the push gateway or an alert link. */
export function IncomingTextListener(): ReactNode {
  const { shareReceiver, pushGateway, linkReceiver } = useDependencies();
  const handleUrl = useEffectEvent(useAlertLinkHandler());

  useEffect(() => shareReceiver.onText(text => enqueueText(text, 'share')), [shareReceiver]);

  useEffect(() => linkReceiver.onUrl(handleUrl), [linkReceiver]);

  useEffect(() => {
    const unsubscribe = pushGateway.onMessage(text => enqueueText(text, 'push'));
    // A refused or unreachable registration only leaves the gateway silent.
    pushGateway.register().catch(() => {});
    return unsubscribe;
  }, [pushGateway]);

  return null;
}

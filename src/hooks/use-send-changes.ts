import type { QueryClient } from '@tanstack/react-query';
import type { Database } from '@/lib/database/database';
import type { SetupMessage } from '@/lib/protocol/setup-messages';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { hasSplitCommand } from '@/lib/protocol/setup-messages';
import { findDraft, findLastDraftedCommand } from '@/lib/services/command/command-state.service';
import { planSync, requeueRecords, sendSetupMessage } from '@/lib/services/setup/sync.service';
import { runWhenUnlocked } from '@/stores/app-lock-store';
import { requestConfirmation } from '@/stores/confirmation-store';
import { useMessageReviewStore } from '@/stores/message-review-store';
import { useSyncProgressStore } from '@/stores/sync-progress-store';
import { useComposerMutation } from './use-composer-mutation';
import { useDependencies } from './use-dependencies';
import { useServiceMutation } from './use-service-mutation';

type ChangeSender = {
  /** Opens the composer for each unsent message in `scope`, one after the other. */
  sendChanges: (scope: SyncScope) => void;
  /** Also sends the records in `scope` that were sent before. */
  resendRecords: (scope: SyncScope) => void;
};

function confirmMessageCount(messages: SetupMessage[]): Promise<boolean> {
  const paragraphs = [
    hasSplitCommand(messages) && t('sync.confirmation.splitWarning'),
    messages.some(message => message.partCount > 1) && t('sync.confirmation.oversizedWarning'),
    t('sync.confirmation.description'),
  ];
  return requestConfirmation({
    title: t('sync.confirmation.title', { messageCount: messages.length }),
    description: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: t('sync.confirmation.start'),
  });
}

/** Resolves once the Sent / Not sent question is answered, and a reply pasted with the answer is processed. */
function waitForAnswer(queryClient: QueryClient, database: Database): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = queryClient.getMutationCache().subscribe(resolveIfAnswered);
    resolveIfAnswered();

    function resolveIfAnswered(): void {
      if (queryClient.isMutating() === 0 && findDraft(database) === null) {
        unsubscribe();
        resolve();
      }
    }
  });
}

/** False after "Not sent", and while a pasted reply needs review: it may be a refusal. */
function canContinueSync(database: Database): boolean {
  const state = findLastDraftedCommand(database)?.state;
  return (state === 'sent' || state === 'confirmed') && useMessageReviewStore.getState().queue.length === 0;
}

export function useSendChanges(): ChangeSender {
  const { database } = useDependencies();
  const queryClient = useQueryClient();
  const { mutateAsync: readPlan } = useServiceMutation(planSync);
  const { mutateAsync: sendMessage } = useComposerMutation(sendSetupMessage);

  async function sendMessages(panelId: string, messages: SetupMessage[]): Promise<void> {
    for (const [messageIndex, plannedMessage] of messages.entries()) {
      useSyncProgressStore.setState({ progress: { messageNumber: messageIndex + 1, messageCount: messages.length } });
      // An automatic reply can answer a draft while the app is locked, and the composer shows the password.
      await new Promise<void>(resolve => runWhenUnlocked(resolve));
      await sendMessage({ panelId, plannedMessage });
      await waitForAnswer(queryClient, database);
      if (!canContinueSync(database)) {
        return;
      }
    }
  }

  async function runSync(scope: SyncScope): Promise<void> {
    const { messages } = await readPlan(scope);
    // After a double tap, a second sync would authenticate or ask for the password again.
    const isAlreadyRunning = useSyncProgressStore.getState().progress !== null;
    if (isAlreadyRunning || (messages.length > 1 && !await confirmMessageCount(messages))) {
      return;
    }
    await sendMessages(scope.panelId, messages).finally(() => useSyncProgressStore.setState({ progress: null }));
  }

  function sendChanges(scope: SyncScope): void {
    // A failed mutation ends the sync, and the query client has already shown its error.
    runSync(scope).catch(() => {});
  }

  const { mutate: resendRecords } = useServiceMutation(requeueRecords, { onSuccess: (_, scope) => sendChanges(scope) });

  return { sendChanges, resendRecords };
}

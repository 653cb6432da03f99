import type { ReactNode } from 'react';
import type { Command } from '@/lib/database/schema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PasteButton } from '@/components/base/paste-button';
import { SyncProgress } from '@/components/base/setup/sync-progress';
import { Button, Sheet, Text } from '@/components/ui';
import { useIsComposerOpen } from '@/hooks/use-composer-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePanels } from '@/hooks/use-panels';
import { usePasteReply } from '@/hooks/use-paste-reply';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { cancelDraft, findDraft, markDraftSent } from '@/lib/services/command/command-state.service';

function SentQuestion({ draft }: { draft: Command }): ReactNode {
  const { t } = useTranslation();
  const panel = usePanels().find(({ id }) => id === draft.panelId);
  const pasteReply = usePasteReply(draft.panelId);
  const { mutate: answerSent } = useServiceMutation(markDraftSent);
  const { mutate: answerSentWithReply } = useServiceMutation<void, string>(markDraftSent, { onSuccess: (_, reply) => pasteReply(reply) });
  const { mutate: answerNotSent } = useServiceMutation(cancelDraft);
  const description = t('commands.question.description', { action: t(`commands.actions.${draft.action}`), name: panel?.name });

  return (
    <Sheet title={t('commands.question.title')} description={description}>
      <SyncProgress />
      <View className="flex-row gap-3">
        <Button variant="secondary" className="flex-1" icon="close" label={t('commands.question.notSent')} onPress={() => answerNotSent()} />
        <Button variant="secondary" className="flex-1" icon="check" label={t('commands.question.sent')} onPress={() => answerSent()} />
      </View>
      <Text variant="caption" color="muted" className="mt-2 px-1 text-center">{t('commands.question.replyHint')}</Text>
      <PasteButton label={t('commands.question.sentWithReply')} onPaste={answerSentWithReply} />
    </Sheet>
  );
}

/** Open while a stored draft is unanswered, so it also appears after the process died in the composer. */
export function SentQuestionSheet(): ReactNode {
  const draft = useDatabaseQuery(['draft'], findDraft);
  const isComposerOpen = useIsComposerOpen();
  return draft && !isComposerOpen && <SentQuestion key={draft.id} draft={draft} />;
}

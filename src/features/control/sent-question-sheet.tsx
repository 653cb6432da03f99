import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { useIsComposerOpen } from '@/hooks/use-composer-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePanels } from '@/hooks/use-panels';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { cancelDraft, findDraft, markDraftSent } from '@/lib/services/command-state.service';

/** Open while a stored draft is unanswered, so it also appears after the process died in the composer. */
export function SentQuestionSheet(): ReactNode {
  const { t } = useTranslation();
  const draft = useDatabaseQuery(['draft'], findDraft);
  const panels = usePanels();
  const isComposerOpen = useIsComposerOpen();
  const { mutate: answerSent } = useServiceMutation(markDraftSent);
  const { mutate: answerNotSent } = useServiceMutation(cancelDraft);

  if (!draft || isComposerOpen) {
    return null;
  }

  const description = t('commands.question.description', {
    action: t(`commands.actions.${draft.action}`),
    name: panels.find(panel => panel.id === draft.panelId)?.name,
  });

  return (
    <Sheet key={draft.id} title={t('commands.question.title')} description={description}>
      <Button icon="check" label={t('commands.question.sent')} onPress={() => answerSent()} />
      <Button variant="secondary" label={t('commands.question.notSent')} onPress={() => answerNotSent()} />
    </Sheet>
  );
}

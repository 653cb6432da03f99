import type { ReactNode } from 'react';
import type { MessageReview } from '@/stores/message-review-store';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';
import { usePanels } from '@/hooks/use-panels';
import { editMessageReview, MAX_REVIEW_TEXT_LENGTH, useMessageReviewStore } from '@/stores/message-review-store';
import { useMessagePreview } from '../hooks/use-message-preview';
import { AddButton } from './add-button';
import { InterpretationCard } from './interpretation-card';
import { ReviewDetails } from './review-details';

export function ReviewForm({ review }: { review: MessageReview }): ReactNode {
  const { t } = useTranslation();
  const panels = usePanels();
  const edits = useMessageReviewStore(state => state.edits);
  const { text, source, at, panelId } = { ...review, ...edits };
  const panel = panels.length === 1 ? panels[0] : panels.find(({ id }) => id === panelId);
  // A closed sheet stays mounted for its exit animation, and would flag the added text as a duplicate.
  const isOpen = useMessageReviewStore(state => state.queue[0] === review);
  const { preview, textError, timeError } = useMessagePreview(panel && isOpen ? { panelId: panel.id, text, source, at } : null);

  return (
    <>
      <TextField
        isInSheet
        multiline
        autoCorrect={false}
        maxLength={MAX_REVIEW_TEXT_LENGTH}
        label={t('paste.text')}
        value={text}
        error={textError}
        onChangeText={value => editMessageReview({ text: value })}
      />
      {preview && <InterpretationCard preview={preview} />}
      <ReviewDetails panelId={panel?.id} at={at} timeError={timeError} />
      <AddButton review={review} panelId={panel?.id} disabled={!preview} />
    </>
  );
}

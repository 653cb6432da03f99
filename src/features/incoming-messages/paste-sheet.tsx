import type { ReactNode } from 'react';
import type { MessageReview } from '@/stores/message-review-store';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { confirmDiscard } from '@/stores/confirmation-store';
import { closeMessageReview, useMessageReviewStore } from '@/stores/message-review-store';
import { ReviewForm } from './components/review-form';

function ReviewSheet({ review }: { review: MessageReview }): ReactNode {
  const { t } = useTranslation();
  const hasTextEdits = useMessageReviewStore(({ edits }) => edits.text !== undefined && edits.text !== review.text);

  async function closeSheet(): Promise<void> {
    if (!hasTextEdits || await confirmDiscard()) {
      closeMessageReview(review.id);
    }
  }

  return (
    <Sheet
      title={t('paste.title')}
      description={review.source === 'link' ? t('paste.unrecordedLink') : undefined}
      hasUnsavedInput={hasTextEdits}
      onClose={() => void closeSheet()}
    >
      <ReviewForm review={review} />
    </Sheet>
  );
}

/** Shows the oldest text of the review queue. */
export function PasteSheet(): ReactNode {
  const review = useMessageReviewStore(state => state.queue[0]);
  return review && <ReviewSheet key={review.id} review={review} />;
}

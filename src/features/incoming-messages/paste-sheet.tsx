import type { ReactNode } from 'react';
import type { MessageReview } from '@/stores/message-review-store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SelectField, Sheet, TextField } from '@/components/ui';
import { useIngestionNotice } from '@/hooks/use-ingestion-notice';
import { usePanels } from '@/hooks/use-panels';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { describeError } from '@/lib/i18n/describe-error';
import { ingestMessage } from '@/lib/services/message.service';
import { confirmDiscard } from '@/stores/confirmation-store';
import { closeMessageReview, useMessageReviewStore } from '@/stores/message-review-store';
import { InterpretationCard } from './components/interpretation-card';
import { ReceivedTimeField } from './components/received-time-field';
import { useMessagePreview } from './hooks/use-message-preview';

function MessageReviewForm({ review }: { review: MessageReview }): ReactNode {
  const { t } = useTranslation();
  const panels = usePanels();
  const [text, setText] = useState(review.text);
  const [panelId, setPanelId] = useState(review.panelId ?? (panels.length === 1 ? panels[0]?.id : undefined));
  const [at, setAt] = useState<number>();

  const message = panelId === undefined ? null : { panelId, text, source: review.source, at };
  const preview = useMessagePreview(message);
  const showIngestionNotice = useIngestionNotice();
  const ingestion = useServiceMutation(ingestMessage, {
    onSuccess: (result) => {
      closeMessageReview(review.id);
      showIngestionNotice(result);
    },
  });

  const hasEdits = text !== review.text;

  async function closeSheet(): Promise<void> {
    if (!hasEdits || await confirmDiscard()) {
      closeMessageReview(review.id);
    }
  }

  return (
    <Sheet title={t('paste.title')} hasUnsavedInput={hasEdits} onClose={() => void closeSheet()}>
      <TextField
        isInSheet
        multiline
        autoCorrect={false}
        label={t('paste.text')}
        value={text}
        error={preview.error ? describeError(preview.error) : undefined}
        onChangeText={setText}
      />
      {preview.data && <InterpretationCard preview={preview.data} />}
      <SelectField
        label={t('paste.panel')}
        placeholder={t('paste.choosePanel')}
        options={panels.map(panel => ({ value: panel.id, title: panel.name, subtitle: panel.simNumber }))}
        value={panelId}
        onChange={setPanelId}
      />
      <ReceivedTimeField at={at} onChange={setAt} />
      <Button label={t('paste.add')} disabled={!preview.data || ingestion.isPending} onPress={() => message && ingestion.mutate(message)} />
    </Sheet>
  );
}

/** Shows the oldest text of the review queue. */
export function PasteSheet(): ReactNode {
  const review = useMessageReviewStore(state => state.queue[0]);
  return review && <MessageReviewForm key={review.id} review={review} />;
}

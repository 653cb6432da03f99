import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceivedTimeField } from '@/components/base/received-time-field';
import { SelectField } from '@/components/ui';
import { usePanels } from '@/hooks/use-panels';
import { editMessageReview } from '@/stores/message-review-store';

type ReviewDetailsProps = {
  panelId: string | undefined;
  at: number | undefined;
  timeError: string | undefined;
};

/** The panel and the time, which a copied text does not carry. */
export const ReviewDetails = memo(({ panelId, at, timeError }: ReviewDetailsProps): ReactNode => {
  const { t } = useTranslation();
  const panels = usePanels();

  return (
    <>
      <SelectField
        label={t('paste.panel')}
        placeholder={t('paste.choosePanel')}
        options={panels.map(panel => ({ value: panel.id, title: panel.name, subtitle: panel.simNumber }))}
        value={panelId}
        onChange={value => editMessageReview({ panelId: value })}
      />
      <ReceivedTimeField at={at} error={timeError} onChange={value => editMessageReview({ at: value })} />
    </>
  );
});

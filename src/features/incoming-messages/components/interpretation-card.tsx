import type { ReactNode } from 'react';
import type { MessagePreview } from '@/lib/services/message/message.service';
import { useTranslation } from 'react-i18next';
import { getEventAppearance } from '@/components/base/event-appearance';
import { Card, RowContent, Text } from '@/components/ui';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';
import { useTimeFormat } from '@/hooks/use-time-format';

export function InterpretationCard({ preview }: { preview: MessagePreview }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const { event, answeredCommand, duplicateAt } = preview;
  const appearance = getEventAppearance(event, t);
  const subtitle = answeredCommand
    ? t(event.isRejection ? 'paste.rejects' : 'paste.confirms', { action: t(`commands.actions.${answeredCommand.action}`) })
    : t('paste.interpretation');
  useAnnounceOnChange(appearance.title);

  return (
    <Card accessible className="gap-2 p-3.5">
      <RowContent {...appearance} subtitle={subtitle} />
      {duplicateAt !== null && <Text variant="label" color="warning">{t('paste.duplicate', { time: formatInstant(duplicateAt) })}</Text>}
    </Card>
  );
}

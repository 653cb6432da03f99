import type { Ingestion } from '@/lib/services/message.service';
import { useTranslation } from 'react-i18next';
import { showNotice } from '@/components/ui';
import { undoIngestion } from '@/lib/services/message.service';
import { useServiceMutation } from './use-service-mutation';

/** Returns a function that reports an ingested text to the user, with Undo. */
export function useIngestionNotice(): (ingestion: Ingestion) => void {
  const { t } = useTranslation();
  const { mutate: undo } = useServiceMutation(undoIngestion);

  return (ingestion) => {
    const { event, answeredCommand } = ingestion;
    const outcomeKey = event.isRejection ? 'commands.rejected' : 'commands.confirmed';
    showNotice({
      tone: event.isRejection ? 'warning' : 'positive',
      message: answeredCommand ? t(outcomeKey, { action: t(`commands.actions.${answeredCommand.action}`) }) : t('paste.added'),
      action: { label: t('common.undo'), onPress: () => undo(ingestion) },
    });
  };
}

import type { TFunction } from 'i18next';
import type { Ingestion } from '@/lib/services/message/message.service';
import { useTranslation } from 'react-i18next';
import { showNotice } from '@/components/ui';
import { getEventTitle } from '@/lib/i18n/describe-event';
import { undoIngestion } from '@/lib/services/message/message.service';
import { needsAlarmResponse } from '@/lib/services/panel/alarm.service';
import { useAlarmStore } from '@/stores/alarm-store';
import { usePanels } from './use-panels';
import { useServiceMutation } from './use-service-mutation';

function describeIngestion({ event, answeredCommand }: Ingestion, t: TFunction): string {
  if (!answeredCommand) {
    return t('commands.eventAdded', { title: getEventTitle(event, t) });
  }
  return t(event.isRejection ? 'commands.rejected' : 'commands.confirmed', { action: t(`commands.actions.${answeredCommand.action}`) });
}

/** Returns a function that reports an ingested text to the user, with Undo, and opens the response screen for an alarm. */
export function useIngestionNotice(): (ingestion: Ingestion) => void {
  const { t } = useTranslation();
  const panels = usePanels();
  const { mutate: undo } = useServiceMutation(undoIngestion);

  return (ingestion) => {
    const { panelId, isRejection } = ingestion.event;
    // The text may belong to another panel than the one on screen.
    const panelName = panels.length > 1 && panels.find(panel => panel.id === panelId)?.name;
    const isAlarm = needsAlarmResponse(ingestion);
    showNotice({
      tone: isRejection || isAlarm ? 'warning' : 'positive',
      message: [panelName, describeIngestion(ingestion, t)].filter(Boolean).join(' · '),
      action: { label: t('common.undo'), onPress: () => undo(ingestion) },
    });
    if (isAlarm) {
      useAlarmStore.setState({ panelId });
    }
  };
}

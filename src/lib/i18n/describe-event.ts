import type { TFunction } from 'i18next';
import type { PanelEvent } from '@/lib/database/schema';
import { OUTPUT_ACTIONS } from '@/lib/protocol/control-actions';
import { OUTPUTS } from '@/types/panel';

/** A stored event, or one that the paste sheet previews. */
export type EventContent = Omit<PanelEvent, 'id' | 'sequence'>;

/** Returns the name of the zone or RFID card that `event` is about, or else its number. */
export function getEventSubject(event: EventContent, t: TFunction): string | null {
  if (event.zoneCode !== null) {
    return event.sensorName ?? event.zoneCode;
  }
  if (event.rfidSlot !== null && event.type !== 'other') {
    return event.sensorName ?? t('eventTitles.card', { slot: event.rfidSlot });
  }
  return null;
}

/** An `other` event can still be a rejection, a recovery, an output report or a confirmation. */
function getOtherEventTitle(event: EventContent, t: TFunction): string {
  if (event.isRejection) {
    return t('eventTitles.rejection');
  }
  if (event.recoveredFault) {
    return event.source === 'app'
      ? t('eventTitles.markedFixed', { fault: t(`eventTitles.types.${event.recoveredFault}`) })
      : t(`eventTitles.recoveries.${event.recoveredFault}`);
  }
  const outputTitles = OUTPUTS
    .filter(output => output in event.outputs)
    .map(output => t(`commands.actions.${OUTPUT_ACTIONS[output][event.outputs[output] ? 'on' : 'off']}`));
  if (outputTitles.length > 0) {
    return outputTitles.join(', ');
  }
  return t(event.commandId ? 'eventTitles.acknowledgement' : 'eventTitles.types.other');
}

export function getEventTitle(event: EventContent, t: TFunction): string {
  const subject = getEventSubject(event, t);
  if (event.type === 'door' && event.doorState) {
    return t(`eventTitles.doors.${event.doorState}`, { name: subject ?? t('eventTitles.types.door') });
  }
  const title = event.type === 'other' ? getOtherEventTitle(event, t) : t(`eventTitles.types.${event.type}`);
  return subject === null ? title : `${title} · ${subject}`;
}

/** Returns the panel's text, or else says that the event is this phone's own record. */
export function getEventText(event: EventContent, t: TFunction): string {
  if (event.source !== 'app') {
    return event.rawText;
  }
  return t(event.recoveredFault ? 'events.markedHere' : 'events.startedHere');
}

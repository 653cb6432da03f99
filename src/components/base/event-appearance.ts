import type { TFunction } from 'i18next';
import type { IconName, Tone } from '@/components/ui';
import type { PanelEvent } from '@/lib/database/schema';
import type { EventType } from '@/types/event';
import { OUTPUT_ACTIONS } from '@/lib/protocol/control-actions';
import { OUTPUTS } from '@/types/panel';

type EventContent = Omit<PanelEvent, 'id' | 'sequence'>;
type EventAppearance = { icon: IconName; tone: Tone; title: string };

export const EVENT_TYPE_ICONS: Record<EventType, { icon: IconName; tone: Tone }> = {
  alarm: { icon: 'alarm-light', tone: 'danger' },
  arm: { icon: 'shield-lock', tone: 'positive' },
  homeArm: { icon: 'shield-home', tone: 'info' },
  disarm: { icon: 'shield-off-outline', tone: 'neutral' },
  lowBattery: { icon: 'battery-alert-variant-outline', tone: 'warning' },
  powerFail: { icon: 'power-plug-off', tone: 'warning' },
  powerRestore: { icon: 'power-plug', tone: 'positive' },
  lowVoltage: { icon: 'flash-alert', tone: 'warning' },
  sensorLowBattery: { icon: 'battery-low', tone: 'warning' },
  sensorLost: { icon: 'access-point-off', tone: 'warning' },
  lineCut: { icon: 'phone-off', tone: 'danger' },
  tamper: { icon: 'shield-alert', tone: 'danger' },
  rfid: { icon: 'contactless-payment', tone: 'violet' },
  door: { icon: 'door-open', tone: 'info' },
  call: { icon: 'phone', tone: 'info' },
  other: { icon: 'message-text-outline', tone: 'neutral' },
};

/** An `other` event can still be a rejection, a recovery, an output report or a confirmation. */
function getOtherEventAppearance(event: EventContent, t: TFunction): EventAppearance {
  if (event.isRejection) {
    return { icon: 'close-octagon-outline', tone: 'danger', title: t('eventTitles.rejection') };
  }
  if (event.recoveredFault) {
    return { icon: 'check-circle-outline', tone: 'positive', title: t(`eventTitles.recoveries.${event.recoveredFault}`) };
  }
  const outputTitles = OUTPUTS
    .filter(output => output in event.outputs)
    .map(output => t(`commands.actions.${OUTPUT_ACTIONS[output][event.outputs[output] ? 'on' : 'off']}`));
  if (outputTitles.length > 0) {
    return { icon: 'electric-switch', tone: 'info', title: outputTitles.join(', ') };
  }
  return { ...EVENT_TYPE_ICONS.other, title: t(event.commandId ? 'eventTitles.acknowledgement' : 'eventTitles.types.other') };
}

export function getEventAppearance(event: EventContent, t: TFunction): EventAppearance {
  const typeTitle = event.type === 'door' && event.doorState ? t(`eventTitles.doors.${event.doorState}`) : t(`eventTitles.types.${event.type}`);
  const appearance = event.type === 'other' ? getOtherEventAppearance(event, t) : { ...EVENT_TYPE_ICONS[event.type], title: typeTitle };
  if (event.zoneCode === null) {
    return appearance;
  }
  return { ...appearance, title: `${appearance.title} · ${event.sensorName ?? event.zoneCode}` };
}

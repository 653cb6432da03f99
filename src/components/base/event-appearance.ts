import type { TFunction } from 'i18next';
import type { IconName, Tone } from '@/components/ui';
import type { EventContent } from '@/lib/i18n/describe-event';
import type { EventType } from '@/types/event';
import { getEventTitle } from '@/lib/i18n/describe-event';

export type EventIcon = { icon: IconName; tone: Tone };

export const EVENT_TYPE_ICONS: Record<EventType, EventIcon> = {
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

function getOtherEventIcon(event: EventContent): EventIcon {
  if (event.isRejection) {
    return { icon: 'close-octagon-outline', tone: 'danger' };
  }
  if (event.recoveredFault) {
    return event.source === 'app' ? { icon: 'wrench-outline', tone: 'neutral' } : { icon: 'check-circle-outline', tone: 'positive' };
  }
  return Object.keys(event.outputs).length > 0 ? { icon: 'electric-switch', tone: 'info' } : EVENT_TYPE_ICONS.other;
}

function getEventIcon(event: EventContent): EventIcon {
  if (event.type === 'door' && event.doorState === 'closed') {
    return { icon: 'door-closed', tone: 'info' };
  }
  return event.type === 'other' ? getOtherEventIcon(event) : EVENT_TYPE_ICONS[event.type];
}

export function getEventAppearance(event: EventContent, t: TFunction): EventIcon & { title: string } {
  return { ...getEventIcon(event), title: getEventTitle(event, t) };
}

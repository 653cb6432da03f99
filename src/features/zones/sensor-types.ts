import type { IconName, Tone } from '@/components/ui';
import type { SensorType, ZoneAttribute } from '@/types/zone';

export const SENSOR_ICONS: Record<SensorType, { icon: IconName; tone: Tone }> = {
  pir: { icon: 'motion-sensor', tone: 'violet' },
  door: { icon: 'door', tone: 'info' },
  smoke: { icon: 'smoke-detector', tone: 'danger' },
  gas: { icon: 'gas-burner', tone: 'warning' },
  water: { icon: 'water', tone: 'info' },
  sos: { icon: 'alarm-light', tone: 'danger' },
  other: { icon: 'access-point', tone: 'neutral' },
};

export const USUAL_ATTRIBUTES: Record<SensorType, ZoneAttribute> = {
  pir: 'normal',
  door: 'door',
  smoke: '24h',
  gas: '24h',
  water: '24h',
  sos: '24h',
  other: 'normal',
};

export const LIFE_SAFETY_SENSOR_TYPES: SensorType[] = ['smoke', 'gas', 'sos'];

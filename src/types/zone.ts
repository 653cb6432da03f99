export const ZONE_ATTRIBUTES = ['normal', 'instant', 'delay', '24h', 'home-bypass', 'door'] as const;
export type ZoneAttribute = typeof ZONE_ATTRIBUTES[number];

export const SENSOR_TYPES = ['pir', 'door', 'smoke', 'gas', 'water', 'sos', 'other'] as const;
export type SensorType = typeof SENSOR_TYPES[number];

export type KnownDoorState = 'open' | 'closed';
export type DoorState = KnownDoorState | 'unknown';

const WIRELESS_ZONE_CODES = Array.from({ length: 30 }, (_, index) => `W${index + 1}`);
export const WIRED_ZONE_CODES = ['H1', 'H2'];
export const ZONE_CODES = [...WIRELESS_ZONE_CODES, ...WIRED_ZONE_CODES];

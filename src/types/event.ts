export const EVENT_TYPES = [
  'alarm',
  'arm',
  'disarm',
  'homeArm',
  'lowBattery',
  'powerFail',
  'powerRestore',
  'lowVoltage',
  'sensorLowBattery',
  'sensorLost',
  'lineCut',
  'tamper',
  'rfid',
  'door',
  'call',
  'other',
] as const;
export type EventType = typeof EVENT_TYPES[number];

export const FAULT_TYPES = [
  'powerFail',
  'tamper',
  'lineCut',
  'lowBattery',
  'lowVoltage',
  'sensorLost',
  'sensorLowBattery',
] as const satisfies readonly EventType[];
export type FaultType = typeof FAULT_TYPES[number];

/** The route by which a panel's text reached the app. */
export type MessageSource = 'paste' | 'share' | 'push' | 'link';

/** `app` marks an event that the app recorded itself, which is no evidence about the panel. */
export type EventSource = MessageSource | 'app';

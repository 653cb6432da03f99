export type KnownArmState = 'away' | 'home' | 'disarmed';
export type ArmState = KnownArmState | 'unknown';

export const OUTPUTS = ['relay1', 'relay2', 'rfidSwitch'] as const;
export type Output = typeof OUTPUTS[number];
export type OutputStates = Partial<Record<Output, boolean>>;

export const ONE_KEY_MODES = ['outdoorAlarm', 'homeArm', 'remoteArm'] as const;
export type OneKeyMode = typeof ONE_KEY_MODES[number];

export const USER_SLOTS = [1, 2, 3, 4, 5, 6] as const;

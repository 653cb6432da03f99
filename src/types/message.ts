import type { SetupAction } from './command';
import type { EventType, FaultType } from './event';
import type { KnownArmState, OutputStates } from './panel';
import type { KnownDoorState } from './zone';

export const MAX_MESSAGE_LENGTH = 2000;

/** What a panel's text reports. */
export type ParsedMessage = {
  type: EventType;
  armState: KnownArmState | null;
  /** True for plain "armed": `armState` is `away`, unless a home command explains the text. */
  isArmModeAmbiguous: boolean;
  outputs: OutputStates;
  /** The state of an output that the text gives no number or name. */
  unnamedOutputState: boolean | null;
  zoneCode: string | null;
  doorState: KnownDoorState | null;
  /** The RFID card, timer or number slot that the text cites. */
  slot: number | null;
  /** The kind of record that an acknowledgement or a rejection names. */
  setupAction: SetupAction | null;
  recoveredFault: FaultType | null;
  isAcknowledgement: boolean;
  isRejection: boolean;
};

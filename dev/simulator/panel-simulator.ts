import type { SetupMemory } from './setup-memory';
import type { KnownArmState, Output } from '@/types/panel';
import { OUTPUTS } from '@/types/panel';
import { applySetupLines, createSetupMemory } from './setup-memory';

type SimulatorState = {
  armState: KnownArmState;
  outputs: Record<Output, boolean>;
  setup: SetupMemory;
};

/** A panel that speaks the default profile. It shares no code with the app's templates or parser. */
type PanelSimulator = {
  state: SimulatorState;
  /** Applies an SMS and returns the panel's reply. */
  receiveSms: (text: string) => string;
  /** Changes the arm state at the panel itself and returns the alert that it sends. */
  pressKeypad: (armState: KnownArmState) => string;
};

const ARM_STATE_TEXTS: Record<KnownArmState, string> = { away: 'System armed', home: 'System home armed', disarmed: 'System disarmed' };
const OUTPUT_NAMES: Record<Output, string> = { relay1: 'Relay 1', relay2: 'Relay 2', rfidSwitch: 'RFID switch' };

export function createPanelSimulator(password: string): PanelSimulator {
  const state: SimulatorState = { armState: 'disarmed', outputs: { relay1: false, relay2: false, rfidSwitch: false }, setup: createSetupMemory() };

  function describeOutput(output: Output): string {
    return `${OUTPUT_NAMES[output]} ${state.outputs[output] ? 'on' : 'off'}`;
  }

  function setArmState(armState: KnownArmState): string {
    state.armState = armState;
    state.outputs.relay1 = armState !== 'disarmed';
    return ARM_STATE_TEXTS[armState];
  }

  function setOutput(output: Output, isOn: boolean): string {
    state.outputs[output] = isOn;
    return describeOutput(output);
  }

  const commandHandlers = new Map<string, () => string>([
    ['0', () => setArmState('disarmed')],
    ['1', () => setArmState('away')],
    ['2', () => setArmState('home')],
    ['3', () => setOutput('relay1', true)],
    ['4', () => setOutput('relay1', false)],
    ['5', () => setOutput('relay2', true)],
    ['6', () => setOutput('relay2', false)],
    ['7', () => setOutput('rfidSwitch', true)],
    ['8', () => setOutput('rfidSwitch', false)],
    ['9', () => [ARM_STATE_TEXTS[state.armState], ...OUTPUTS.map(describeOutput)].join('\n')],
    ['#KEY#remote#', () => setArmState('away')],
    ['#KEY#home#', () => setArmState('home')],
    ['#KEY#outdoor#', () => 'Outdoor alarm'],
  ]);

  function receiveSms(text: string): string {
    const lines = text.split('\n');
    if (!lines.every(line => line.startsWith(password))) {
      return 'Wrong password';
    }
    return commandHandlers.get(text.slice(password.length))?.()
      ?? applySetupLines(state.setup, lines.map(line => line.slice(password.length)))
      ?? 'Invalid command';
  }

  return { state, receiveSms, pressKeypad: setArmState };
}

import { MINUTE_MS } from '../support/clock';

/** The report that confirms each action. One-Key is in its default mode, remote arm. Any report confirms a query. */
const CONFIRMING_REPORTS = {
  away: ['armState', 'away'],
  oneKey: ['armState', 'away'],
  home: ['armState', 'home'],
  disarm: ['armState', 'disarmed'],
  relay1On: ['relay1', true],
  relay1Off: ['relay1', false],
  relay2On: ['relay2', true],
  relay2Off: ['relay2', false],
  rfidOn: ['rfidSwitch', true],
  rfidOff: ['rfidSwitch', false],
};

/** Returns what the simulator's reply to `action` reports, without reading its text. */
export function getReplyReport(action: string, { armState, outputs }) {
  return action === 'query' ? { armState, ...outputs } : Object.fromEntries([CONFIRMING_REPORTS[action]]);
}

/** The rules for evidence and confirmation, written without the app's parser, matcher or database. */
export function createModel() {
  /** In creation order, as `{ action, windowStart, isCancelled }`. */
  const commands = [];
  let evidence = { armState: 'unknown', at: 0, eventId: null };

  function isHomeTheNewestArmCommand() {
    const armCommands = commands.filter(command => !command.isCancelled && CONFIRMING_REPORTS[command.action]?.[0] === 'armState');
    return armCommands.at(-1)?.action === 'home';
  }

  return {
    commands,
    getExpectedArmState: () => evidence.armState,

    /** The simulator words away as plain "armed", which can also answer a home command. */
    listAllowedReadings: ({ armState = null }) => armState === 'away' && isHomeTheNewestArmCommand() ? ['away', 'home'] : [armState],

    addEvidence({ id, armState, at }) {
      if (armState !== null && (at >= evidence.at || evidence.at > Date.now())) {
        evidence = { armState, at, eventId: id };
      }
    },

    deleteEvidence(eventId: string) {
      if (evidence.eventId === eventId) {
        evidence = { ...evidence, armState: 'unknown', eventId: null };
      }
    },

    canConfirm(commandIndex: number, report) {
      const { action, windowStart, isCancelled } = commands[commandIndex];
      const [field, value] = CONFIRMING_REPORTS[action] ?? [];
      const elapsedTime = Date.now() - windowStart;
      return !isCancelled && (action === 'query' || report[field] === value) && elapsedTime >= 0 && elapsedTime < 10 * MINUTE_MS;
    },
  };
}

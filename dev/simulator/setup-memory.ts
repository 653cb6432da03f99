type StoredFields = Record<string, string>;

/** The panel's settings as the text fields that it received, by zone code or slot. */
export type SetupMemory = {
  zones: Record<string, StoredFields>;
  cards: Record<string, StoredFields>;
  timers: Record<string, StoredFields>;
  /** By list and position, such as `sms1`. */
  numbers: Record<string, string>;
  contactId: StoredFields | null;
};

type SetupCommand = {
  pattern: RegExp;
  /** Stores the named groups of `pattern` and returns the acknowledgement. */
  store: (memory: SetupMemory, fields: StoredFields) => string;
  /** The acknowledgement of several such commands in one SMS. Without it, they are refused. */
  batchReply?: string;
};

const SETUP_COMMANDS: SetupCommand[] = [
  {
    pattern: /^#ZONE#(?<code>W(?:[1-9]|[12]\d|30)|H[12])#(?<name>[^#*]{1,16})#(?<attribute>[\w-]+)#(?<bypass>[01])#(?<delayAlarm>[01])#(?<siren>[01])#$/u,
    store(memory, { code = '', ...fields }) {
      memory.zones[code] = fields;
      return `Zone ${code} saved`;
    },
  },
  {
    pattern: /^#CARD#(?<slot>[1-4])#(?<label>[^#*]{1,16})#(?<zone>[1-4])#(?<notify>[01])#$/u,
    store(memory, { slot = '', ...fields }) {
      memory.cards[slot] = fields;
      return `Card ${slot} saved`;
    },
  },
  {
    pattern: /^#TIMER#(?<slot>[1-4])#(?<enabled>[01])#(?<days>\d{1,3})#(?<armTime>\d\d:\d\d)#(?<disarmTime>\d\d:\d\d)#(?<mode>away|home)#$/,
    store(memory, { slot = '', enabled, ...fields }) {
      if (enabled === '1') {
        memory.timers[slot] = fields;
      }
      else {
        delete memory.timers[slot];
      }
      return `Timer ${slot} saved`;
    },
    batchReply: 'Timers saved',
  },
  {
    pattern: /^#TEL#(?<list>sms|call|speed)#(?<position>[1-6])#(?<number>\+?\d{3,15})?#$/,
    store(memory, { list, position, number }) {
      if (number) {
        memory.numbers[`${list}${position}`] = number;
      }
      else {
        delete memory.numbers[`${list}${position}`];
      }
      return 'Numbers saved';
    },
    batchReply: 'Numbers saved',
  },
  {
    pattern: /^#CID#(?<enabled>[01])#(?<number>\+?\d{3,15})#(?<account>[0-9A-F]{4})#(?<cycleHours>\d{1,3})#$/,
    store(memory, fields) {
      memory.contactId = { ...fields };
      return 'Contact ID saved';
    },
  },
];

export function createSetupMemory(): SetupMemory {
  return { zones: {}, cards: {}, timers: {}, numbers: {}, contactId: null };
}

/** Stores `lines`, commands without their password, and returns the acknowledgement. Returns null and stores nothing if one is invalid. */
export function applySetupLines(memory: SetupMemory, lines: string[]): string | null {
  const command = SETUP_COMMANDS.find(({ pattern }) => lines.every(line => pattern.test(line)));
  if (!command || (lines.length > 1 && command.batchReply === undefined)) {
    return null;
  }
  const replies = lines.map(line => command.store(memory, command.pattern.exec(line)?.groups ?? {}));
  return (lines.length > 1 ? command.batchReply : replies[0]) ?? null;
}

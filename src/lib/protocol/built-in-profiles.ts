import type { CommandProfile } from '@/types/profile';

/** A stand-in command set. The owner checks it against the panel's manual. */
export const DEFAULT_PROFILE: CommandProfile = {
  id: 'default',
  name: 'Generic GSM panel',
  baseProfileId: 'default',
  templates: {
    away: '{pwd}1',
    home: '{pwd}2',
    disarm: '{pwd}0',
    query: '{pwd}9',
    oneKey: '{pwd}#KEY#{oneKeyMode}#',
    relay1On: '{pwd}3',
    relay1Off: '{pwd}4',
    relay2On: '{pwd}5',
    relay2Off: '{pwd}6',
    rfidOn: '{pwd}7',
    rfidOff: '{pwd}8',
    zoneSet: '{pwd}#ZONE#{zone}#{name}#{attr}#{bypass}#{delayAlarm}#{siren}#',
    rfidSet: '{pwd}#CARD#{pos}#{name}#{zone}#{notify}#',
    schedSet: '{pwd}#TIMER#{pos}#{enabled}#{days}#{t1}#{t2}#{armMode}#',
    numbersSet: '{pwd}#TEL#{numberKind}#{pos}#{num}#',
    cidSet: '{pwd}#CID#{enabled}#{num}#{account}#{cycleHours}#',
  },
  attributeCodes: {},
  taughtPhrases: [],
};

export const BUILT_IN_PROFILES: CommandProfile[] = [DEFAULT_PROFILE];

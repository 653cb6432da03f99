import type { CommandProfile, Templates } from '@/types/profile';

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

const EMPTY_TEMPLATES = Object.fromEntries(Object.keys(DEFAULT_PROFILE.templates).map(action => [action, ''])) as Templates;

/** `templates` holds only what the manual documents. A guessed command could disarm the panel. */
function createVendorProfile(id: string, name: string, templates: Partial<Templates>): CommandProfile {
  return { id, name, baseProfileId: id, templates: { ...EMPTY_TEMPLATES, ...templates }, attributeCodes: {}, taughtPhrases: [] };
}

export const BUILT_IN_PROFILES: CommandProfile[] = [
  DEFAULT_PROFILE,
  createVendorProfile('dsc-communicator', 'DSC communicator', {
    away: 'Away Arm {pwd}',
    home: 'Stay Arm {pwd}',
    disarm: 'Disarm {pwd}',
    query: 'Status Request {pwd}',
    relay1On: 'Activate Command Output 1 {pwd}',
    relay1Off: 'Deactivate Command Output 1 {pwd}',
  }),
  createVendorProfile('eanmay-st-vgt', 'Eanmay ST-VGT', {
    away: '#PWD{pwd}#arm',
    home: '#PWD{pwd}#home',
    disarm: '#PWD{pwd}#disarm',
    query: '#PWD{pwd}#check',
    relay1On: '#PWD{pwd}#PGM open',
    relay1Off: '#PWD{pwd}#PGM close',
  }),
  createVendorProfile('electronics-line-iconnect', 'Electronics Line iConnect', {
    away: '#{pwd}121',
    home: '#{pwd}122',
    disarm: '#{pwd}120',
    query: '#{pwd}200',
  }),
  createVendorProfile('elkron-cr200', 'Elkron CR200', {
    away: 'PROG {pwd} MODE:A',
    home: 'PROG {pwd} MODE:H',
    disarm: 'PROG {pwd} MODE:D',
    query: 'PROG {pwd} MOD?:',
  }),
  createVendorProfile('king-pigeon-k2', 'King Pigeon K2', {
    away: '{pwd}AA',
    disarm: '{pwd}BB',
    query: '{pwd}EE',
    zoneSet: '{pwd}B{zoneNumber}#{name}#',
  }),
  createVendorProfile('new-world-gsm-x31', 'New World GSM-X31', {
    away: 'ARM',
    home: 'ARM PERIMETER',
    disarm: 'DISARM',
  }),
  createVendorProfile('pyronix-enforcer', 'Pyronix Enforcer', {
    away: '{pwd} Arm A',
    disarm: '{pwd} Disarm A',
    query: '{pwd} Status',
    relay1On: '{pwd} Output 1 On',
    relay1Off: '{pwd} Output 1 Off',
  }),
  createVendorProfile('risco-lightsys', 'Risco LightSYS', {
    away: '{pwd}S',
    home: '{pwd}P',
    disarm: '{pwd}US',
    query: '{pwd}ST',
    relay1On: '{pwd}POON1',
    relay1Off: '{pwd}POOFF1',
  }),
  createVendorProfile('visonic-powermax', 'Visonic PowerMax', {
    away: 'AWAY {pwd}',
    home: 'HOME {pwd}',
    disarm: 'DISARM {pwd}',
    query: 'STATUS {pwd}',
    relay1On: 'PGM ON {pwd}',
    relay1Off: 'PGM OFF {pwd}',
  }),
  createVendorProfile('watchguard-sms2010', 'Watchguard SMS-2010', {
    away: '{pwd}ARM',
    disarm: '{pwd}DISARM',
    query: '{pwd}STATUS',
    relay1On: '{pwd}OUTPUTON',
    relay1Off: '{pwd}OUTPUTOFF',
  }),
];

/** The highest zone number that `zoneSet` accepts, by the id of each built-in profile whose panel has fewer than 32 zones. */
export const MAX_ZONE_NUMBERS: Partial<Record<string, number>> = { 'king-pigeon-k2': 16 };

export function isBuiltInProfile(profile: CommandProfile): boolean {
  return profile.id === profile.baseProfileId;
}

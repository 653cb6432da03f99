import type { FaultType } from '@/types/event';

/** A participle ("armed") reports a state. A verb or noun ("arm") is also how commands and settings are written. */
type ArmKeyword = 'armed' | 'awayArmed' | 'homeArmed' | 'disarmed' | 'arm' | 'awayArm' | 'homeArm' | 'disarm';

type ArmModifier
  = | 'away'
    | 'stay'
    | 'home' // The mode next to an arm keyword; otherwise it may be the building.
    | 'premises' // The mode only after an arm keyword: "armado en casa", but "casa armada".
    | 'mode'
    | 'status'
    | 'set'
    | 'changedTo'
    | 'notArmed'; // Contradicts "armed" without reporting "disarmed".

type Subject
  = | 'system'
    | 'partition'
    | 'agent' // Who or what operated the panel: "by Anna", "remote 2".
    | 'wirelessZonePrefix'
    | 'wiredZonePrefix'
    | 'sensor'
    | 'card'
    | 'timer'
    | 'phoneNumber'
    | 'contactId'
    | 'mains'
    | 'battery'
    | 'voltage'
    | 'line'
    | 'signal'
    | 'relay'
    | 'rfidSwitch'
    | 'device'; // Equipment whose state the app does not track.

type Condition
  = | 'on' | 'off' | 'activated' | 'deactivated' | 'enabled' | 'disabled' | 'connected' | 'disconnected'
    | 'open' | 'closed' | 'low' | 'lost' | 'good' | 'restored' | 'ready' | 'bypassed' | 'cancelled'
    | 'fault' // A noun, which can precede its subject: "fallo de red".
    | 'failure'; // A rejection, unless it follows a subject: "AC failed".

type Qualifier
  = | 'negation' // "not"
    | 'no' // Precedes its subject: "no power".
    | 'none' // Follows its subject: "alarms: none".
    | 'hypothetical' // A request, a condition, or a future or past form.
    | 'question'
    | 'setting'
    | 'echo' // A masked password or the word "command", which marks a repeated command.
    | 'entry' // With a number, it labels a stored value or a past event: "message 1", "key 2", "record 12".
    | 'listing' // A help menu or a log, whose entries are not reports.
    | 'duration';

type Reply = 'success' | 'accepted' | 'saved' | 'refusal';

type Report
  = | Exclude<FaultType, 'sensorLowBattery'>
    | 'powerRestore' | 'tamperRestore' | 'lineRestore' | 'batteryRestore' | 'voltageRestore' | 'sensorRestore'
    | 'alarm' // The bare word, which can also name the system or head a fault.
    | 'alarmOn' // Either armed or triggered.
    | 'triggered' // Certainly an alarm.
    | 'doorOpen' | 'doorClosed'
    | 'relayOn' | 'relayOff' | 'relay1On' | 'relay1Off' | 'rfidOn' | 'rfidOff'
    | 'irrelevant'; // A complete statement that changes nothing: "no faults".

type Syntax = 'number' | 'time' | 'date' | 'timeUnit' | 'boundary' | 'stopWord' | 'unknown';

export type Concept = ArmKeyword | ArmModifier | Subject | Condition | Qualifier | Reply | Report | Syntax;

/** One or more adjacent tokens with one meaning. */
export type Term = {
  concept: Concept;
  number?: number;
  zoneCode?: string;
  /** True also for a sensor whose zone is not known. */
  citesSensor?: boolean;
  /** Set on an unknown word after a separator or a word such as "at". */
  followsStopWord?: boolean;
};

export type Clause = Term[];

/**
 * The phrases of each concept. A phrase is tokens separated by spaces, and `|` separates the
 * alternatives for one token. An apostrophe or a hyphen is written as a space: "can t".
 */
export type Vocabulary = Partial<Record<Concept, string[]>>;

/** A term with a concept in `left`, directly followed by one in `right`, becomes one term with the concept `result`. */
export type GrammarRule = [left: Concept[], right: Concept[], result: Concept];

export const ARM_PARTICIPLES: Concept[] = ['armed', 'awayArmed', 'homeArmed', 'disarmed'];
export const ARM_VERBS: Concept[] = ['arm', 'awayArm', 'homeArm', 'disarm'];
export const ARM_KEYWORDS = [...ARM_PARTICIPLES, ...ARM_VERBS];
export const ARMED_KEYWORDS: Concept[] = ARM_KEYWORDS.filter(keyword => keyword !== 'disarmed' && keyword !== 'disarm');

export function hasConcept(terms: Term[], concepts: Concept[]): boolean {
  return terms.some(term => concepts.includes(term.concept));
}

export function hasOnlyConcepts(terms: Term[], concepts: Concept[]): boolean {
  return terms.every(term => concepts.includes(term.concept));
}

/** True if adjacent terms have one of the concepts of each element of `sequence`, in that order. */
export function hasSequence(terms: Term[], sequence: Concept[][]): boolean {
  return terms.some((_, startIndex) => sequence.every((concepts, offset) => {
    const term = terms[startIndex + offset];
    return term !== undefined && concepts.includes(term.concept);
  }));
}

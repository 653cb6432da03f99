import type { Concept, Term } from './terms';
import type { SetupAction } from '@/types/command';
import type { ParsedMessage } from '@/types/message';

/** The highest slot of any record. A larger number after "card" or "phone" is a serial number or a phone number. */
const MAX_SLOT = 6;

const SETUP_ACTIONS_BY_CONCEPT: Partial<Record<Concept, SetupAction>> = {
  card: 'rfidSet',
  timer: 'schedSet',
  phoneNumber: 'numbersSet',
  contactId: 'cidSet',
};

export function findZoneCode(terms: Term[]): string | null {
  return terms.find(term => term.zoneCode !== undefined)?.zoneCode ?? null;
}

export function findSlot(terms: Term[], concepts: Concept[]): number | null {
  return terms.find(({ concept, number = 0 }) => concepts.includes(concept) && number >= 1 && number <= MAX_SLOT)?.number ?? null;
}

/** The first record in a reply is its subject, and any later one is a value: "Card 1 zone 2 saved". */
export function readSetupReference(terms: Term[]): Pick<ParsedMessage, 'setupAction' | 'slot'> {
  const [setupAction = null] = terms.flatMap(term => term.citesSensor ? 'zoneSet' as const : SETUP_ACTIONS_BY_CONCEPT[term.concept] ?? []);
  return { setupAction, slot: findSlot(terms, ['card', 'timer', 'phoneNumber']) };
}

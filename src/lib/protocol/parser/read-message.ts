import type { Alert } from './read-alerts';
import type { Clause } from './terms';
import type { EventType } from '@/types/event';
import type { ParsedMessage } from '@/types/message';
import { FAULT_TYPES } from '@/types/event';
import { MEANING_FIELDS } from './meanings';
import { readAlerts } from './read-alerts';
import { readArmState } from './read-arm-state';
import { readOutputs } from './read-outputs';
import { findZoneCode } from './read-references';
import { hasConcept } from './terms';

type MessageFields = Partial<ParsedMessage>;

/** In a text that also reports an arm state, these decide the event's type. */
const URGENT_TYPES: (EventType | undefined)[] = ['alarm', ...FAULT_TYPES];

function isRejectingClause(clause: Clause): boolean {
  return hasConcept(clause, ['refusal', 'failure']);
}

function isAcknowledgingClause(clause: Clause): boolean {
  return hasConcept(clause, ['success', 'accepted', 'saved', 'set', 'changedTo'])
    && !hasConcept(clause, ['negation', 'no', 'none', 'fault', 'hypothetical', 'question']);
}

/** An event has one zone, so only the alerts about the zone of the most important one are merged. */
function mergeAlerts(alerts: Alert[]): MessageFields {
  const [mainAlert] = alerts;
  return alerts
    .filter(alert => alert.zoneCode === mainAlert?.zoneCode)
    .reduce<MessageFields>((fields, { meaning, zoneCode }) => ({ ...MEANING_FIELDS[meaning], ...fields, zoneCode }), {});
}

/** A rejection changes no state, but it must not hide an alarm in the same text. */
function readRejection(clauses: Clause[]): MessageFields {
  const hasAlarm = clauses.some(clause => hasConcept(clause, ['triggered']) && !isRejectingClause(clause));
  return { type: hasAlarm ? 'alarm' : 'other', zoneCode: findZoneCode(clauses.flat()), isRejection: true };
}

function readReport(clauses: Clause[]): MessageFields {
  const armMeaning = readArmState(clauses);
  const armFields = armMeaning ? MEANING_FIELDS[armMeaning] : {};
  const alerts = readAlerts(clauses);
  // "Card 1 OK" acknowledges a setup command. It does not report that the card was used.
  const isAcknowledgement = clauses.some(isAcknowledgingClause) && alerts.every(alert => alert.meaning === 'rfid');
  const alertFields = isAcknowledgement ? {} : mergeAlerts(alerts);

  return {
    zoneCode: armMeaning ? null : findZoneCode(clauses.flat()),
    ...(URGENT_TYPES.includes(alertFields.type) ? { ...armFields, ...alertFields } : { ...alertFields, ...armFields }),
    ...readOutputs(clauses),
    isAcknowledgement,
  };
}

export function readMessage(clauses: Clause[]): MessageFields {
  if (clauses.some(isRejectingClause)) {
    return readRejection(clauses);
  }
  const listingIndex = clauses.findIndex(clause => hasConcept(clause, ['listing']));
  return readReport(listingIndex === -1 ? clauses : clauses.slice(0, listingIndex));
}

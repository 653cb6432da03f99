import type { Database } from '@/lib/database/database';
import type { PanelEvent } from '@/lib/database/schema';
import type { KnownArmState, Output } from '@/types/panel';
import type { KnownDoorState } from '@/types/zone';
import { and, eq, gt } from 'drizzle-orm';
import { events, panels, zones } from '@/lib/database/schema';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { findZone } from '@/lib/services/setup/zone-query.service';
import { OUTPUTS } from '@/types/panel';

type StateField = 'armState' | Output | 'doorState';
type StateValue = KnownArmState | KnownDoorState | boolean | null;

/** One state that the panel reports, with the time and id of its evidence. A null `value` is unknown. */
export type ReportedState = {
  field: StateField;
  /** The id of the zone for `doorState`, and otherwise of the panel. */
  rowId: string;
  value: StateValue;
  at: number | null;
  eventId: string | null;
};

/** Reads the states that `event` could affect: those of its panel and the door state of its zone. */
export function readStates(database: Database, event: Pick<PanelEvent, 'panelId' | 'zoneCode'>): ReportedState[] {
  const panel = getPanel(database, event.panelId);
  const armState = panel.armState === 'unknown' ? null : panel.armState;
  const states: ReportedState[] = [
    { field: 'armState', rowId: panel.id, value: armState, at: panel.armStateAt, eventId: panel.armStateEventId },
    ...OUTPUTS.map(field => ({ field, rowId: panel.id, value: panel[field], at: panel[`${field}At`], eventId: panel[`${field}EventId`] })),
  ];
  const zone = findZone(database, event.panelId, event.zoneCode);
  if (zone) {
    const doorState = zone.doorState === 'unknown' ? null : zone.doorState;
    states.push({ field: 'doorState', rowId: zone.id, value: doorState, at: zone.doorStateAt, eventId: zone.doorStateEventId });
  }
  return states;
}

function writeState(database: Database, { field, rowId, value, at, eventId }: ReportedState): void {
  const table = field === 'doorState' ? zones : panels;
  const unknownValue = field === 'armState' || field === 'doorState' ? 'unknown' : null;
  const columns = { [field]: value ?? unknownValue, [`${field}At`]: at, [`${field}EventId`]: eventId };
  database.update(table).set(columns).where(eq(table.id, rowId)).run();
}

function getReportedValue(event: PanelEvent, field: StateField): StateValue {
  return field === 'armState' || field === 'doorState' ? event[field] : event.outputs[field] ?? null;
}

/** A state dated after now predates a clock change, so it outranks no event. */
function isAtLeastAsNew(event: PanelEvent, state: ReportedState): boolean {
  return state.at === null || event.at >= state.at || state.at > Date.now();
}

/** Makes `event` the evidence for each state that it reports, unless that state has newer evidence. */
export function applyEventToStates(database: Database, event: PanelEvent): void {
  const olderStates = readStates(database, event).filter(state => isAtLeastAsNew(event, state));
  const changesArmState = event.armState !== null
    && olderStates.some(state => state.field === 'armState' && state.value !== event.armState);

  for (const state of olderStates) {
    const value = getReportedValue(event, state.field);
    // Relay 1 follows arming, so a change of arm state that does not report it makes it unknown.
    if (value !== null || (state.field === 'relay1' && changesArmState)) {
      writeState(database, { ...state, value, at: event.at, eventId: event.id });
    }
  }
}

function listStatesBackedBy(database: Database, event: PanelEvent): ReportedState[] {
  return readStates(database, event).filter(state => state.eventId === event.id);
}

/** Makes unknown each state whose evidence is `event`. The time stays, so older evidence is not revived. */
export function clearStatesBackedBy(database: Database, event: PanelEvent): void {
  for (const state of listStatesBackedBy(database, event)) {
    writeState(database, { ...state, value: null, eventId: null });
  }
}

/** Restores from `previousStates` each state whose evidence is still `event`. */
export function restoreStatesBackedBy(database: Database, event: PanelEvent, previousStates: ReportedState[]): void {
  const fields = listStatesBackedBy(database, event).map(state => state.field);
  for (const state of previousStates.filter(previousState => fields.includes(previousState.field))) {
    const hasEvidence = state.eventId !== null && database.select().from(events).where(eq(events.id, state.eventId)).get();
    writeState(database, hasEvidence ? state : { ...state, value: null, eventId: null });
  }
}

/** Updates the states after the stored time of `event` has changed. A state with newer evidence becomes unknown. */
export function applyCorrectedEventTime(database: Database, event: PanelEvent): void {
  const { simChangedAt } = getPanel(database, event.panelId);
  const predatesSimChange = simChangedAt !== null && event.at < simChangedAt;
  const newerEvents = database.select().from(events).where(and(eq(events.panelId, event.panelId), gt(events.at, event.at))).all();

  for (const state of listStatesBackedBy(database, event)) {
    const hasNewerEvidence = newerEvents.some(newerEvent => affectsState(newerEvent, state.field, event.zoneCode));
    writeState(database, predatesSimChange || hasNewerEvidence ? { ...state, value: null, eventId: null } : { ...state, at: event.at });
  }
  applyEventToStates(database, event);
}

function affectsState(event: PanelEvent, field: StateField, zoneCode: string | null): boolean {
  if (field === 'doorState' && event.zoneCode !== zoneCode) {
    return false;
  }
  return getReportedValue(event, field) !== null || (field === 'relay1' && event.armState !== null);
}

/** Makes every state of `panelId` unknown as of now, because its SIM number has changed. */
export function resetReportedState(database: Database, panelId: string): void {
  const now = Date.now();
  for (const state of readStates(database, { panelId, zoneCode: null })) {
    writeState(database, { ...state, value: null, at: now, eventId: null });
  }
  database.update(zones).set({ doorState: 'unknown', doorStateAt: now, doorStateEventId: null }).where(eq(zones.panelId, panelId)).run();
  database.update(panels).set({ simChangedAt: now }).where(eq(panels.id, panelId)).run();
}

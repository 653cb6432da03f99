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

function isAtLeastAsNew(event: PanelEvent, state: ReportedState): boolean {
  return state.at === null || event.at >= state.at;
}

/** Makes `event` the evidence for each of `olderStates` that it reports. */
function applyEvent(database: Database, event: PanelEvent, olderStates: ReportedState[]): void {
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

/** Updates each state that has no newer evidence. A state dated after now predates a clock change, so it outranks no new event. */
export function applyNewEvent(database: Database, event: PanelEvent): void {
  applyEvent(database, event, readStates(database, event).filter(state => isAtLeastAsNew(event, state) || (state.at ?? 0) > Date.now()));
}

export function listStatesBackedBy(database: Database, event: PanelEvent): ReportedState[] {
  return readStates(database, event).filter(state => state.eventId === event.id);
}

/** Makes unknown each state whose evidence is `event`. The time stays, so older evidence is not revived. */
export function clearStatesBackedBy(database: Database, event: PanelEvent): void {
  for (const state of listStatesBackedBy(database, event)) {
    writeState(database, { ...state, value: null, eventId: null });
  }
}

function affectsState(event: PanelEvent, field: StateField, zoneCode: string | null): boolean {
  if (field === 'doorState' && event.zoneCode !== zoneCode) {
    return false;
  }
  return getReportedValue(event, field) !== null || (field === 'relay1' && event.armState !== null);
}

/** Dates `state` from `evidence`, or makes it unknown if that is not the newest report of it from the current SIM. */
function writeStateIfNewest(database: Database, state: ReportedState, evidence: PanelEvent): void {
  const { simChangedAt } = getPanel(database, evidence.panelId);
  const newerEvents = database.select().from(events).where(and(eq(events.panelId, evidence.panelId), gt(events.at, evidence.at))).all();
  const isOutdated = evidence.at < (simChangedAt ?? 0) || newerEvents.some(event => affectsState(event, state.field, evidence.zoneCode));
  writeState(database, isOutdated ? { ...state, value: null, eventId: null } : { ...state, at: evidence.at });
}

/** Writes `previousStates` back, as far as their evidence still holds. */
export function restoreStates(database: Database, previousStates: ReportedState[]): void {
  for (const state of previousStates) {
    const evidence = state.eventId === null ? undefined : database.select().from(events).where(eq(events.id, state.eventId)).get();
    if (evidence) {
      writeStateIfNewest(database, state, evidence);
    }
    else {
      writeState(database, { ...state, value: null, eventId: null });
    }
  }
}

/** Updates the states after the stored time of `event` has changed. */
export function applyCorrectedEventTime(database: Database, event: PanelEvent): void {
  listStatesBackedBy(database, event).forEach(state => writeStateIfNewest(database, state, event));
  applyEvent(database, event, readStates(database, event).filter(state => isAtLeastAsNew(event, state)));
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

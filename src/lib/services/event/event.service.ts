import type { Database } from '@/lib/database/database';
import type { PanelEvent } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import { eq } from 'drizzle-orm';
import { createId } from '@/lib/database/create-id';
import { events } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { applyCorrectedEventTime, applyNewEvent, clearStatesBackedBy } from './reported-state.service';
import { refreshLastSeenAt } from './sensor-contact.service';

export function findEvent(database: Database, eventId: string): PanelEvent | null {
  return database.select().from(events).where(eq(events.id, eventId)).get() ?? null;
}

export function assertTimeIsNotInFuture(at: number): void {
  if (at > Date.now()) {
    throw new UserFacingError('paste.errors.futureTime', `Event time must not be in the future, received ${at}`);
  }
}

/** Stores an event and updates the states that it reports. The caller owns the transaction. */
export function recordEvent(database: Database, values: Omit<typeof events.$inferInsert, 'id'>): PanelEvent {
  const event = database.insert(events).values({ ...values, id: createId() }).returning().get();
  applyNewEvent(database, event);
  refreshLastSeenAt(database, event);
  return event;
}

/** Deletes `event` and makes unknown the states that rest on it. The caller owns the transaction. */
export function removeEvent(database: Database, event: PanelEvent): void {
  clearStatesBackedBy(database, event);
  database.delete(events).where(eq(events.id, event.id)).run();
  refreshLastSeenAt(database, event);
}

export function deleteEvent({ database }: AppDependencies, event: PanelEvent): void {
  database.transaction(transaction => removeEvent(transaction, event));
}

export function correctEventTime({ database }: AppDependencies, { eventId, at }: { eventId: string; at: number }): void {
  assertTimeIsNotInFuture(at);
  database.transaction((transaction) => {
    const event = transaction.update(events).set({ at }).where(eq(events.id, eventId)).returning().get();
    applyCorrectedEventTime(transaction, event);
    refreshLastSeenAt(transaction, event);
  });
}

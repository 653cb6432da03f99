import type { Database } from '@/lib/database/database';
import type { PanelEvent } from '@/lib/database/schema';
import { desc, eq } from 'drizzle-orm';
import { events } from '@/lib/database/schema';

export function listEvents(database: Database, panelId: string): PanelEvent[] {
  return database.select().from(events).where(eq(events.panelId, panelId)).orderBy(desc(events.at), desc(events.sequence)).all();
}

import type { Database } from '@/lib/database/database';
import type { Panel } from '@/lib/database/schema';
import { eq } from 'drizzle-orm';
import { panels } from '@/lib/database/schema';
import { getPreferences } from '@/lib/services/settings/preference.service';

export function listPanels(database: Database): Panel[] {
  return database.select().from(panels).orderBy(panels.createdAt).all();
}

export function getPanel(database: Database, panelId: string): Panel {
  const panel = database.select().from(panels).where(eq(panels.id, panelId)).get();
  if (!panel) {
    throw new Error(`No panel has panelId ${panelId}`);
  }
  return panel;
}

/** Returns the panel chosen in the switcher, or else the oldest one. */
export function findActivePanel(database: Database): Panel | null {
  const { activePanelId } = getPreferences(database);
  const allPanels = listPanels(database);
  return allPanels.find(panel => panel.id === activePanelId) ?? allPanels[0] ?? null;
}

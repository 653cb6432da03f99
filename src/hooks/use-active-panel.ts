import type { Panel } from '@/lib/database/schema';
import { createContext, use } from 'react';

/** Null until the first panel is added. */
export const ActivePanelContext = createContext<Panel | null>(null);

/** For screens that the navigator mounts only while a panel exists. */
export function useActivePanel(): Panel {
  const panel = use(ActivePanelContext);
  if (!panel) {
    throw new Error('useActivePanel was called while no panel exists');
  }
  return panel;
}

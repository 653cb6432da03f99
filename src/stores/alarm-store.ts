import { create } from 'zustand';

/** `panelId` names the panel whose new alarm is waiting for the alarm response screen to open. */
export const useAlarmStore = create<{ panelId: string | null }>(() => ({ panelId: null }));

import { create } from 'zustand';

type SyncProgressState = {
  /** Null while no sync is running. `messageNumber` starts at 1. */
  progress: { messageNumber: number; messageCount: number } | null;
};

export const useSyncProgressStore = create<SyncProgressState>(() => ({ progress: null }));

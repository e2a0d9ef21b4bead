import type { Progress } from '@focus/core/sync/pull';
import { create } from 'zustand';

export interface SyncStatus {
  running: boolean;
  progress: Progress | null;
  /** The code of what stopped the last round, or of what it left behind. */
  problem: string | null;
  /** When a round last finished since the app opened. */
  syncedAt: number | null;
  /** Set while sync is running on this device. */
  syncNow?(): void;
}

export const AT_REST: SyncStatus = {
  running: false,
  progress: null,
  problem: null,
  syncedAt: null,
};

export const useSyncStatus = create<SyncStatus>(() => AT_REST);

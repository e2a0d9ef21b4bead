import { isLater } from '../records/record';
import type { AnyRecord } from '../records/schema';
import type { Store } from '../store/store';

export interface PulledPage {
  records: AnyRecord[];
  cursor: number;
  more: boolean;
}

/** Where records are kept between devices. Both calls are safe to repeat. */
export interface SyncStore {
  push(records: readonly AnyRecord[]): Promise<void>;
  pull(cursor: number): Promise<PulledPage>;
}

/** Keeps records in the device's own storage, for when sync is off or nobody is signed in. */
export const createLocalSyncStore = (store: Store): SyncStore => ({
  async push(records) {
    await store.run(async (_state, { history }) => {
      const held = await history.find(records);
      const later = records.filter((record, i) => !held[i] || isLater(record, held[i]));
      return { write: later.map((record) => ({ ...record, dirty: true as const })) };
    });
  },
  pull: (cursor) =>
    store.query(async (state, { history }) => {
      const pages = Object.keys(state.catalog.pages);
      const page = pages[cursor];
      const records = page ? await history.page(page) : [];
      return {
        records,
        cursor: Math.min(cursor + 1, pages.length),
        more: cursor + 1 < pages.length,
      };
    }),
});

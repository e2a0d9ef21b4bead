import type { Api } from '../api/client';
import { isLater, type Stored } from '../records/record';
import type { AnyRecord } from '../records/schema';
import { liveCount } from '../store/catalog';
import { isTaskPage } from '../store/pages';
import type { Store } from '../store/store';
import { commit } from './commit';
import type { AccountHoldings, Holdings, Lineage, Position, Pulled, Receipt } from './schema';

/** Where records are kept. Of two versions it keeps the later, and every call is safe to repeat. */
export interface SyncStore {
  holdings(): Promise<Holdings>;
  /** A bounded page. Following the cursor from 0 gives every record. */
  pull(cursor: number): Promise<Pick<Pulled, 'records' | 'cursor' | 'more'>>;
  push(records: readonly AnyRecord[], position: Position): Promise<Pick<Receipt, 'refused'>>;
}

export interface RemoteSyncStore extends SyncStore {
  holdings(owner?: string | null): Promise<AccountHoldings>;
  pull(cursor: number): Promise<Pulled>;
  push(records: readonly AnyRecord[], position: Position): Promise<Receipt>;
  /** Deletes the account's records and raises its epoch. */
  clear(lineage: Lineage): Promise<Lineage>;
}

export const createRemoteSyncStore = (api: Api): RemoteSyncStore => ({
  holdings: (owner) => api.request('GET', owner ? `/sync?owner=${owner}` : '/sync'),
  pull: (cursor) => api.request('GET', `/sync/records?cursor=${cursor}`),
  push: (records, { epoch, logId, cursor }) =>
    api.request('POST', '/sync/records', { epoch, logId, cursor, records }),
  clear: ({ epoch, logId }) => api.request('POST', '/sync/epochs', { epoch, logId }),
});

export const withoutMark = ({ dirty, ...record }: Stored): AnyRecord => record;

/** The device's own storage. What is pushed to it waits there until an account has it. */
export const createLocalSyncStore = (store: Store): SyncStore => ({
  holdings: () =>
    store.query(({ catalog, pet }) => {
      const names = Object.keys(catalog.pages);
      return {
        hasHistory: names.some((name) => isTaskPage(name) || name.startsWith('session/')),
        tasks: names.filter(isTaskPage).reduce((sum, name) => sum + catalog.pages[name]![0], 0),
        sessions: liveCount(catalog, 'session'),
        petName: pet?.name ?? null,
      };
    }),
  pull: (cursor) =>
    store.query(async ({ catalog }, { history }) => {
      // The catalog lists pages in the order in which they were made.
      const pages = Object.keys(catalog.pages);
      const page = pages[cursor];
      return {
        records: page ? (await history.page(page)).map(withoutMark) : [],
        cursor: Math.min(cursor + 1, pages.length),
        more: cursor + 1 < pages.length,
      };
    }),
  async push(records) {
    await commit(store, async (_state, { history }) => {
      const held = await history.find(records);
      const queued = records.filter(
        (record, i) =>
          !held[i] || isLater(record, held[i]) || !(held[i].dirty || isLater(held[i], record)),
      );
      return { write: queued.map((record) => ({ ...record, dirty: true as const })) };
    });
    return { refused: [] };
  },
});

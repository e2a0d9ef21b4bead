import type { Draft } from '@focus/core/records/record';
import type { AnyRecord } from '@focus/core/records/schema';
import type { Lineage, Receipt } from '@focus/core/sync/schema';
import { createRemoteSyncStore, type SyncStore } from '@focus/core/sync/sync-store';
import type { TestAccount } from './test-server';

export const stamped = (draft: Draft, updatedAt = 1, deviceId = 'a'): AnyRecord => ({
  ...draft,
  updatedAt,
  deviceId,
});

export async function pushTo(
  { api }: Pick<TestAccount, 'api'>,
  records: unknown[],
  lineage?: Lineage,
): Promise<Receipt> {
  const remote = createRemoteSyncStore(api);
  return remote.push(records as AnyRecord[], lineage ?? (await remote.holdings()));
}

export async function pullAll(source: SyncStore): Promise<AnyRecord[]> {
  const records = [];
  for (let page = await source.pull(0); ; page = await source.pull(page.cursor)) {
    records.push(...(page.records as AnyRecord[]));
    if (!page.more) return records;
  }
}

export const recordsOf = ({ api }: Pick<TestAccount, 'api'>): Promise<AnyRecord[]> =>
  pullAll(createRemoteSyncStore(api));

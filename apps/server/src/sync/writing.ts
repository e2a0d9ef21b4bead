import { isLater, type Stamp } from '@focus/core/records/record';
import { RECORD_BYTES, STAMP_LEEWAY } from '@focus/core/sync/limits';
import type { Lineage, Receipt, RefusalReason } from '@focus/core/sync/schema';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { chunksOf, insertRows, prepared } from '../database/prepared';
import { Refused } from '../http/errors';
import { RANKED_FOR } from '../leaderboard/standings';
import type { Arrival, CheckedPush } from './checking';
import { EMPTY, lockLineage, saveHead } from './heads';
import type { SyncTables } from './migration';
import { addEntries, type Entry, removeEntries } from './segments';

type Version = SyncTables['versions'];

export interface Writer {
  accountId: string;
  now: number;
  /** In bytes. */
  quota: number;
}

/** A full account still takes edits and deletes, up to this share of its quota. */
const EDIT_ROOM = 1.1;

const stampOf = (held: Version): Stamp => ({
  updatedAt: held.updated_at,
  deviceId: held.device_id,
});

/** Stamps alone must not settle this: the earlier version may hold a check-in that the later one lacks. */
const isUnseenRival = (held: Version | undefined, sent: Stamp, cursor = Infinity): boolean =>
  held !== undefined &&
  held.seq > cursor &&
  (held.updated_at !== sent.updatedAt || held.device_id !== sent.deviceId);

// For `in`, SQLite would first build an index of the keys, which takes as long as finding them.
const selectVersions = prepared((db, head: number, ...keys: string[]) =>
  db
    .selectFrom(
      sql<{ column1: string }>`(values ${sql.join(keys.map((key) => sql`(${key})`))})`.as('wanted'),
    )
    .crossJoin('versions')
    .selectAll('versions')
    .where('head', '=', head)
    .whereRef('key', '=', 'column1'),
);

const saveVersions = insertRows(
  'versions',
  ['head', 'key', 'seq', 'updated_at', 'device_id', 'deleted', 'size'],
  ['head', 'key'],
);

async function findHeld(
  trx: Database,
  head: number,
  keys: string[],
): Promise<Map<string, Version>> {
  const held = new Map<string, Version>();
  for (const chunk of chunksOf(keys)) {
    for (const row of await selectVersions(trx, head, ...chunk)) held.set(row.key, row);
  }
  return held;
}

/** Keeps each record that is later than the one held. An earlier one is acknowledged and dropped. */
export async function writeRecords(
  trx: Database,
  writer: Writer,
  push: CheckedPush,
): Promise<Receipt> {
  const { accountId, now, quota } = writer;
  const head = await lockLineage(trx, accountId, push);
  const keys = push.records.filter((arrival) => arrival !== null).map(([key]) => key);
  const held = await findHeld(trx, head.number, keys);
  const before = head.seq;
  // If this server's clock was once ahead, the account's stamps are too, and must still be passed.
  const stampLimit = Math.max(now + STAMP_LEEWAY, head.latest_stamp + 1);
  const rows = new Map<string, Version & Entry>();
  const replaced: number[] = [];

  function take(arrival: Arrival | null): RefusalReason | undefined {
    if (!arrival) return 'invalid-record';
    const [key, updatedAt, deviceId, deleted, rankedAt, size, body] = arrival;
    if (updatedAt > stampLimit) return 'future-stamp';
    const old = rows.get(key) ?? held.get(key);
    const stamp = { updatedAt, deviceId };
    if (isUnseenRival(held.get(key), stamp, push.cursor)) throw new Refused(409, 'pull-first');
    if (old && !isLater(stamp, stampOf(old))) return;
    if (size > RECORD_BYTES) return 'record-too-large';
    const growth = size - (old?.size ?? 0);
    if (growth > 0 && head.bytes + growth > (old ? quota * EDIT_ROOM : quota)) return 'over-quota';

    const ranked_at = rankedAt > now - RANKED_FOR ? rankedAt : null;
    if (ranked_at || (old && key.startsWith('session ')))
      head.tally_at = Math.min(head.tally_at ?? now, now);
    head.seq += size;
    head.bytes += growth;
    head.latest_stamp = Math.max(head.latest_stamp, updatedAt);
    // Deleting a repeated key keeps the rows in the order of their `seq`.
    if (old && !rows.delete(key)) replaced.push(old.seq);
    rows.set(key, {
      head: head.number,
      key,
      seq: head.seq,
      updated_at: updatedAt,
      device_id: deviceId,
      deleted,
      size,
      ranked_at,
      body,
    });
  }

  const refused: Receipt['refused'] = [];
  push.records.forEach((arrival, index) => {
    const reason = take(arrival);
    if (reason) refused.push({ index, reason });
  });
  if (rows.size > 0) {
    const taken = [...rows.values()];
    await removeEntries(trx, accountId, replaced);
    await addEntries(trx, accountId, taken);
    await saveVersions(trx, taken);
    await saveHead(trx, head);
  }
  return { refused, before, after: head.seq, stamp: Math.max(now, head.latest_stamp + 1) };
}

export async function clearRecords(
  trx: Database,
  writer: Writer,
  given: Lineage,
): Promise<Lineage> {
  const head = await lockLineage(trx, writer.accountId, given);
  await trx.deleteFrom('versions').where('head', '=', head.number).execute();
  await trx.deleteFrom('segments').where('account_id', '=', writer.accountId).execute();
  await saveHead(trx, { ...head, ...EMPTY, epoch: head.epoch + 1, tally_at: writer.now });
  return { epoch: head.epoch + 1, logId: head.log_id };
}

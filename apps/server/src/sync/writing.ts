import { isRanked } from '@focus/core/leaderboard/minutes';
import { isLater, type Stamp } from '@focus/core/records/record';
import type { AnyRecord } from '@focus/core/records/schema';
import { RECORD_BYTES, STAMP_LEEWAY } from '@focus/core/sync/limits';
import { compileIsSound, type Lineage, type Push, type Receipt } from '@focus/core/sync/schema';
import type { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { RANKED_FOR } from '../leaderboard/standings';
import { EMPTY, lockLineage, saveHead } from './heads';
import type { SyncTables } from './migration';

type Row = SyncTables['records'];
type Held = Pick<Row, 'updated_at' | 'device_id' | 'size' | 'ranked_at'>;

export interface Writer {
  accountId: string;
  now: number;
  /** In bytes. */
  quota: number;
}

/** A full account still takes edits and deletes, up to this share of its quota. */
const EDIT_ROOM = 1.1;
/** Few enough that a prepared statement can be kept for every length. */
const ROWS_PER_QUERY = 50;

const isSound = compileIsSound();

const chunksOf = <T>(items: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );

const keyOf = ({ kind, id }: AnyRecord): string => `${kind} ${id}`;
const stampOf = (held: Held): Stamp => ({ updatedAt: held.updated_at, deviceId: held.device_id });

const selectHeld = prepared((db, accountId: string, ...keys: string[]) =>
  db
    .selectFrom('records')
    .select(['key', 'updated_at', 'device_id', 'size', 'ranked_at'])
    .where('account_id', '=', accountId)
    .where('key', 'in', keys),
);

const CHANGING = [
  'seq',
  'updated_at',
  'device_id',
  'deleted',
  'size',
  'ranked_at',
  'body',
] as const;
const COLUMNS = ['account_id', 'key', ...CHANGING] as const;

/** Takes the cells of several rows, in the order of `COLUMNS`. */
const upsertRows = prepared((db, ...cells: unknown[]) => {
  const rowOf = (own: unknown[]) =>
    Object.fromEntries(COLUMNS.map((name, i) => [name, own[i]])) as Row;
  return db
    .insertInto('records')
    .values(chunksOf(cells, COLUMNS.length).map(rowOf))
    .onConflict((conflict) =>
      conflict
        .columns(['account_id', 'key'])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(CHANGING.map((name) => [name, ref(`excluded.${name}`)])),
        ),
    );
});

async function findHeld(
  trx: Database,
  accountId: string,
  keys: string[],
): Promise<Map<string, Held>> {
  const held = new Map<string, Held>();
  for (const chunk of chunksOf(keys, ROWS_PER_QUERY)) {
    for (const row of await selectHeld(trx, accountId, ...chunk)) held.set(row.key, row);
  }
  return held;
}

async function saveRows(trx: Database, rows: Row[]): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_PER_QUERY)) {
    const cells = [];
    for (const row of chunk) for (const name of COLUMNS) cells.push(row[name]);
    await upsertRows(trx, ...cells);
  }
}

/** Keeps each record that is later than the one held. An earlier one is acknowledged and dropped. */
export async function writeRecords(trx: Database, writer: Writer, push: Push): Promise<Receipt> {
  const { accountId, now, quota } = writer;
  const records = push.records.map((record) => (isSound(record) ? record : null));
  const head = await lockLineage(trx, accountId, push);
  const held = await findHeld(
    trx,
    accountId,
    records.flatMap((record) => (record ? keyOf(record) : [])),
  );
  const before = head.seq;
  // If this server's clock was once ahead, the account's stamps are too, and must still be passed.
  const stampLimit = Math.max(now + STAMP_LEEWAY, head.latest_stamp + 1);
  const rows = new Map<string, Row>();

  function take(record: AnyRecord | null): Receipt['refused'][number]['reason'] | undefined {
    if (!record) return 'invalid-record';
    if (record.updatedAt > stampLimit) return 'future-stamp';
    const key = keyOf(record);
    const old = rows.get(key) ?? held.get(key);
    if (old && !isLater(record, stampOf(old))) return;
    const body = JSON.stringify(record);
    const size = Buffer.byteLength(body);
    if (size > RECORD_BYTES) return 'record-too-large';
    const growth = size - (old?.size ?? 0);
    if (growth > 0 && head.bytes + growth > (old ? quota * EDIT_ROOM : quota)) return 'over-quota';

    const recent = record.kind === 'session' && record.startedAt > now - RANKED_FOR;
    const ranked_at = recent && isRanked(record) ? record.startedAt : null;
    if (ranked_at ?? old?.ranked_at) head.tally_at = Math.min(head.tally_at ?? now, now);
    head.seq += size;
    head.bytes += growth;
    head.latest_stamp = Math.max(head.latest_stamp, record.updatedAt);
    rows.set(key, {
      account_id: accountId,
      key,
      seq: head.seq,
      updated_at: record.updatedAt,
      device_id: record.deviceId,
      deleted: record.deleted ? 1 : 0,
      size,
      ranked_at,
      body,
    });
  }

  const refused = records.flatMap((record, index) => {
    const reason = take(record);
    return reason ? { index, reason } : [];
  });
  await saveRows(trx, [...rows.values()]);
  if (rows.size > 0) await saveHead(trx, head);
  return { refused, before, after: head.seq, stamp: Math.max(now, head.latest_stamp + 1) };
}

export async function clearRecords(
  trx: Database,
  writer: Writer,
  given: Lineage,
): Promise<Lineage> {
  const head = await lockLineage(trx, writer.accountId, given);
  await trx.deleteFrom('records').where('account_id', '=', writer.accountId).execute();
  await saveHead(trx, { ...head, ...EMPTY, epoch: head.epoch + 1, tally_at: writer.now });
  return { epoch: head.epoch + 1, logId: head.log_id };
}

import { sql } from 'kysely';
import type { Database } from '../database/database';
import { insertRows, prepared } from '../database/prepared';
import type { SyncTables } from './migration';

/**
 * Records that arrived one after another are stored in one row, a segment, because a row costs
 * the database more than its bytes do. A record's `seq` is the one before it plus its size, so a
 * segment's text gives the `seq` of each.
 */
type Segment = SyncTables['segments'];

/** JSON text has no line break of its own, and a segment with these is the inside of an array. */
export const SEPARATOR = ',\n';
/** It fits in one of SQLite's pages, where it is cached. An edit rewrites the rest of its segment. */
const SEGMENT_BYTES = 7900;

export interface Entry {
  seq: number;
  size: number;
  ranked_at: number | null;
  body: string;
}

const continues = (segment: Segment, entry: Entry): boolean =>
  segment.seq === entry.seq - entry.size &&
  entry.seq - segment.after <= SEGMENT_BYTES &&
  (segment.ranked_at === null) === (entry.ranked_at === null);

function pack(account_id: string, entries: readonly Entry[]): Segment[] {
  const segments: Segment[] = [];
  for (const entry of entries) {
    const { seq, size, ranked_at, body } = entry;
    const last = segments.at(-1);
    if (last && continues(last, entry)) {
      last.seq = seq;
      last.count++;
      last.ranked_at &&= Math.max(last.ranked_at, ranked_at!);
      last.bodies += SEPARATOR + body;
    } else segments.push({ account_id, after: seq - size, seq, count: 1, ranked_at, bodies: body });
  }
  return segments;
}

function unpack({ after, ranked_at, bodies }: Segment): Entry[] {
  let seq = after;
  return bodies.split(SEPARATOR).map((body) => {
    const size = Buffer.byteLength(body);
    return { seq: (seq += size), size, ranked_at, body };
  });
}

const insertSegments = insertRows('segments', [
  'account_id',
  'after',
  'seq',
  'count',
  'ranked_at',
  'bodies',
]);

const selectHolder = prepared((db, accountId: string, seq: number) =>
  db
    .selectFrom('segments')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('seq', '>=', seq)
    .orderBy('seq')
    .limit(sql.lit(1)),
);

const deleteSegment = prepared((db, accountId: string, seq: number) =>
  db.deleteFrom('segments').where('account_id', '=', accountId).where('seq', '=', seq),
);

/** Takes entries in the order of their `seq`. */
export const addEntries = (trx: Database, accountId: string, entries: Entry[]): Promise<void> =>
  insertSegments(trx, pack(accountId, entries));

/** Cuts records out of their segments. The others keep their `seq`. */
export async function removeEntries(
  trx: Database,
  accountId: string,
  seqs: readonly number[],
): Promise<void> {
  const removed = new Set(seqs);
  let reached = 0;
  for (const seq of seqs.toSorted((a, b) => a - b)) {
    if (seq <= reached) continue;
    const segment = (await selectHolder(trx, accountId, seq))[0]!;
    reached = segment.seq;
    await deleteSegment(trx, accountId, segment.seq);
    const kept = unpack(segment).filter((entry) => !removed.has(entry.seq));
    await addEntries(trx, accountId, kept);
  }
}

export async function bodyAt(
  db: Database,
  accountId: string,
  seq: number,
): Promise<string | undefined> {
  const [segment] = await selectHolder(db, accountId, seq);
  return segment && unpack(segment).find((entry) => entry.seq === seq)?.body;
}

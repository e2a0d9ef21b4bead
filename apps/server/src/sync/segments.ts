import { sql } from 'kysely';
import type { Database } from '../database/database';
import { insertRows, prepared } from '../database/prepared';
import type { SyncTables } from './migration';
import { SEPARATOR } from './separator';

/**
 * Records that arrived one after another are stored in one row, a segment, because a row costs
 * the database more than its bytes do. A record's `seq` is the one before it plus its size, so a
 * segment's text gives the `seq` of each.
 */
type Segment = SyncTables['segments'];

/** It fits in one of SQLite's pages, where it is cached. An edit rewrites the rest of its segment. */
const SEGMENT_BYTES = 7900;

export interface Entry {
  seq: number;
  size: number;
  ranked_at: number | null;
  /** Where its text starts in the bytes that come with it. */
  start: number;
}

/** A segment whose text is the bytes from `start` to `end`. */
type Span = Omit<Segment, 'account_id' | 'bodies'> & { start: number; end: number };

const continues = (span: Span, entry: Entry): boolean =>
  span.seq === entry.seq - entry.size &&
  span.end + SEPARATOR.length === entry.start &&
  entry.seq - span.after <= SEGMENT_BYTES &&
  (span.ranked_at === null) === (entry.ranked_at === null);

function pack(entries: readonly Entry[]): Span[] {
  const spans: Span[] = [];
  for (const entry of entries) {
    const { seq, size, ranked_at, start } = entry;
    const last = spans.at(-1);
    if (last && continues(last, entry)) {
      last.seq = seq;
      last.count++;
      last.ranked_at &&= Math.max(last.ranked_at, ranked_at!);
      last.end = start + size;
    } else spans.push({ after: seq - size, seq, count: 1, ranked_at, start, end: start + size });
  }
  return spans;
}

function unpack({ after, ranked_at, bodies }: Segment): (Entry & { body: string })[] {
  let seq = after;
  return bodies.split(SEPARATOR).map((body, i) => {
    const [size, start] = [Buffer.byteLength(body), seq - after + i * SEPARATOR.length];
    return { seq: (seq += size), size, ranked_at, start, body };
  });
}

const insertSegments = insertRows(
  'segments',
  ['account_id', 'after', 'seq', 'count', 'ranked_at', 'bodies'],
  { utf8: 'bodies' },
);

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
export function addEntries(
  trx: Database,
  account_id: string,
  entries: readonly Entry[],
  bytes: Uint8Array,
): Promise<unknown> {
  const segments = pack(entries).map(({ after, seq, count, ranked_at, start, end }) => {
    const bodies = Buffer.from(bytes.buffer, bytes.byteOffset + start, end - start);
    return { account_id, after, seq, count, ranked_at, bodies };
  });
  return insertSegments(trx, segments);
}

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
    await addEntries(trx, accountId, kept, Buffer.from(segment.bodies));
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

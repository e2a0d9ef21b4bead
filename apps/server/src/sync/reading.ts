import type { Pet } from '@focus/core/pet/schema';
import type { AccountHoldings, Pulled } from '@focus/core/sync/schema';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { utf8Of } from '../database/utf8';
import { free } from '../http/free';
import { readHead } from './heads';
import { bodyAt } from './segments';
import { SEPARATOR } from './separator';

const PAGE_BYTES = 512 * 1024;

/** The segments that hold a page, joined. The first may begin before the page, and the last end after it. */
const selectSegments = prepared((db, userId: string, after: number, limit: number) => {
  const later = db
    .selectFrom('segments')
    .where('account_id', '=', userId)
    .where('seq', '>', after)
    .orderBy('seq');
  // Named `seq`, this sum would be what is ordered by, and every page would sort the whole account.
  const byBytes = later.select((eb) => eb('seq', '+', PAGE_BYTES).as('bound')).limit(sql.lit(1));
  const counted = later
    .select([
      'seq',
      sql<number>`sum(count) over (order by seq rows unbounded preceding)`.as('total'),
    ])
    .where('seq', '<=', byBytes);
  const byCount = db
    .selectFrom(counted.as('counted'))
    .select('seq')
    .where('total', '>=', limit)
    .limit(sql.lit(1));
  const last = db.fn.coalesce(byCount, byBytes);
  return db
    .selectFrom(later.selectAll().where('seq', '<=', last).as('page'))
    .select([
      sql<number | null>`min(after)`.as('from'),
      sql<number | null>`max(seq)`.as('to'),
      sql<number | null>`sum(count)`.as('count'),
      utf8Of(db, sql`coalesce(string_agg(bodies, ${SEPARATOR}), '')`).as('bodies'),
    ]);
});

interface Joined {
  from: number | null;
  to: number | null;
  count: number | null;
  bodies: Buffer;
}

/** Leaves at most `limit` records after a cursor, and gives the cursor after them. */
function trim(found: Joined, after: number, limit: number): { bodies: Buffer; cursor: number } {
  let { bodies } = found;
  let [seq, cursor, count] = [found.from ?? after, found.to ?? after, found.count ?? 0];
  for (; count > 1; count--) {
    const size = bodies.indexOf(SEPARATOR);
    if ((seq += size) > after) break;
    bodies = bodies.subarray(size + SEPARATOR.length);
  }
  for (; count > limit; count--) {
    const end = bodies.lastIndexOf(SEPARATOR);
    cursor -= bodies.length - end - SEPARATOR.length;
    bodies = bodies.subarray(0, end);
  }
  return { bodies, cursor };
}

/** A page as JSON. The records go out as they were stored, without being decoded or parsed. */
export async function readPage(
  db: Database,
  userId: string,
  after: number,
  limit: number,
): Promise<Buffer> {
  const found = (await selectSegments(db, userId, after, limit))[0]!;
  const { bodies, cursor } = trim(found, after, limit);
  // Read second: a replacement in between then shows as a new epoch, and a write as more to come.
  const head = await readHead(db, userId);
  const page: Omit<Pulled, 'records'> = {
    userId,
    epoch: head.epoch,
    logId: head.log_id,
    cursor,
    end: head.seq,
    more: cursor > after && cursor < head.seq,
  };
  const opening = `${JSON.stringify(page).slice(0, -1)},"records":[`;
  const json = Buffer.concat([Buffer.from(opening), bodies, Buffer.from(']}')]);
  free(found.bodies);
  return json;
}

export async function readHoldings(
  db: Database,
  userId: string,
): Promise<Omit<AccountHoldings, 'quota' | 'ownerGone'>> {
  const head = await readHead(db, userId);
  const own = db.selectFrom('versions').where('head', '=', head.number);
  const count = (kind: string) =>
    own
      .select(({ fn }) => [
        fn.countAll<number>().as('all'),
        fn.sum<number | null>('deleted').as('deleted'),
      ])
      .where(({ eb, fn, val }) =>
        eb(fn('substr', ['key', val(1), val(kind.length + 1)]), '=', `${kind} `),
      )
      .executeTakeFirstOrThrow();
  const [tasks, sessions] = [await count('task'), await count('session')];
  const held = await own.select('seq').where('key', '=', 'pet pet').executeTakeFirst();
  const pet = held && (await bodyAt(db, userId, held.seq));
  return {
    userId,
    epoch: head.epoch,
    logId: head.log_id,
    bytes: head.bytes,
    hasHistory: tasks.all + sessions.all > 0,
    tasks: tasks.all - (tasks.deleted ?? 0),
    sessions: sessions.all - (sessions.deleted ?? 0),
    petName: pet ? (JSON.parse(pet) as Pet).name : null,
  };
}

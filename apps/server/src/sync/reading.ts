import type { Pet } from '@focus/core/pet/schema';
import type { AccountHoldings, Pulled } from '@focus/core/sync/schema';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { utf8Of } from '../database/utf8';
import { readHead } from './heads';

const PAGE_BYTES = 512 * 1024;

const selectPage = prepared((db, userId: string, after: number, limit: number) => {
  const later = db
    .selectFrom('records')
    .where('account_id', '=', userId)
    .where('seq', '>', after)
    .orderBy('seq');
  // SQLite plans a statement again at each run if its limit is a bare parameter.
  const most = sql<number>`${limit} + 0`;
  // Named `seq`, this sum would be what is ordered by, and every page would sort the whole account.
  const bound = later.select((eb) => eb('seq', '+', PAGE_BYTES).as('bound')).limit(sql.lit(1));
  return db
    .selectFrom(later.select(['seq', 'body']).where('seq', '<=', bound).limit(most).as('page'))
    .select([
      sql<number | null>`max(seq)`.as('last'),
      utf8Of(db, sql`coalesce(string_agg(body, ','), '')`).as('bodies'),
    ]);
});

/** A page as JSON. The records go out as they were stored, without being decoded or parsed. */
export async function readPage(
  db: Database,
  userId: string,
  after: number,
  limit: number,
): Promise<Buffer> {
  const [found] = await selectPage(db, userId, after, limit);
  // Read second: a replacement in between then shows as a new epoch, and a write as more to come.
  const head = await readHead(db, userId);
  const cursor = found!.last ?? after;
  const page: Omit<Pulled, 'records'> = {
    userId,
    epoch: head.epoch,
    logId: head.log_id,
    cursor,
    end: head.seq,
    more: cursor > after && cursor < head.seq,
  };
  const opening = `${JSON.stringify(page).slice(0, -1)},"records":[`;
  return Buffer.concat([Buffer.from(opening), found!.bodies, Buffer.from(']}')]);
}

export async function readHoldings(
  db: Database,
  userId: string,
): Promise<Omit<AccountHoldings, 'quota'>> {
  const head = await readHead(db, userId);
  const own = db.selectFrom('records').where('account_id', '=', userId);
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
  const pet = await own.select('body').where('key', '=', 'pet pet').executeTakeFirst();
  return {
    userId,
    epoch: head.epoch,
    logId: head.log_id,
    bytes: head.bytes,
    hasHistory: tasks.all + sessions.all > 0,
    tasks: tasks.all - (tasks.deleted ?? 0),
    sessions: sessions.all - (sessions.deleted ?? 0),
    petName: pet ? (JSON.parse(pet.body) as Pet).name : null,
  };
}

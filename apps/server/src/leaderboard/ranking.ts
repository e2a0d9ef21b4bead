import type { Leaderboard, LeaderboardEntry } from '@focus/core/leaderboard/schema';
import type { SignedIn } from '../accounts/tokens';
import type { Context } from '../context';
import { unlistingsOf } from './standings';

const TOP = 50;
/** Below the top, ranks come from a count of the whole week that is at most this old. */
const COUNT_KEPT_MS = 10_000;

type Counts = { minutes: number; users: number }[];

export function createRanking({
  db,
  now,
}: Context): (account: SignedIn, week: string) => Promise<Leaderboard> {
  const listedIn = (week: string) =>
    db.selectFrom('standings').where('week', '=', week).where('listed', '=', 1);
  const counted = new Map<string, { at: number; counts: Promise<Counts> }>();

  function countsOf(week: string): Promise<Counts> {
    for (const [each, { at }] of counted)
      if (Math.abs(now() - at) > COUNT_KEPT_MS) counted.delete(each);
    if (!counted.has(week)) {
      const counts = listedIn(week)
        .select(({ fn }) => ['minutes', fn.countAll<number>().as('users')])
        .groupBy('minutes')
        .execute();
      counted.set(week, { at: now(), counts });
    }
    return counted.get(week)!.counts;
  }

  async function rankOf(minutes: number, top: LeaderboardEntry[], week: string): Promise<number> {
    const inTop = top.findIndex((entry) => entry.minutes <= minutes);
    if (inTop >= 0) return inTop + 1;
    let ahead = 0;
    for (const count of await countsOf(week)) if (count.minutes > minutes) ahead += count.users;
    return Math.max(ahead, top.length) + 1;
  }

  return async ({ id: userId, displayName }, isoWeek) => {
    const rows = await listedIn(isoWeek)
      .innerJoin('accounts', 'accounts.id', 'account_id')
      .select(['id as userId', 'display_name as displayName', 'minutes'])
      .orderBy('minutes', 'desc')
      .orderBy('account_id', 'desc')
      .limit(TOP)
      .execute();
    const top = rows.map((row) => ({
      ...row,
      isoWeek,
      rank: rows.findIndex((other) => other.minutes === row.minutes) + 1,
    }));
    const own = await db
      .selectFrom('standings')
      .select(['minutes', 'listed'])
      .where('account_id', '=', userId)
      .where('week', '=', isoWeek)
      .executeTakeFirst();
    const blocked = await db
      .selectFrom('blocks')
      .innerJoin('accounts', 'accounts.id', 'other_id')
      .select(['id as userId', 'display_name as displayName'])
      .where('account_id', '=', userId)
      .orderBy('name_key')
      .execute();
    return {
      isoWeek,
      entries: top.filter((entry) => !blocked.some((other) => other.userId === entry.userId)),
      me: {
        userId,
        displayName,
        isoWeek,
        minutes: own?.minutes ?? 0,
        rank: own?.listed ? await rankOf(own.minutes, top, isoWeek) : null,
        hidden: (await unlistingsOf(db, userId)).includes('user'),
      },
      blocked,
    };
  };
}

import { DAY } from '@focus/core/calendar/day';
import type { Context } from '../context';

type Books = Pick<Context, 'db' | 'now'>;

export async function isMember({ db, now }: Books, accountId: string): Promise<boolean> {
  const row = await db
    .selectFrom('memberships')
    .select('member_until')
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  return row !== undefined && row.member_until > now();
}

/** An operator's gift. Adds days to the later of now and the current end, and returns the new end. */
export async function grantDays(
  { db, now }: Books,
  accountId: string,
  days: number,
): Promise<number> {
  const [at, length] = [now(), days * DAY];
  const row = await db
    .insertInto('memberships')
    .values({ account_id: accountId, member_until: at + length, source: 'purchase' })
    .onConflict((conflict) =>
      conflict.column('account_id').doUpdateSet((eb) => ({
        member_until: eb
          .case()
          .when('memberships.member_until', '>', at)
          .then(eb('memberships.member_until', '+', length))
          .else(eb.ref('excluded.member_until'))
          .end(),
      })),
    )
    .returning('member_until')
    .executeTakeFirstOrThrow();
  return row.member_until;
}

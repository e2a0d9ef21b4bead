import { findAccount } from '../accounts/accounts';
import type { Context } from '../context';
import { setUnlisted } from '../leaderboard/standings';
import { grantDays } from '../membership/members';
import { StartupError } from '../settings';

const MOST_DAYS = 3660;

async function accountNamed(
  { db }: Context,
  name: string,
): Promise<{ id: string; display_name: string }> {
  const account = await findAccount(db, name);
  if (!account) throw new StartupError(`No account is named ${JSON.stringify(name)}.`);
  return account;
}

export async function grant(context: Context, name: string, days: string): Promise<string> {
  if (!/^[1-9]\d*$/.test(days) || Number(days) > MOST_DAYS) {
    throw new StartupError(`DAYS must be a whole number from 1 to ${MOST_DAYS}.`);
  }
  const account = await accountNamed(context, name);
  const until = await grantDays(context, account.id, Number(days));
  return `${account.display_name} is a member until ${new Date(until).toISOString()}.`;
}

export async function listReports({ db }: Context): Promise<string> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('accounts', 'accounts.id', 'other_id')
    .select(({ fn }) => ['display_name', fn.countAll<number>().as('reports')])
    .groupBy('display_name')
    .orderBy('reports', 'desc')
    .execute();
  return (
    rows.map((row) => `${row.reports}\t${row.display_name}`).join('\n') || 'No name is reported.'
  );
}

/** Either decision settles the name's reports. */
export async function setListed(context: Context, name: string, listed: boolean): Promise<string> {
  const { id, display_name } = await accountNamed(context, name);
  await context.db.transaction().execute(async (trx) => {
    await setUnlisted(trx, { account_id: id, asked_by: 'operator' }, !listed, context.now());
    await trx.deleteFrom('reports').where('other_id', '=', id).execute();
  });
  return `${display_name} ${listed ? 'may appear on' : 'is kept off'} the leaderboard.`;
}

import { randomBytes } from 'node:crypto';
import type { Kysely } from 'kysely';
import { required } from '../accounts/migration';

export interface ChallengeTables {
  /** One row, made here so that every instance signs with the same key. */
  ticket_keys: { secret: string };
  /** A row outlives its account, unnamed, so that deleting the account does not free the ticket. */
  rewarded_runs: { id: string; account_id: string | null; joined_at: number; last_day_at: number };
}

export async function createChallengeTables(db: Kysely<ChallengeTables>): Promise<void> {
  await db.schema.createTable('ticket_keys').addColumn('secret', 'text', required).execute();
  await db
    .insertInto('ticket_keys')
    .values({ secret: randomBytes(32).toString('base64url') })
    .execute();
  await db.schema
    .createTable('rewarded_runs')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('account_id', 'text', (column) =>
      column.references('accounts.id').onDelete('set null'),
    )
    .addColumn('joined_at', 'bigint', required)
    .addColumn('last_day_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('runs_by_account').on('rewarded_runs').column('account_id').execute();
}

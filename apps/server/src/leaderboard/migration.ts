import type { Migration } from 'kysely';
import { ownedByAccount, required } from '../accounts/migration';

export interface LeaderboardTables {
  standings: { account_id: string; week: string; minutes: number; listed: 0 | 1 };
  unlistings: { account_id: string; asked_by: 'user' | 'operator' };
  blocks: { account_id: string; other_id: string };
  reports: { account_id: string; other_id: string };
}

export const leaderboardMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('standings')
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('week', 'text', required)
      .addColumn('minutes', 'integer', required)
      .addColumn('listed', 'integer', required)
      .addPrimaryKeyConstraint('standings_by_account', ['account_id', 'week'])
      .execute();
    await schema
      .createIndex('standings_in_order')
      .on('standings')
      .columns(['week', 'listed', 'minutes', 'account_id'])
      .execute();
    await schema
      .createTable('unlistings')
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('asked_by', 'text', required)
      .addPrimaryKeyConstraint('unlistings_by_account', ['account_id', 'asked_by'])
      .execute();
    for (const table of ['blocks', 'reports']) {
      await schema
        .createTable(table)
        .addColumn('account_id', 'text', ownedByAccount)
        .addColumn('other_id', 'text', ownedByAccount)
        .addPrimaryKeyConstraint(`${table}_by_account`, ['account_id', 'other_id'])
        .execute();
      await schema.createIndex(`${table}_by_other`).on(table).column('other_id').execute();
    }
  },
};

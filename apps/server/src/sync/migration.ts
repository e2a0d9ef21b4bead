import type { Migration } from 'kysely';
import { ownedByAccount, required } from '../accounts/migration';

export interface SyncTables {
  /** One row an account. Every write to its records locks this row first. */
  sync_heads: {
    account_id: string;
    epoch: number;
    log_id: string;
    /** Rises by each change's size, so a range of it bounds the bytes of a page. */
    seq: number;
    bytes: number;
    latest_stamp: number;
    /** When the account's leaderboard minutes are next out of date. */
    tally_at: number | null;
  };
  records: {
    account_id: string;
    /** The kind, a space and the id. */
    key: string;
    seq: number;
    updated_at: number;
    device_id: string;
    deleted: 0 | 1;
    size: number;
    /** The start of a session that can count on the leaderboard. */
    ranked_at: number | null;
    body: string;
  };
}

export const syncMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('sync_heads')
      .addColumn('account_id', 'text', (column) => ownedByAccount(column).primaryKey())
      .addColumn('epoch', 'integer', required)
      .addColumn('log_id', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('bytes', 'bigint', required)
      .addColumn('latest_stamp', 'bigint', required)
      .addColumn('tally_at', 'bigint')
      .execute();
    await schema
      .createIndex('heads_to_tally')
      .on('sync_heads')
      .column('tally_at')
      .where('tally_at', 'is not', null)
      .execute();
    await schema
      .createTable('records')
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('key', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('updated_at', 'bigint', required)
      .addColumn('device_id', 'text', required)
      .addColumn('deleted', 'integer', required)
      .addColumn('size', 'integer', required)
      .addColumn('ranked_at', 'bigint')
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('records_by_key', ['account_id', 'key'])
      .execute();
    await schema
      .createIndex('records_in_order')
      .on('records')
      .columns(['account_id', 'seq'])
      .execute();
    await schema
      .createIndex('ranked_records')
      .on('records')
      .columns(['account_id', 'ranked_at'])
      .where('ranked_at', 'is not', null)
      .execute();
  },
};

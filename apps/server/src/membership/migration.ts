import type { Migration } from 'kysely';
import { ownedByAccount, required } from '../accounts/migration';

export interface MembershipTables {
  memberships: { account_id: string; member_until: number; source: 'purchase' | 'challenge' };
}

export const membershipMigration: Migration = {
  up: (db) =>
    db.schema
      .createTable('memberships')
      .addColumn('account_id', 'text', (column) => ownedByAccount(column).primaryKey())
      .addColumn('member_until', 'bigint', required)
      .addColumn('source', 'text', required)
      .execute(),
};

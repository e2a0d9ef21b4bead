import type { MemberSource } from '@focus/core/membership/grants';
import type { Migration } from 'kysely';
import { ownedByAccount, required } from '../accounts/migration';
import { type ChallengeTables, createChallengeTables } from '../challenges/migration';
import { createPaymentTables, type PaymentTables } from '../payments/migration';

export interface MembershipTables extends PaymentTables, ChallengeTables {
  /** Membership is worked out from these. The id is the order's or the run's, so each grants once. */
  grants: {
    id: string;
    account_id: string;
    source: MemberSource;
    days: number;
    granted_at: number;
    payment_id: string | null;
  };
}

export const membershipMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('grants')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('source', 'text', required)
      .addColumn('days', 'integer', required)
      .addColumn('granted_at', 'bigint', required)
      .addColumn('payment_id', 'text')
      .execute();
    await db.schema.createIndex('grants_by_account').on('grants').column('account_id').execute();
    await createPaymentTables(db);
    await createChallengeTables(db);
  },
};

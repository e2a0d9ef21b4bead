import { type Migration, Migrator } from 'kysely';
import { accountsMigration } from '../accounts/migration';
import { rateLimitsMigration } from '../http/shared-counts';
import { leaderboardMigration } from '../leaderboard/migration';
import { membershipMigration } from '../membership/migration';
import { segmentsMigration, syncMigration } from '../sync/migration';
import type { Database } from './database';

/** They run in the order of their names. A released one never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-rate-limits': rateLimitsMigration,
  '003-membership': membershipMigration,
  '004-sync': syncMigration,
  '005-leaderboard': leaderboardMigration,
  '006-segments': segmentsMigration,
};

export const migratorOf = (db: Database): Migrator =>
  new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });

export async function migrate(db: Database): Promise<void> {
  const { error } = await migratorOf(db).migrateToLatest();
  if (error) throw error;
}

import { Kysely, PostgresDialect } from 'kysely';
import type { AccountTables } from '../accounts/migration';
import type { RateLimitTables } from '../http/shared-counts';
import type { LeaderboardTables } from '../leaderboard/migration';
import type { MembershipTables } from '../membership/migration';
import { type Settings, StartupError } from '../settings';
import type { SyncTables } from '../sync/migration';
import { migrate } from './migrations';
import { sqliteDialect } from './sqlite';

/** Instants are milliseconds in `bigint` columns and booleans are 0 or 1, so both engines agree. */
export type Tables = AccountTables &
  RateLimitTables &
  MembershipTables &
  SyncTables &
  LeaderboardTables;
export type Database = Kysely<Tables>;

async function postgresDialect(connectionString: string): Promise<PostgresDialect> {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A broken connection fails the query that uses it. Unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Connects to SQLite in `DATA_DIR`, or PostgreSQL at `DATABASE_URL`, at the first query. */
export const connect = async ({ DATA_DIR, DATABASE_URL }: Settings): Promise<Database> =>
  new Kysely<Tables>({
    dialect: DATABASE_URL ? await postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR),
  });

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const { DATA_DIR, DATABASE_URL } = settings;
  const db = await connect(settings);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy().catch(() => undefined);
    const { message, code } = error as NodeJS.ErrnoException;
    const where = DATABASE_URL ? 'at DATABASE_URL' : `in ${DATA_DIR}`;
    throw new StartupError(`The database ${where} cannot be opened: ${message || code}.`);
  }
}

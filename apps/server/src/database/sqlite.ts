import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { type SqliteDatabase, SqliteDialect } from 'kysely';

const STATEMENTS_KEPT = 300;

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'data.sqlite');

function open(dataDir: string): SqliteDatabase {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(sqliteFile(dataDir));
  // Large pushes write half as many pages as with the default, and small ones cost little more.
  sqlite.pragma('page_size = 8192');
  // In KiB. The system's own cache holds the rest.
  sqlite.pragma('cache_size = -4096');
  sqlite.pragma('journal_mode = WAL');
  // A reply promises that the write is on the disk.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');

  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void sqlite.close(),
    prepare(sql) {
      // A deferred transaction fails at once, without waiting, if an operator's command has written meanwhile.
      const statement =
        statements.get(sql) ?? sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql);
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > STATEMENTS_KEPT) statements.delete(statements.keys().next().value!);
      return statement;
    },
  };
}

/** It has one connection: inside a transaction, a query on the outer `db` would wait for ever. */
export const sqliteDialect = (dataDir: string): SqliteDialect =>
  new SqliteDialect({ database: async () => open(dataDir) });

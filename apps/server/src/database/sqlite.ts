import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { type SqliteDatabase, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Database } from './database';

const STATEMENTS_KEPT = 400;

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'data.sqlite');

export const isSqlite = (db: Database): boolean =>
  db.getExecutor().adapter instanceof SqliteAdapter;

/** Values are bound faster as arguments than from a list. */
const spreading = (statement: Sqlite.Statement): SqliteStatement => ({
  reader: statement.reader,
  all: (values) => statement.all(...values),
  run: (values) => statement.run(...values),
  iterate: (values) => statement.iterate(...values),
});

function open(dataDir: string): SqliteDatabase {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(sqliteFile(dataDir));
  // Large pushes write half as many pages as with the default, and small ones cost little more.
  sqlite.pragma('page_size = 8192');
  // In KiB. The system's own cache holds the rest.
  sqlite.pragma('cache_size = -4096');
  // Or each insert of many rows would keep the pages that it changes in a temporary file.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('journal_mode = WAL');
  // In bytes. The log shrinks again after a migration or a large delete.
  sqlite.pragma('journal_size_limit = 64000000');
  // A reply promises that the write is on the disk.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Or the text of a deleted account would stay readable in the file's free pages.
  sqlite.pragma('secure_delete = ON');
  // In pages. `wal.ts` usually comes first, and leaves this checkpoint little to copy.
  sqlite.pragma('wal_autocheckpoint = 4000');

  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => void sqlite.close(),
    prepare(sql) {
      // A deferred transaction fails at once, without waiting, if an operator's command has written meanwhile.
      const statement =
        statements.get(sql) ?? spreading(sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql));
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > STATEMENTS_KEPT) statements.delete(statements.keys().next().value!);
      return statement;
    },
  };
}

/** Kysely would migrate outside a transaction, where a kill leaves tables that no version can open. */
class AtomicallyMigrating extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** It has one connection: inside a transaction, a query on the outer `db` would wait for ever. */
export const sqliteDialect = (dataDir: string): SqliteDialect =>
  Object.assign(new SqliteDialect({ database: async () => open(dataDir) }), {
    createAdapter: () => new AtomicallyMigrating(),
  });

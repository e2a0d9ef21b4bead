import { CompiledQuery, sql } from 'kysely';
import type { Database } from '../database/database';
import { chunksOf, insertRows, prepared } from '../database/prepared';
import type { SyncTables } from './migration';

export type Version = SyncTables['versions'];

// For `in`, SQLite would first build an index of the keys, which takes as long as finding them.
const selectVersions = prepared((db, head: number, ...keys: string[]) =>
  db
    .selectFrom(
      sql<{ column1: string }>`(values ${sql.join(keys.map((key) => sql`(${key})`))})`.as('wanted'),
    )
    .crossJoin('versions')
    .selectAll('versions')
    .where('head', '=', head)
    .whereRef('key', '=', 'column1'),
);

export async function findVersions(
  trx: Database,
  head: number,
  keys: string[],
): Promise<Map<string, Version>> {
  const held = new Map<string, Version>();
  for (const chunk of chunksOf(keys)) {
    for (const row of await selectVersions(trx, head, ...chunk)) held.set(row.key, row);
  }
  return held;
}

const COLUMNS = ['head', 'key', 'seq', 'updated_at', 'device_id', 'deleted', 'size'] as const;

export const saveVersions = insertRows('versions', COLUMNS, { replacing: ['head', 'key'] });

const insertMissing = insertRows('versions', COLUMNS, { skipping: ['head', 'key'] });
const MARK = CompiledQuery.raw('savepoint adding');
const UNDO = CompiledQuery.raw('rollback to adding');
const UNMARK = CompiledQuery.raw('release adding');

/** Saves them if the account holds none of their keys. Otherwise it changes nothing, and returns false. */
export async function addIfAllNew(trx: Database, rows: readonly Version[]): Promise<boolean> {
  await trx.executeQuery(MARK);
  const allNew = (await insertMissing(trx, rows)) === rows.length;
  if (!allNew) await trx.executeQuery(UNDO);
  await trx.executeQuery(UNMARK);
  return allNew;
}

import { isDeepStrictEqual } from 'node:util';
import { type Compilable, type CompiledQuery, type Kysely, sql } from 'kysely';
import type { Database, Tables } from './database';

class Argument {
  constructor(readonly position: number) {}
}

/** Compiles a query once for each engine and number of values, and gives it with these values in place. */
function compiledOnce<Row>(
  build: (db: Database, standIns: unknown[]) => Compilable<Row>,
): (db: Database, values: readonly unknown[]) => CompiledQuery<Row> {
  const byEngine = new Map<unknown, (CompiledQuery<Row> & { inOrder: boolean })[]>();
  function compile(db: Database, values: readonly unknown[]) {
    const standIns = values.map((_, position) => new Argument(position));
    const compiled = build(db, standIns).compile();
    return { ...compiled, inOrder: isDeepStrictEqual(compiled.parameters, standIns) };
  }
  return (db, values) => {
    const engine = db.getExecutor().adapter.constructor;
    const byCount = byEngine.get(engine) ?? byEngine.set(engine, []).get(engine)!;
    const compiled = (byCount[values.length] ??= compile(db, values));
    const parameters = compiled.inOrder
      ? values
      : compiled.parameters.map((each) =>
          each instanceof Argument ? values[each.position] : each,
        );
    return { query: compiled.query, queryId: compiled.queryId, sql: compiled.sql, parameters };
  };
}

/**
 * A query that is built once for each number of values, because building one costs more than
 * SQLite takes to run it. `build` gets stand-ins: it may place its values, and never read them.
 */
export function prepared<Values extends unknown[], Row>(
  build: (db: Database, ...values: Values) => Compilable<Row>,
): (db: Database, ...values: Values) => Promise<Row[]> {
  const queryOf = compiledOnce((db, standIns) => build(db, ...(standIns as Values)));
  return async (db, ...values) => (await db.executeQuery<Row>(queryOf(db, values))).rows;
}

/** Few enough that a prepared statement can be kept for every length. */
const ROWS_PER_QUERY = 100;

export function chunksOf<T>(items: readonly T[], size = ROWS_PER_QUERY): T[][] {
  const chunks = [];
  for (let from = 0; from < items.length; from += size) chunks.push(items.slice(from, from + size));
  return chunks;
}

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

interface Insertion<Name, Utf8> {
  /** A row replaces the one that has the same values in these columns. */
  replacing?: Name[];
  /** Or it is left out. */
  skipping?: Name[];
  /** A text column that is given as bytes. */
  utf8?: Utf8;
}

/** Inserts any number of rows with queries that are built once. Resolves with how many it wrote. */
export function insertRows<Table extends keyof Tables, Utf8 extends Column<Table> = never>(
  table: Table,
  columns: readonly Column<Table>[],
  { replacing, skipping, utf8 }: Insertion<Column<Table>, Utf8> = {},
): (
  db: Database,
  rows: readonly (Omit<Tables[Table], Utf8> & Record<Utf8, Buffer>)[],
) => Promise<number> {
  const rowOf = (cells: unknown[]) =>
    Object.fromEntries(
      columns.map((name, i) => [name, name === utf8 ? sql`cast(${cells[i]} as text)` : cells[i]]),
    );
  const queryOf = compiledOnce((db, cells) => {
    const query = (db as unknown as Kysely<Record<string, Record<string, unknown>>>)
      .insertInto(table as string)
      .values(chunksOf(cells, columns.length).map(rowOf));
    if (skipping) return query.onConflict((conflict) => conflict.columns(skipping).doNothing());
    if (!replacing) return query;
    const others = columns.filter((name) => !replacing.includes(name));
    return query.onConflict((conflict) =>
      conflict
        .columns(replacing)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(others.map((name) => [name, ref(`excluded.${name}`)])),
        ),
    );
  });
  return async (db, rows) => {
    let written = 0;
    for (const chunk of chunksOf(rows)) {
      const cells = [];
      for (const row of chunk) for (const name of columns) cells.push(row[name as Utf8]);
      written += Number((await db.executeQuery(queryOf(db, cells))).numAffectedRows);
    }
    return written;
  };
}

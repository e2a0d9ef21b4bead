import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Database, Tables } from './database';

class Argument {
  constructor(readonly position: number) {}
}

/**
 * A query that is built once for each number of values, because building one costs more than
 * SQLite takes to run it. `build` gets stand-ins: it may place its values, and never read them.
 */
export function prepared<Values extends unknown[], Row>(
  build: (db: Database, ...values: Values) => Compilable<Row>,
): (db: Database, ...values: Values) => Promise<Row[]> {
  const byEngine = new Map<unknown, CompiledQuery<Row>[]>();
  return async (db, ...values) => {
    const engine = db.getExecutor().adapter.constructor;
    const byCount = byEngine.get(engine) ?? byEngine.set(engine, []).get(engine)!;
    const {
      query,
      queryId,
      sql,
      parameters: places,
    } = (byCount[values.length] ??= build(
      db,
      ...(values.map((_, position) => new Argument(position)) as Values),
    ).compile());
    const parameters = places.map((each) =>
      each instanceof Argument ? values[each.position] : each,
    );
    return (await db.executeQuery<Row>({ query, queryId, sql, parameters })).rows;
  };
}

/** Few enough that a prepared statement can be kept for every length. */
const ROWS_PER_QUERY = 100;

export const chunksOf = <T>(items: readonly T[], size = ROWS_PER_QUERY): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/** Inserts any number of rows with `prepared` queries. With `key`, a row replaces the one that has its key. */
export function insertRows<Table extends keyof Tables>(
  table: Table,
  columns: Column<Table>[],
  key?: Column<Table>[],
): (db: Database, rows: readonly Tables[Table][]) => Promise<void> {
  const rowOf = (cells: unknown[]) =>
    Object.fromEntries(columns.map((name, i) => [name, cells[i]]));
  const insert = prepared((db, ...cells: unknown[]) => {
    const query = (db as unknown as Kysely<Record<string, Record<string, unknown>>>)
      .insertInto(table as string)
      .values(chunksOf(cells, columns.length).map(rowOf));
    if (!key) return query;
    const others = columns.filter((name) => !key.includes(name));
    return query.onConflict((conflict) =>
      conflict
        .columns(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(others.map((name) => [name, ref(`excluded.${name}`)])),
        ),
    );
  });
  return async (db, rows) => {
    for (const chunk of chunksOf(rows)) {
      const cells = [];
      for (const row of chunk) for (const name of columns) cells.push(row[name]);
      await insert(db, ...cells);
    }
  };
}

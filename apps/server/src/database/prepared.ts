import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';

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
    const query = (byCount[values.length] ??= build(
      db,
      ...(values.map((_, position) => new Argument(position)) as Values),
    ).compile());
    const parameters = query.parameters.map((each) =>
      each instanceof Argument ? values[each.position] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

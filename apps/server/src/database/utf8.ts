import { type Expression, type RawBuilder, sql, SqliteAdapter } from 'kysely';
import type { Database } from './database';

/** Reads text as its bytes, for a reply that would only encode it again. */
export const utf8Of = (db: Database, text: Expression<string>): RawBuilder<Buffer> =>
  db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`cast(${text} as blob)`
    : sql`convert_to(${text}, 'UTF8')`;

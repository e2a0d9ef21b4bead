import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from './database';
import { isSqlite } from './sqlite';

/** Reads text as its bytes, for a reply that would only encode it again. */
export const utf8Of = (db: Database, text: Expression<string>): RawBuilder<Buffer> =>
  isSqlite(db) ? sql`cast(${text} as blob)` : sql`convert_to(${text}, 'UTF8')`;

import type { Database } from './database/database';
import type { Env, Settings } from './settings';

/** What every subject's routes are given. */
export interface Context {
  db: Database;
  now(): number;
  settings: Settings;
  /** For a subject's own further settings: see `parseEnv`. */
  env: Env;
}

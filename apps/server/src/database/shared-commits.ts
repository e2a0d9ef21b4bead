import type { FastifyInstance } from 'fastify';
import { CompiledQuery } from 'kysely';
import type { Context } from '../context';
import type { Database } from './database';
import { sqliteFile } from './sqlite';
import { openWal } from './wal';

export interface Commits {
  /** Runs work atomically, and resolves once it is durable. The work may be undone and run again. */
  atomically<T>(work: (trx: Database) => Promise<T>): Promise<T>;
  /** A read can see that work a moment earlier. This waits until no power cut could undo what was read. */
  durable(): Promise<void>;
}

const LEAVE_FLUSHING = CompiledQuery.raw('pragma synchronous = NORMAL');
const RESUME_FLUSHING = CompiledQuery.raw('pragma synchronous = FULL');
const COUNT_CHANGES = CompiledQuery.raw('select total_changes() as changes');

interface Job {
  work(trx: Database): Promise<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/** Commits the jobs together, or each by itself if one fails. Returns the calls that answer them. */
async function commit(db: Database, jobs: Job[]): Promise<(() => void)[]> {
  const answers: (() => void)[] = [];
  try {
    await db.transaction().execute(async (trx) => {
      for (const { work, resolve } of jobs) {
        const value = await work(trx);
        answers.push(() => resolve(value));
      }
    });
    return answers;
  } catch (error) {
    if (jobs.length === 1) return [() => jobs[0]!.reject(error)];
    const separate = [];
    for (const job of jobs) separate.push(...(await commit(db, [job])));
    return separate;
  }
}

/**
 * SQLite has one writer. So the writes of one turn of the event loop share a commit, and the next
 * turn goes on while the disk takes it. PostgreSQL does both itself.
 */
export function sharedCommits(app: FastifyInstance, { db, settings }: Context): Commits {
  if (settings.DATABASE_URL) {
    return { atomically: (work) => db.transaction().execute(work), durable: async () => undefined };
  }
  const wal = openWal(sqliteFile(settings.DATA_DIR), (error) =>
    app.log.error({ error: error.stack }, 'checkpoint failed'),
  );
  app.addHook('onClose', wal.close);
  let waiting: Job[] = [];

  function commitWaiting(): void {
    const jobs = waiting;
    waiting = [];
    const rejectAll = (error: unknown): void => jobs.forEach(({ reject }) => reject(error));
    db.connection()
      .execute(async (own) => {
        await own.executeQuery(LEAVE_FLUSHING);
        try {
          const answers = await commit(own, jobs);
          // Begun while the connection is held, so before anything can read this commit.
          wal.flush().then(() => answers.forEach((answer) => answer()), rejectAll);
        } finally {
          await own.executeQuery(RESUME_FLUSHING);
        }
        const { rows } = await own.executeQuery<{ changes: number }>(COUNT_CHANGES);
        wal.checkpoint(rows[0]!.changes);
      })
      .catch(rejectAll);
  }

  return {
    atomically: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
      }),
    durable: wal.flushed,
  };
}

import { CompiledQuery } from 'kysely';
import type { Context } from '../context';
import type { Database } from './database';

/** Runs work atomically, and resolves once it is durable. */
export type Atomically = <T>(work: (trx: Database) => Promise<T>) => Promise<T>;

const SAVEPOINT = CompiledQuery.raw('savepoint job');
const ROLLBACK = CompiledQuery.raw('rollback to job');
const RELEASE = CompiledQuery.raw('release job');

interface Job {
  work(trx: Database): Promise<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/**
 * SQLite has one writer, and waits for the disk at each commit. So the writes of one turn of the
 * event loop share a commit, with a savepoint each. PostgreSQL groups its commits itself.
 */
export function sharedCommits({ db, settings }: Pick<Context, 'db' | 'settings'>): Atomically {
  if (settings.DATABASE_URL) return (work) => db.transaction().execute(work);
  let waiting: Job[] = [];

  async function commitWaiting(): Promise<void> {
    const jobs = waiting;
    waiting = [];
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const { work, resolve, reject } of jobs) {
          await trx.executeQuery(SAVEPOINT);
          try {
            const value = await work(trx);
            answers.push(() => resolve(value));
          } catch (error) {
            // A full disk ends the whole transaction, and leaves no savepoint to go back to.
            await trx.executeQuery(ROLLBACK).catch(() => Promise.reject(error));
            answers.push(() => reject(error));
          }
          await trx.executeQuery(RELEASE);
        }
      });
    } catch (error) {
      return jobs.forEach(({ reject }) => reject(error));
    }
    for (const answer of answers) answer();
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}

import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { Migration } from 'kysely';
import type { Context } from '../context';
import { prepared } from '../database/prepared';

export interface RateLimitTables {
  rate_limits: { key: string; hits: number; resets_at: number };
}

export const rateLimitsMigration: Migration = {
  up: (db) =>
    db.schema
      .createTable('rate_limits')
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('hits', 'integer', (column) => column.notNull())
      .addColumn('resets_at', 'bigint', (column) => column.notNull())
      .execute(),
};

const countHit = prepared((db, key: string, at: number, resets_at: number) =>
  db
    .insertInto('rate_limits')
    .values({ key, hits: 1, resets_at })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const over = eb.case().when('rate_limits.resets_at', '<=', at);
        return {
          hits: over
            .then(1)
            .else(eb('rate_limits.hits', '+', 1))
            .end(),
          resets_at: over
            .then(eb.ref('excluded.resets_at'))
            .else(eb.ref('rate_limits.resets_at'))
            .end(),
        };
      }),
    )
    .returning(['hits', 'resets_at']),
);

type Done = (error: Error | null, count?: { current: number; ttl: number }) => void;

/** Keeps the counts of rate limits in the database, so that they hold across instances. */
export function sharedCounts({ db, now }: Context): FastifyRateLimitStoreCtor {
  return class SharedCounts implements FastifyRateLimitStore {
    incr(key: string, done: Done, windowMs = 0): void {
      const at = now();
      countHit(db, key, at, at + windowMs).then(
        ([row]) => done(null, { current: row!.hits, ttl: row!.resets_at - at }),
        done,
      );
    }

    decr(key: string, done: Done): void {
      db.updateTable('rate_limits')
        .set((eb) => ({ hits: eb('hits', '-', 1) }))
        .where('key', '=', key)
        .where('hits', '>', 0)
        .execute()
        .then(() => done(null, { current: 0, ttl: 0 }), done);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

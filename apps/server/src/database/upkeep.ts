import { HOUR } from '@focus/core/calendar/day';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

/** Runs `work` after each pause until the app closes, and again at once while it returns true. */
export function repeatWhileOpen(
  app: FastifyInstance,
  pauseMs: number,
  work: () => Promise<boolean | void>,
): void {
  let running: Promise<unknown> = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  let open = true;
  function schedule(more?: boolean | void): void {
    if (open) timer = setTimeout(run, more ? 0 : pauseMs).unref();
  }
  function run(): void {
    running = work()
      .catch((error: Error) => app.log.error({ error: error.stack }, 'upkeep failed'))
      .then(schedule);
  }
  app.addHook('onReady', async () => schedule());
  app.addHook('preClose', async () => {
    open = false;
    clearTimeout(timer);
    await running;
  });
}

/** Deletes expired tokens and rate counts. Neither is honoured in the meantime. */
export function sweepExpired(app: FastifyInstance, { db, now }: Context): void {
  repeatWhileOpen(app, HOUR, async () => {
    await db.deleteFrom('tokens').where('expires_at', '<=', now()).execute();
    await db.deleteFrom('rate_limits').where('resets_at', '<=', now()).execute();
  });
}

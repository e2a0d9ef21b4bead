import { HOUR } from '@focus/core/calendar/day';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

/** Deletes expired tokens and rate counts every hour. Neither is honoured in the meantime. */
export function sweepExpired(app: FastifyInstance, { db, now }: Context): void {
  async function sweep(): Promise<void> {
    await db.deleteFrom('tokens').where('expires_at', '<=', now()).execute();
    await db.deleteFrom('rate_limits').where('resets_at', '<=', now()).execute();
  }
  const timer = setInterval(() => {
    sweep().catch((error: Error) => app.log.error({ error: error.stack }, 'sweep failed'));
  }, HOUR).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

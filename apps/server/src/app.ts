import { API_PREFIX } from '@focus/core/api/client';
import Fastify, { type FastifyInstance } from 'fastify';
import { statusRoutes } from './status/routes';
import { serveWeb } from './web/serve-web';

export interface AppOptions {
  now(): number;
  /** The built web app. */
  webRoot: string;
}

export async function buildApp({ now, webRoot }: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(
    async (api) => {
      // The `Date` header is the app's network time, and a cached reply would keep an old one.
      api.addHook('onRequest', async (_request, reply) => {
        reply.headers({ date: new Date(now()).toUTCString(), 'cache-control': 'no-store' });
      });
      statusRoutes(api, now);
    },
    { prefix: API_PREFIX },
  );
  await serveWeb(app, webRoot);
  return app;
}

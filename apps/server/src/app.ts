import rateLimits from '@fastify/rate-limit';
import { API_PREFIX } from '@focus/core/api/client';
import { MINUTE } from '@focus/core/calendar/day';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { aiRoutes } from './ai/routes';
import type { Context } from './context';
import { sharedCommits } from './database/shared-commits';
import { sweepExpired } from './database/upkeep';
import type { Routes } from './http/api';
import { answerError, Refused } from './http/errors';
import { MAX_NESTING, nestsDeeperThan } from './http/nesting';
import { describeRoutes } from './http/openapi';
import { byAddress, rateLimit } from './http/rate-limits';
import { sendSecurityHeaders } from './http/security-headers';
import { sharedCounts } from './http/shared-counts';
import { leaderboardRoutes } from './leaderboard/routes';
import { membershipRoutes } from './membership/routes';
import { statusRoutes } from './status/routes';
import { syncRoutes } from './sync/routes';
import { serveWeb } from './web/serve-web';

export interface AppOptions {
  /** The built web app. */
  webRoot: string;
  /** Where log lines go, if not to standard output. */
  log?: { write(line: string): void };
}

const SUBJECTS = [
  statusRoutes,
  accountRoutes,
  syncRoutes,
  leaderboardRoutes,
  membershipRoutes,
  aiRoutes,
];

/** How long requests in flight may take to finish once the server is closing. */
const CLOSING_GRACE_MS = 3000;

async function addApi(api: Routes, context: Context): Promise<void> {
  // The `Date` header is the app's network time, and a cached reply would keep an old one.
  api.addHook('onRequest', async (_request, reply) => {
    reply.headers({ date: new Date(context.now()).toUTCString(), 'cache-control': 'no-store' });
  });
  const max = context.settings.REQUESTS_PER_MINUTE;
  api.addHook('onRequest', rateLimit(api, { name: 'all', max, windowMs: MINUTE, by: byAddress }));
  api.addHook('preValidation', async ({ body }) => {
    if (nestsDeeperThan(body, MAX_NESTING)) throw new Refused(400, 'too-deep');
  });
  const commits = sharedCommits(api, context);
  for (const routes of SUBJECTS) {
    await api.register(async (own: Routes) => routes(own, context, commits));
  }
}

/** Closing the app also closes the context's database. */
export async function buildApp(context: Context, options: AppOptions): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: options.log },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: 64 * 1024,
    requestTimeout: MINUTE,
    frameworkErrors: answerError,
    // Given here, they also keep Fastify from loading its own compilers.
    schemaController: {
      compilersFactory: {
        buildValidator: () => validatorCompiler as never,
        buildSerializer: () => serializerCompiler as never,
      },
    },
  });
  app.setErrorHandler(answerError);
  app.removeContentTypeParser('text/plain');
  app.decorateRequest('account');
  app.addHook('onClose', () => context.db.destroy());
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
  });
  sweepExpired(app, context);

  sendSecurityHeaders(app, settings);
  const store = settings.DATABASE_URL ? sharedCounts(context) : undefined;
  await app.register(rateLimits, { global: false, store });
  await describeRoutes(app);
  await app.register((api: Routes) => addApi(api, context), { prefix: API_PREFIX });
  await serveWeb(app, options.webRoot);
  return app;
}

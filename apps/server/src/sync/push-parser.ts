import { isUtf8 } from 'node:buffer';
import { Worker } from 'node:worker_threads';
import type { FastifyInstance } from 'fastify';
import { Refused } from '../http/errors';
import { free } from '../http/free';
import { createThread } from '../thread';
import { type CheckedPush, checkPush } from './checking';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set under `parsePushes`. Null if the body is to be refused. */
    push: CheckedPush | null;
  }
}

/** The build puts it beside the server. Run from its source, the server does without it. */
const THREAD_FILE = new URL('./sync/checking-thread.js', import.meta.url);
const IS_BUILT = !import.meta.url.endsWith('.ts');
/** A shorter push is checked sooner than it could be handed over. */
const THREAD_FROM_BYTES = 16 * 1024;
/** A small heap is collected early. This one holds the densest JSON that fits in a push. */
const THREAD_HEAP = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 128 };
const NOT_UTF8 = { field: 'body', message: 'The body is not UTF-8' };

/** Checks long pushes on a thread, while earlier ones are stored. */
function checkerOf(api: FastifyInstance): (bytes: Buffer) => Promise<CheckedPush | null> {
  const thread = createThread<Buffer, CheckedPush | null>(
    () => new Worker(THREAD_FILE, { resourceLimits: THREAD_HEAP }),
  );
  api.addHook('onClose', thread.close);
  return async (bytes) =>
    IS_BUILT && bytes.length >= THREAD_FROM_BYTES ? thread.ask(bytes) : checkPush(bytes);
}

/** Sets `request.push` under `api`. A body that is no push goes the usual way, to be refused. */
export function parsePushes(api: FastifyInstance): void {
  api.decorateRequest('push', null);
  const check = checkerOf(api);
  const parseAsUsual = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (!isUtf8(bytes)) return done(new Refused(400, 'invalid-request', NOT_UTF8));
      check(bytes).then((push) => {
        request.push = push;
        // The route's schema has only the rest of it left to see.
        if (push) done(null, { epoch: push.epoch, logId: push.logId, records: [] });
        else void parseAsUsual(request, bytes.toString(), done);
        free(bytes);
      }, done);
    },
  );
}

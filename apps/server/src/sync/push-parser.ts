import { isUtf8 } from 'node:buffer';
import { Worker } from 'node:worker_threads';
import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { Refused } from '../http/errors';
import { free } from '../http/free';
import { createThread } from '../thread';
import { type CheckedPush, checkPush } from './checking';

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

/** Makes each body under `api` a `CheckedPush`. Any other goes the usual way, to be refused. */
export function parsePushes(api: FastifyInstance): void {
  const check = checkerOf(api);
  const parseAsUsual = api.getDefaultJsonParser('error', 'error');
  api.setValidatorCompiler<ZodType>((route) => {
    const validateAsUsual = validatorCompiler(route);
    return (body: Partial<CheckedPush> | null) => {
      if (body?.bodies instanceof Uint8Array) return true;
      const outcome = validateAsUsual(body);
      // What was parsed can pass if the deep part was under a name that is given twice.
      return 'error' in (outcome as object) ? outcome : { error: new Refused(400, 'too-deep') };
    };
  });
  api.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (!isUtf8(bytes)) return done(new Refused(400, 'invalid-request', NOT_UTF8));
      check(bytes).then((push) => {
        if (push) done(null, push);
        else void parseAsUsual(request, bytes.toString(), done);
        free(bytes);
      }, done);
    },
  );
}

import { Worker } from 'node:worker_threads';
import type { FastifyInstance } from 'fastify';
import { createThread } from '../thread';
import { type CheckedPush, checkPush } from './checking';

/** The build puts it beside the server. Run from its source, the server does without it. */
const THREAD_FILE = new URL('./sync/checking-thread.js', import.meta.url);
const IS_BUILT = !import.meta.url.endsWith('.ts');
/** A shorter push is checked sooner than it could be handed over. */
const THREAD_FROM_LENGTH = 16 * 1024;
/** A small heap is collected early. This one holds the densest JSON that fits in a push. */
const THREAD_HEAP = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 128 };

/** Checks long pushes on a thread, while earlier ones are stored. */
function checkerOf(api: FastifyInstance): (text: string) => Promise<CheckedPush | null> {
  const thread = createThread<string, CheckedPush | null>(
    () => new Worker(THREAD_FILE, { resourceLimits: THREAD_HEAP }),
  );
  api.addHook('onClose', thread.close);
  return async (text) =>
    IS_BUILT && text.length >= THREAD_FROM_LENGTH ? thread.ask(text) : checkPush(text);
}

/** Makes each body under `api` a `CheckedPush`. Any other goes the usual way, to be refused. */
export function parsePushes(api: FastifyInstance): void {
  const check = checkerOf(api);
  const parseAsUsual = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      check(text).then(
        (push) => (push ? done(null, push) : parseAsUsual(request, text, done)),
        done,
      );
    },
  );
}

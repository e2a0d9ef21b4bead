import { Worker } from 'node:worker_threads';
import type { FastifyInstance } from 'fastify';
import { type CheckedPush, checkPush } from './checking';

/** The build puts it beside the server. Run from its source, the server does without it. */
const THREAD_FILE = import.meta.url.endsWith('.ts')
  ? null
  : new URL('./sync/checking-thread.js', import.meta.url);
/** A shorter push is checked sooner than it could be handed over. */
const THREAD_FROM_LENGTH = 16 * 1024;
/** A small heap is collected early. This one holds the densest JSON that fits in a push. */
const THREAD_HEAP = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 128 };

type Check = (text: string) => Promise<CheckedPush | null>;

/** Checks long pushes on a thread, which the first of them starts, while earlier ones are stored. */
function checkerOf(api: FastifyInstance): Check {
  const waiting: { resolve(push: CheckedPush | null): void; reject(error: Error): void }[] = [];
  let thread: Worker | undefined;
  const start = (file: URL): Worker =>
    new Worker(file, { resourceLimits: THREAD_HEAP })
      .on('message', (push: CheckedPush | null) => waiting.shift()!.resolve(push))
      .on('error', (error) => {
        thread = undefined;
        for (const { reject } of waiting.splice(0)) reject(error);
      });
  api.addHook('onClose', async () => void (await thread?.terminate()));

  return async (text) => {
    if (!THREAD_FILE || text.length < THREAD_FROM_LENGTH) return checkPush(text);
    (thread ??= start(THREAD_FILE)).postMessage(text);
    return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
  };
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

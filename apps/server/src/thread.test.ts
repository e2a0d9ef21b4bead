import { Worker } from 'node:worker_threads';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createThread } from './thread';

const ECHO = `
  const { parentPort, threadId } = require('node:worker_threads');
  parentPort.on('message', (word) => parentPort.postMessage([word.toUpperCase(), threadId]));
`;

function startEcho() {
  const thread = createThread(() => new Worker(ECHO, { eval: true }));
  onTestFinished(thread.close);
  return thread;
}

test('a thread that fails refuses what waits, and the next question starts another', async () => {
  const thread = startEcho();
  const outcomes = await Promise.allSettled([null, 'a'].map(thread.ask));
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect((await thread.ask('b'))[0]).toBe('B');
});

test('a thread that ends without a word refuses what waits', async () => {
  const thread = createThread(() => new Worker('', { eval: true }));
  await expect(thread.ask('a')).rejects.toThrow('ended');
});

test('a thread is kept while it has work, and ended once it is idle', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const thread = startEcho();
  const first = thread.ask('a');
  vi.advanceTimersByTime(60_000);
  const [, id] = await first;
  expect(await thread.ask('b')).toEqual(['B', id]);
  vi.advanceTimersByTime(60_000);
  expect((await thread.ask('c'))[1]).not.toBe(id);
});

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../api/client';
import { createScheduler } from './scheduler';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function schedule(round = async () => undefined) {
  const seconds = [];
  const scheduler = createScheduler(
    () => (seconds.push(Date.now() / 1000), round()),
    () => 1,
  );
  return { seconds, ...scheduler };
}
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

test('a burst of changes shares one round, and an idle app asks every two minutes', async () => {
  const { seconds, soon, stop } = schedule();
  for (let tap = 0; tap < 3; tap++) await (soon(), pass(0.2));
  await pass(200);
  stop();
  await pass(600);
  expect(seconds).toEqual([0.8, 120.8]);
});

test('failures back off to five minutes, changes do not hurry them, and reconnecting does', async () => {
  const { seconds, now, soon } = schedule(() => Promise.reject(new ApiError(0, 'unreachable')));
  now();
  for (let second = 0; second < 1200; second++) await (await pass(1), soon());
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
  now();
  await pass(2);
  expect(seconds.slice(-2)).toEqual([1200, 1202]);
});

test('it waits as long as the server asks', async () => {
  const { seconds, now } = schedule(() =>
    Promise.reject(new ApiError(429, 'too-many-requests', { retryAfter: 45 })),
  );
  now();
  await pass(50);
  expect(seconds).toEqual([0, 45]);
});

test('rounds never overlap, and a change during one gets another', async () => {
  const { seconds, now, soon } = schedule(
    () => new Promise((resolve) => setTimeout(resolve, 5000)),
  );
  now();
  await pass(1);
  soon();
  await pass(20);
  expect(seconds).toEqual([0, 5.8]);
});

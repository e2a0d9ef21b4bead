import { createTask } from '@focus/core/tasks/commands';
import type { Task } from '@focus/core/tasks/schema';
import { expect } from 'vitest';
import type { signedInDevice } from './synced-device';

type Device = Awaited<ReturnType<typeof signedInDevice>>;

export async function addHabit(device: Device, title = 'Read'): Promise<string> {
  const outcome = await device.store.run(createTask({ title, type: 'habit' }));
  if (outcome.refused) throw new Error(`The habit was refused: ${outcome.refused}`);
  return outcome.taskId;
}

export const titles = async (device: Device): Promise<string[]> =>
  ((await device.live('task')) as Task[]).map((task) => task.title).sort();

/** Syncs both until each has heard the other, and expects the same records on both. */
export async function settle(a: Device, b: Device): Promise<void> {
  for (const device of [a, b, a, b]) await device.sync();
  expect(await a.records()).toEqual(await b.records());
  expect(a.waiting()).toBe(0);
}

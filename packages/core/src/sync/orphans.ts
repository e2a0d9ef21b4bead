import { type Draft, isLive, type RecordOf, type Stored, tombstone } from '../records/record';
import type { AnyRecord } from '../records/schema';
import type { History } from '../store/history';
import { monthlyPage, pageOf } from '../store/pages';
import { monthsOf } from '../tasks/by-month';

type Fact = RecordOf<'completion' | 'session'> & { taskId: string };

export const isFact = (record: AnyRecord): record is Fact =>
  (record.kind === 'completion' || record.kind === 'session') &&
  record.taskId !== null &&
  isLive(record);

/** The facts' tasks by id, deleted ones included. */
export async function tasksOf(
  facts: readonly Fact[],
  history: History,
): Promise<Map<string, Stored>> {
  const ids = [...new Set(facts.map((fact) => fact.taskId))];
  const tasks = await history.find(ids.map((id) => ({ kind: 'task', id }) as Draft));
  return new Map(tasks.filter((task) => task !== undefined).map((task) => [task.id, task]));
}

/** The pages on which these arrivals could leave a fact without its task. Ask before writing them. */
export async function pagesToSweep(
  arrivals: readonly AnyRecord[],
  history: History,
): Promise<string[]> {
  const deleted = arrivals.filter((record) => record.kind === 'task' && !isLive(record));
  const entries = await history.tasks(deleted.map((task) => task.id));
  return [
    ...arrivals.filter(isFact).map(pageOf),
    ...entries.flatMap((entry) => [
      ...monthsOf(entry?.marks ?? {}).map((month) => monthlyPage('completion', month)),
      ...monthsOf(entry?.focus ?? {}).map((month) => monthlyPage('session', month)),
    ]),
  ];
}

/**
 * Deletes a page's completions of deleted tasks, and unlinks its sessions from them.
 * Run it only after a whole pull: a task is sent before its facts, so it is then up to date.
 */
export async function sweep(page: string, history: History): Promise<Stored[]> {
  const facts = (await history.page(page)).filter(isFact);
  const tasks = await tasksOf(facts, history);
  return facts
    .filter((fact) => tasks.get(fact.taskId)?.deleted)
    .map((fact) => ({
      ...(fact.kind === 'session' ? { ...fact, taskId: null } : tombstone(fact)),
      // The next possible stamp. Every device makes the same one, and an undo of the delete beats it.
      deviceId: `${fact.deviceId}.`,
      dirty: true,
    }));
}

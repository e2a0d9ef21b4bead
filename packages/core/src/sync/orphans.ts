import { type Draft, isLive, type RecordOf, type Stored, tombstone } from '../records/record';
import type { AnyRecord } from '../records/schema';
import type { History } from '../store/history';
import { monthlyPage, pageOf } from '../store/pages';
import { monthsOf } from '../tasks/by-month';

type Fact = RecordOf<'completion' | 'session'> & { taskId: string };

const isFact = (record: AnyRecord): record is Fact =>
  (record.kind === 'completion' || record.kind === 'session') &&
  record.taskId !== null &&
  isLive(record);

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
  const taskIds = [...new Set(facts.map((fact) => fact.taskId))];
  const tasks = await history.find(taskIds.map((id) => ({ kind: 'task', id }) as Draft));
  const deleted = new Set(tasks.flatMap((task) => (task?.deleted ? task.id : [])));
  return facts
    .filter((fact) => deleted.has(fact.taskId))
    .map((fact) => ({
      ...(fact.kind === 'session' ? { ...fact, taskId: null } : tombstone(fact)),
      // The next possible stamp. Every device makes the same one, and an undo of the delete beats it.
      deviceId: `${fact.deviceId}.`,
      dirty: true,
    }));
}

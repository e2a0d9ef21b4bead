import { isMember } from '../membership/member-state';
import type { State } from '../store/state';
import { finishedOn, type TaskEntry } from './progress';

export const FREE_ACTIVE_TASKS = 3;

export const countsTowardLimit = (entry: TaskEntry): boolean =>
  entry.task.type !== 'normal' && !entry.task.archived && finishedOn(entry) === null;

/** How many more goals and habits may become active. */
export const activeTasksLeft = (state: State, now: number): number =>
  isMember(state, now)
    ? Infinity
    : Math.max(0, FREE_ACTIVE_TASKS - [...state.tasks.values()].filter(countsTowardLimit).length);

const NONE: ReadonlySet<string> = new Set();

/** The goals and habits past the free limit: all but a challenge's habit and the oldest. */
export function readOnlyTasks(
  { tasks, challenges }: Pick<State, 'tasks' | 'challenges'>,
  member: boolean,
): ReadonlySet<string> {
  if (member) return NONE;
  const challenged = (id: string): number =>
    Number(challenges.some(({ state, taskId }) => state === 'active' && taskId === id));
  const ranked = [...tasks.values()]
    .filter(countsTowardLimit)
    .map(({ task }) => task)
    .sort(
      (a, b) =>
        challenged(b.id) - challenged(a.id) || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
    );
  return new Set(ranked.slice(FREE_ACTIVE_TASKS).map(({ id }) => id));
}

export const isReadOnly = (state: State, now: number, { task }: TaskEntry): boolean =>
  task.type !== 'normal' && readOnlyTasks(state, isMember(state, now)).has(task.id);

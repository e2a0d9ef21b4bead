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

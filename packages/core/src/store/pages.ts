import { DAY, type Month, monthOf, utcMonth } from '../calendar/day';
import type { Draft, Stored } from '../records/record';
import type { Progress } from '../tasks/progress';
import type { Task } from '../tasks/schema';

export const MONTHLY_KINDS = ['session', 'interaction', 'completion'] as const;
export type MonthlyKind = (typeof MONTHLY_KINDS)[number];

/** Kinds with few records. Each has one page, which stays in memory. */
const SMALL_KINDS = ['settings', 'pet', 'purchase', 'unlock', 'challenge', 'trial'];

/** Sync can bring a task's facts before the task, so `task` may be missing. */
export interface TaskRow extends Progress {
  task?: Stored<Task>;
}
export type TaskPage = Readonly<Record<string, TaskRow>>;

export const monthlyPage = (kind: MonthlyKind, month: Month): string => `${kind}/${month}`;

/** A record's page depends only on fields that never change. Tasks move: see `task-pages.ts`. */
export function pageOf(record: Draft): string {
  switch (record.kind) {
    case 'session':
      return monthlyPage('session', utcMonth(record.startedAt));
    case 'interaction':
      return monthlyPage('interaction', utcMonth(record.at));
    case 'completion':
      return monthlyPage('completion', monthOf(record.day));
    default:
      return SMALL_KINDS.includes(record.kind) ? record.kind : 'unknown';
  }
}

// Open tasks are spread over several pages, so that a tick rewrites only a part of a long list.
export const OPEN_PAGES = Array.from({ length: 16 }, (_, i) => `open/${i}`);
export const openPageOf = (taskId: string): string =>
  OPEN_PAGES[taskId.charCodeAt(taskId.length - 1) % OPEN_PAGES.length]!;

/** A version 7 UUID begins with its time, so a shelf holds the tasks made in about 50 days. */
export const shelfOf = (taskId: string): string => `shelf/${taskId.slice(0, 4)}`;

export const isTaskPage = (name: string): boolean => /^(open|shelf)\//.test(name);

export const isRecordPage = (name: string): boolean =>
  isTaskPage(name) || [...MONTHLY_KINDS, ...SMALL_KINDS, 'unknown'].includes(name.split('/')[0]!);

export function recordsIn(name: string, page: unknown): Stored[] {
  if (!isTaskPage(name)) return (page ?? []) as Stored[];
  return Object.values((page ?? {}) as TaskPage).flatMap((row) => row.task ?? []);
}

/** The months of the last nine days, oldest first. They cover the current week in any time zone. */
export const recentMonths = (now: number): Month[] => [
  ...new Set([utcMonth(Math.max(0, now - 9 * DAY)), utcMonth(now + DAY)]),
];

/** What start-up reads. */
export const residentNames = (months: readonly Month[]): string[] => [
  ...['catalog', 'summaries', 'profile', 'device'],
  ...SMALL_KINDS,
  ...OPEN_PAGES,
  ...months.flatMap((month) => [monthlyPage('session', month), monthlyPage('interaction', month)]),
];

import type { Day } from '../calendar/day';
import { bitOf, type DayMask, latestIn } from '../calendar/day-mask';
import {
  daysBefore,
  daysThrough,
  earliestBit,
  gridAt,
  gridOf,
  type MonthGrid,
  monthIndex,
  wholeMonth,
} from '../calendar/month-grid';
import type { Repeat, Schedule, Task } from './schema';

export const SCHEDULES_MAX = 1000;

type Scheduled = Pick<Task, 'schedules' | 'startDate'>;

export const currentRepeat = (task: Scheduled): Repeat => task.schedules.at(-1)!.repeat;

export const repeats = (task: Scheduled): boolean => currentRepeat(task).rule !== 'none';

export const scheduleOn = (task: Scheduled, day: Day): Schedule =>
  task.schedules.findLast(({ from }) => from <= day) ?? task.schedules[0]!;

/** The task's type and the ticks that an occurrence needs, as they stood under one of its schedules. */
export const termsOf = (
  { type, targetCount }: Pick<Task, 'type' | 'targetCount'>,
  schedule?: Schedule,
): NonNullable<Schedule['was']> => schedule?.was ?? { type, target: targetCount ?? 1 };

/** Where the task's history begins. One that has stopped repeating uses its start date as a due date. */
export const firstDayOf = (task: Scheduled): Day =>
  task.schedules.length > 1 && !repeats(task) ? task.schedules[0]!.from : task.startDate;

const EVERY_SEVENTH = 0x10204081;

function ruleMask(repeat: Repeat, grid: MonthGrid): DayMask {
  switch (repeat.rule) {
    case 'none':
      return 0;
    case 'daily':
    case 'timesPerWeek':
      return wholeMonth(grid);
    case 'weekly':
      return repeat.weekdays.reduce(
        (mask, weekday) => mask | (EVERY_SEVENTH << ((weekday + 6 - grid.lead) % 7)),
        0,
      );
    case 'monthly':
      return repeat.monthDays.reduce(
        (mask, date) => mask | (1 << (Math.min(date, grid.length) - 1)),
        0,
      );
  }
}

export interface Stretch {
  schedule: Schedule;
  /** The first day on which it holds. */
  since: Day;
  /** The days of the month on which it falls. */
  days: DayMask;
}

/** Each repeating schedule that falls in this month. "N times a week" may be done on any day. */
export function stretchesIn(task: Scheduled, grid: MonthGrid): Stretch[] {
  const first = firstDayOf(task);
  const stretches: Stretch[] = [];
  let left = wholeMonth(grid) & ~daysBefore(grid, first);
  for (let i = task.schedules.length - 1; i >= 0 && left !== 0; i--) {
    const schedule = task.schedules[i]!;
    const since = i === 0 || schedule.from < first ? first : schedule.from;
    const held = left & ~daysBefore(grid, since);
    left &= ~held;
    const days = held === 0 || schedule.paused ? 0 : held & ruleMask(schedule.repeat, grid);
    if (days !== 0) stretches.push({ schedule, since, days });
  }
  return stretches;
}

/** The days of a month on which the task repeats. */
export const repeatMask = (task: Scheduled, grid: MonthGrid): DayMask =>
  stretchesIn(task, grid).reduce((mask, { days }) => mask | days, 0);

export const isScheduled = (task: Scheduled, day: Day): boolean =>
  (!repeats(task) && day === task.startDate) || (repeatMask(task, gridOf(day)) & bitOf(day)) !== 0;

/** The first day after `day` on which the task repeats. */
export function nextRepeat(task: Scheduled, day: Day): Day | null {
  // Every rule falls at least once a month, so the month after the last change settles it.
  const last = [day, task.startDate, task.schedules.at(-1)!.from].sort()[2]!;
  const first = Math.max(monthIndex(day), monthIndex(firstDayOf(task)));
  for (let index = first; index <= monthIndex(last) + 1; index++) {
    const grid = gridAt(index);
    const ahead = repeatMask(task, grid) & ~daysThrough(grid, day);
    if (ahead !== 0) return latestIn(grid.month, earliestBit(ahead));
  }
  return null;
}

/** The last day, in `day`'s month or the one before, on which the task repeated. */
export function latestRepeat(task: Scheduled, day: Day): Day | null {
  for (const grid of [gridOf(day), gridAt(monthIndex(day) - 1)]) {
    const behind = repeatMask(task, grid) & daysThrough(grid, day);
    if (behind !== 0) return latestIn(grid.month, behind);
  }
  return null;
}

import { type Day, dayOfMonth, daysInMonth, monthOf, weekdayOf } from '../calendar/day';
import type { Repeat, Task } from './schema';

type Scheduled = Pick<Task, 'schedules' | 'startDate'>;

export const currentRepeat = (task: Scheduled): Repeat => task.schedules.at(-1)!.repeat;

export const repeatOn = (task: Scheduled, day: Day): Repeat =>
  (task.schedules.findLast(({ from }) => from <= day) ?? task.schedules[0]!).repeat;

/** Whether the task falls on this day. "N times a week" may be done on any day. */
export function isScheduled(task: Scheduled, day: Day): boolean {
  if (day < task.startDate) return false;
  const repeat = repeatOn(task, day);
  switch (repeat.rule) {
    case 'none':
      return day === task.startDate;
    case 'daily':
    case 'timesPerWeek':
      return true;
    case 'weekly':
      return repeat.weekdays.includes(weekdayOf(day));
    case 'monthly': {
      const last = daysInMonth(monthOf(day));
      return repeat.monthDays.some((date) => Math.min(date, last) === dayOfMonth(day));
    }
  }
}

import { addDays, type Day, daysIn, mondayOf } from '../calendar/day';
import type { DayMask } from '../calendar/day-mask';
import { daysBefore, gridAt, type MonthGrid } from '../calendar/month-grid';
import { inMonth } from './by-month';
import { isDone, isRest, type TaskEntry } from './progress';
import { firstDayOf, scheduleOn, type Stretch } from './schedule';

/** A week cut short by its start, or by rest days, asks for its share, rounded up. */
const quotaOf = (times: number, freeDays: number): number => Math.ceil((times * freeDays) / 7);

/**
 * The days of a month on which "N times a week" counts as due: the first N that were ticked, and
 * any unticked one after which too few days were left. Each week is judged as if the schedule ran
 * on to Sunday, so a later change of schedule alters nothing before it.
 */
export function quotaMask(
  entry: TaskEntry,
  { since, days }: Stretch,
  times: number,
  grid: MonthGrid,
): DayMask {
  const months = [gridAt(grid.index - 1), grid, gridAt(grid.index + 1)];
  const done = months.map(({ month }) => inMonth(entry.marks, month)?.[0] ?? 0);
  const free = months.map(
    (each) => ~daysBefore(each, since) & ~(inMonth(entry.marks, each.month)?.[1] ?? 0),
  );
  const has = (masks: DayMask[], offset: number): number => {
    if (offset < 0) return (masks[0]! >> (months[0]!.length + offset)) & 1;
    if (offset >= grid.length) return (masks[2]! >> (offset - grid.length)) & 1;
    return (masks[1]! >> offset) & 1;
  };

  let due = 0;
  for (let monday = -grid.lead; monday < grid.length; monday += 7) {
    let daysLeft = 0;
    for (let offset = monday; offset < monday + 7; offset++) daysLeft += has(free, offset);
    let needed = quotaOf(times, daysLeft);
    for (let offset = monday; needed > 0; offset++) {
      if (!has(free, offset)) continue;
      daysLeft--;
      if (!has(done, offset) && needed <= daysLeft) continue;
      needed--;
      if (offset >= 0 && offset < grid.length) due |= 1 << offset;
    }
  }
  return due & days;
}

interface WeekProgress {
  done: number;
  quota: number;
}

/** How far the week of `day` has come by that day, for a habit that is done N times a week. */
export function weekProgress(entry: TaskEntry, day: Day): WeekProgress | null {
  const schedule = scheduleOn(entry.task, day);
  if (schedule.repeat.rule !== 'timesPerWeek') return null;
  const first = firstDayOf(entry.task);
  const since = schedule === entry.task.schedules[0] ? first : schedule.from;
  const monday = mondayOf(day);
  const free = daysIn({ from: monday, to: addDays(monday, 6) }).filter(
    (each) => each >= since && each >= first && !isRest(entry, each),
  );
  return {
    done: free.filter((each) => each <= day && isDone(entry, each)).length,
    quota: quotaOf(schedule.repeat.times, free.length),
  };
}

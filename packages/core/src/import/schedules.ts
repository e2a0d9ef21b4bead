import { type Day, dayOfMonth, weekdayOf } from '../calendar/day';
import type { Repeat } from '../tasks/schema';

export interface Schedule {
  repeat: Repeat;
  /** False where it is only the nearest that can be expressed here. */
  exact: boolean;
}

const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const DAYS_IN: Readonly<Record<string, number>> = { DAILY: 1, WEEKLY: 7, MONTHLY: 30, YEARLY: 365 };

const distinct = (numbers: number[]): number[] => [...new Set(numbers)].sort((a, b) => a - b);

/** `count` places spread evenly around a cycle of `length`, the first at `anchor`. */
const spread = (count: number, length: number, anchor: number): number[] =>
  distinct(
    Array.from({ length: count }, (_, i) => {
      const place = anchor + Math.floor((i * length) / count);
      return i === 0 ? anchor : ((place - 1) % length) + 1;
    }),
  );

const weekly = (weekdays: number[]): Repeat =>
  weekdays.length === 7 ? { rule: 'daily' } : { rule: 'weekly', weekdays };

/** A tie goes to the easier schedule. */
const nearestWhole = (value: number): number => Math.max(1, Math.ceil(value - 0.5));

function nearestTo(perDay: number, anchor: Day, onAnyDays: boolean): Repeat {
  if (perDay * 30 <= 3.5) {
    const monthDays = spread(nearestWhole(perDay * 30), 30, dayOfMonth(anchor));
    return { rule: 'monthly', monthDays };
  }
  const times = nearestWhole(perDay * 7);
  if (times >= 7) return { rule: 'daily' };
  return onAnyDays ? { rule: 'timesPerWeek', times } : weekly(spread(times, 7, weekdayOf(anchor)));
}

/** A habit that is done `times` in any `days`. */
export const fromFrequency = (times: number, days: number, anchor: Day): Schedule => ({
  repeat: nearestTo(times / days, anchor, true),
  exact: times === days || (days === 7 && times < 7),
});

/** An iCalendar rule such as `FREQ=WEEKLY;BYDAY=MO,TH`, for a task that is next due on `due`. */
export function fromRule(rule: string, due: Day): Schedule {
  const parts = new Map(
    [...rule.toUpperCase().matchAll(/(\w+)=([^;\s]+)/g)].map(([, name, value]) => [name!, value!]),
  );
  const listOf = (name: string): string[] => parts.get(name)?.split(',') ?? [];
  const frequency = parts.get('FREQ') ?? '';
  const period = (DAYS_IN[frequency] ?? Infinity) * (Number(parts.get('INTERVAL')) || 1);
  const named = distinct(listOf('BYDAY').map((day) => WEEKDAYS.indexOf(day) + 1));
  const weekdays =
    parts.get('TT_SKIP')?.includes('WEEKEND') && period === 1 ? [1, 2, 3, 4, 5] : named;
  const dates = distinct(listOf('BYMONTHDAY').map((date) => (date === '-1' ? 31 : Number(date))));
  const endless = !['COUNT', 'UNTIL', 'BYSETPOS', 'BYMONTH'].some((name) => parts.has(name));
  const plain = endless && !parts.get('TT_SKIP')?.includes('HOLIDAY');

  if ((period === 1 || period === 7) && dates.length === 0 && !weekdays.includes(0)) {
    const usual = period === 1 ? [1, 2, 3, 4, 5, 6, 7] : [weekdayOf(due)];
    return { repeat: weekly(weekdays.length > 0 ? weekdays : usual), exact: plain };
  }
  const onDates = dates.every((date) => Number.isInteger(date) && date >= 1 && date <= 31);
  if (frequency === 'MONTHLY' && period === 30 && weekdays.length === 0 && onDates) {
    const monthDays = dates.length > 0 ? dates : [dayOfMonth(due)];
    return { repeat: { rule: 'monthly', monthDays }, exact: plain };
  }
  // Something rarer than every other month is nearer to once than to monthly.
  const perDay = Math.max(1, weekdays.length, dates.length) / period;
  const repeat: Repeat = perDay * 60 >= 1 ? nearestTo(perDay, due, false) : { rule: 'none' };
  return { repeat, exact: false };
}

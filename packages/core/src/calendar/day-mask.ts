import { type Day, dayIn, dayOfMonth, type Month } from './day';

/** Some days of one month: bit 0 is the 1st. */
export type DayMask = number;

export const bitOf = (day: Day): DayMask => 1 << (dayOfMonth(day) - 1);

/** The days from the 1st up to and including `date`. */
export const maskUpTo = (date: number): DayMask => 2 ** date - 1;

export const latestIn = (month: Month, mask: DayMask): Day => dayIn(month, 32 - Math.clz32(mask));

export function countDays(mask: DayMask): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

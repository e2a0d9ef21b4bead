import { addDays, type Day, dayOfMonth, type Month, monthOf } from '../calendar/day';
import { bitOf, type DayMask, latestIn, maskUpTo } from '../calendar/day-mask';
import { gridAt, gridOf, monthIndex } from '../calendar/month-grid';
import { focusDaysIn, type Summaries } from '../wallet/month-summary';

/** Looks up a month's focus days, without those after `today`. */
function focusDaysUpTo(summaries: Summaries, today: Day): (month: Month) => DayMask {
  const all = Object.values(summaries);
  const current = monthOf(today);
  return (month) => {
    if (month > current) return 0;
    const mask = all.reduce((days, { focusDays }) => days | (focusDays[month] ?? 0), 0);
    return month === current ? mask & maskUpTo(dayOfMonth(today)) : mask;
  };
}

const focusMonths = (summaries: Summaries): Month[] =>
  Object.keys(focusDaysIn(Object.values(summaries))).sort() as Month[];

/** Focus days in a row that end today or yesterday; 0 once it has lapsed. */
export function focusStreak(summaries: Summaries, today: Day): number {
  const daysOf = focusDaysUpTo(summaries, today);
  const last = daysOf(monthOf(today)) & bitOf(today) ? today : addDays(today, -1);
  let streak = 0;
  for (let index = monthIndex(last), date = dayOfMonth(last); ; date = gridAt(--index).length) {
    const missed = ~daysOf(gridAt(index).month) & maskUpTo(date);
    streak += date - (32 - Math.clz32(missed));
    if (missed !== 0) return streak;
  }
}

export function lastFocusDay(summaries: Summaries, today: Day): Day | null {
  const daysOf = focusDaysUpTo(summaries, today);
  const current = monthOf(today);
  const month = daysOf(current) ? current : focusMonths(summaries).findLast(daysOf);
  return month ? latestIn(month, daysOf(month)) : null;
}

export function longestFocusStreak(summaries: Summaries, today: Day): number {
  const daysOf = focusDaysUpTo(summaries, today);
  let [longest, run, next] = [0, 0, 0];
  for (const month of focusMonths(summaries)) {
    const { index, length } = gridOf(month);
    if (index !== next) run = 0;
    for (let bit = 0, days = daysOf(month); bit < length; bit++) {
      run = days & (1 << bit) ? run + 1 : 0;
      if (run > longest) longest = run;
    }
    next = index + 1;
  }
  return longest;
}

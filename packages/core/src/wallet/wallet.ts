import {
  addDays,
  addMonths,
  type Day,
  dayIn,
  dayOfMonth,
  daysInMonth,
  type Month,
  monthOf,
} from '../calendar/day';
import { bitOf, type DayMask, latestIn, maskUpTo } from '../calendar/day-mask';
import type { Refusal } from '../store/command';
import type { State } from '../store/state';
import type { Summaries } from './month-summary';

type Funds = Pick<State, 'summaries' | 'purchases'>;

function balanceOf({ summaries, purchases }: Funds): number {
  const earned = Object.values(summaries).reduce((sum, month) => sum + month.coins, 0);
  return earned - purchases.reduce((sum, purchase) => sum + purchase.cost, 0);
}

/** Two offline devices can overspend. The debt is kept, and the user sees 0 until it is earned back. */
export const coinsOf = (funds: Funds): number => Math.max(0, balanceOf(funds));

/** `missing` is what must still be earned, any debt included. */
export type Shortage = Refusal<'not-enough-coins'> & { missing: number };

export function shortageFor(funds: Funds, cost: number): Shortage | null {
  const missing = cost - balanceOf(funds);
  return missing > 0 ? { refused: 'not-enough-coins', missing } : null;
}

export function focusDaysOf(summaries: Summaries): Map<Month, DayMask> {
  const masks = new Map<Month, DayMask>();
  for (const { focusDays } of Object.values(summaries)) {
    for (const [month, mask] of Object.entries(focusDays) as [Month, DayMask][]) {
      masks.set(month, (masks.get(month) ?? 0) | mask);
    }
  }
  return masks;
}

/** Focus days in a row that end today or yesterday; 0 once it has lapsed. */
export function focusStreak(summaries: Summaries, today: Day): number {
  const masks = focusDaysOf(summaries);
  const maskAt = (day: Day): DayMask => masks.get(monthOf(day)) ?? 0;
  let day = maskAt(today) & bitOf(today) ? today : addDays(today, -1);
  let streak = 0;
  for (;;) {
    const missed = ~maskAt(day) & maskUpTo(dayOfMonth(day));
    streak += dayOfMonth(day) - (32 - Math.clz32(missed));
    if (missed !== 0) return streak;
    day = addDays(dayIn(monthOf(day), 1), -1);
  }
}

/** The months with a focus day up to `today`, oldest first, without later days. */
function focusDaysUpTo(summaries: Summaries, today: Day): [Month, DayMask][] {
  const current = monthOf(today);
  return [...focusDaysOf(summaries)]
    .map(([month, mask]): [Month, DayMask] => [
      month,
      month === current ? mask & maskUpTo(dayOfMonth(today)) : mask,
    ])
    .filter(([month, mask]) => month <= current && mask !== 0)
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

export function lastFocusDay(summaries: Summaries, today: Day): Day | null {
  const last = focusDaysUpTo(summaries, today).at(-1);
  return last ? latestIn(...last) : null;
}

export function longestFocusStreak(summaries: Summaries, today: Day): number {
  let [longest, run] = [0, 0];
  let next: Month | undefined;
  for (const [month, mask] of focusDaysUpTo(summaries, today)) {
    if (month !== next) run = 0;
    for (let bit = 0, days = daysInMonth(month); bit < days; bit++) {
      run = mask & (1 << bit) ? run + 1 : 0;
      longest = Math.max(longest, run);
    }
    next = addMonths(month, 1);
  }
  return longest;
}

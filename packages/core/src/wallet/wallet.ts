import { addDays, type Day, dayIn, dayOfMonth, type Month, monthOf } from '../calendar/day';
import { bitOf, type DayMask, maskUpTo } from '../calendar/day-mask';
import type { State } from '../store/state';
import type { Summaries } from './month-summary';

/** Two offline devices can overspend. The debt is kept, and the user sees 0 until it is earned back. */
export function coinsOf({ summaries, purchases }: Pick<State, 'summaries' | 'purchases'>): number {
  const earned = Object.values(summaries).reduce((sum, month) => sum + month.coins, 0);
  const spent = purchases.reduce((sum, purchase) => sum + purchase.cost, 0);
  return Math.max(0, earned - spent);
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

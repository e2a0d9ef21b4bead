import { type Month, monthOf } from '../calendar/day';
import { bitOf, type DayMask } from '../calendar/day-mask';
import type { Session } from '../focus/schema';
import { type LifeSpan, lifeSpanOf } from '../pet/life';
import type { Interaction } from '../pet/schema';

/** All that start-up needs of one UTC month's sessions and interactions. */
export interface MonthSummary {
  /** Earned less spent. */
  coins: number;
  /** Days with a paid session. Near its ends, a UTC month holds days of its neighbours. */
  focusDays: Readonly<Record<Month, DayMask>>;
  /** Completed on the timer. */
  sessions: number;
  interactions: number;
  life: LifeSpan | null;
}

export type Summaries = Readonly<Record<Month, MonthSummary>>;

export function summarise(
  bornAt: number,
  sessions: readonly Session[],
  interactions: readonly Interaction[],
): MonthSummary {
  const focusDays: Record<Month, DayMask> = {};
  let [coins, completed] = [0, 0];
  for (const session of sessions) {
    const month = monthOf(session.day);
    coins += session.coins;
    if (session.xp > 0) focusDays[month] = (focusDays[month] ?? 0) | bitOf(session.day);
    if (session.source === 'timer' && session.state === 'completed') completed++;
  }
  for (const interaction of interactions) coins -= interaction.cost;
  return {
    coins,
    focusDays,
    sessions: completed,
    interactions: interactions.length,
    life: lifeSpanOf(bornAt, sessions, interactions),
  };
}

import type { Refusal } from '../store/command';
import type { State } from '../store/state';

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

/** So many successes out of so many chances. All of the coach's evidence has this form. */
export interface Tally {
  done: number;
  of: number;
}

export const VERDICTS = ['better', 'worse', 'unclear', 'too-little'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const tallyOf = <T>(items: readonly T[], isDone: (item: T) => boolean): Tally => ({
  done: items.filter(isDone).length,
  of: items.length,
});

export const shareOf = ({ done, of }: Tally): number => (of === 0 ? 0 : done / of);

function logChoose(n: number, k: number): number {
  let sum = 0;
  for (let i = 1; i <= k; i++) sum += Math.log((n - k + i) / i);
  return sum;
}

/** The chance that luck alone puts `high` this far above `low`: Fisher's one-sided test, mid-p. */
export function chanceOfLuck(high: Tally, low: Tally): number {
  const done = high.done + low.done;
  const missed = high.of + low.of - done;
  let exactly = Math.exp(
    logChoose(high.of, high.done) + logChoose(low.of, low.done) - logChoose(done + missed, done),
  );
  let chance = exactly / 2;
  for (let k = high.done; k < Math.min(done, high.of); k++) {
    exactly *= ((done - k) * (high.of - k)) / ((k + 1) * (missed - high.of + k + 1));
    chance += exactly;
  }
  return chance;
}

export interface Contrast {
  high: Tally;
  low: Tally;
}

export interface Standard {
  /** The fewest chances on either side. */
  size: number;
  /** The smallest difference between the two shares that is worth saying. */
  gap: number;
  /** How often a user with no pattern may be told of one. */
  risk: number;
}

/** The clearest contrast that meets the standard. The risk is divided among all that were tried. */
export function clearest<C extends Contrast>(
  contrasts: readonly C[],
  { size, gap, risk }: Standard,
): C | undefined {
  const tried = contrasts.filter(({ high, low }) => Math.min(high.of, low.of) >= size);
  return tried
    .filter(({ high, low }) => shareOf(high) - shareOf(low) >= gap)
    .map((contrast) => ({ contrast, chance: chanceOfLuck(contrast.high, contrast.low) }))
    .filter(({ chance }) => chance * tried.length <= risk)
    .sort((a, b) => a.chance - b.chance)[0]?.contrast;
}

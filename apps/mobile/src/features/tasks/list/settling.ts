/** A ticked row stays where it is for this long after the last tick, so that a slip is easy to untick. */
export const SETTLE_MS = 3000;

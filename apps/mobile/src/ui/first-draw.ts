import { useEffect, useState } from 'react';

const AHEAD = 250;
const AHEAD_AFTER_MS = 250;
const IN_ONE_PASS = { initialDrawBatchSize: 8 };

/** Props for a FlashList. It draws only the rows in view at first, and those ahead once it is on the screen. */
export function useFirstDraw(): { drawDistance: number; overrideProps: typeof IN_ONE_PASS } {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(AHEAD), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return { drawDistance, overrideProps: IN_ONE_PASS };
}

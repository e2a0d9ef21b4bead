import { expect, test } from 'vitest';
import { rewardFor } from './rewards';

test.each([
  [4, 9, 0, 0],
  [25, 0, 5, 25],
  [25, 3, 6, 25],
  [225, 4, 63, 225],
  [25, 40, 10, 25],
])('%i minutes at streak %i pay %i coins and %i XP', (minutes, streak, coins, xp) => {
  expect(rewardFor(minutes, streak)).toMatchObject({ coins, xp });
});

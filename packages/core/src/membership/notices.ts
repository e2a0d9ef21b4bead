import { DAY, HOUR } from '../calendar/day';
import { defineSlot } from '../store/slot';
import type { State } from '../store/state';
import { memberStateOf } from './member-state';
import { type Reward, rewardLedger } from './rewards';

/** When this device last sent its user to a checkout. */
export const lastCheckoutAt = defineSlot('lastCheckoutAt', 0, 'device');

/** Word of a payment can come well after the buyer is back. */
export const awaitsPayment = (state: State, now: number): boolean =>
  Math.abs(now - lastCheckoutAt.get(state)) < HOUR;

/** The end of the last membership whose lapse the user was told of. */
export const lapseTold = defineSlot<number | null>('lapseTold', null, 'device');

/** The end of a membership that lapsed in the last two weeks, until the user has been told. */
export function untoldLapse(state: State, now: number): number | null {
  const { status, memberUntil } = memberStateOf(state, now);
  const isNews = status === 'lapsed' && memberUntil !== lapseTold.get(state);
  return isNews && now - memberUntil! < 14 * DAY ? memberUntil : null;
}

/** The last run whose missed day the user was told of. Once is enough. */
export const missTold = defineSlot<string | null>('missTold', null, 'device');

/** The last reward that was celebrated on this device. */
export const celebratedReward = defineSlot<string | null>('celebratedReward', null, 'device');

/** The newest reward, while it is fresh, in force and not yet celebrated. */
export function rewardToCelebrate(state: State, now: number): Reward | undefined {
  const reward = rewardLedger.get(state).at(-1);
  if (!reward?.ticket || reward.id === celebratedReward.get(state)) return undefined;
  const inForce = reward.status === 'unclaimed' || reward.status === 'claimed';
  return inForce && now - reward.earnedAt < 3 * DAY ? reward : undefined;
}

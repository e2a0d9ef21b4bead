import { HOUR } from '../calendar/day';
import { defineSlot } from '../store/slot';
import type { State } from '../store/state';

export interface MemberState {
  memberUntil: number;
  memberSource: 'purchase' | 'challenge';
  /** When the backend last confirmed this, or null for a reward granted on the device. */
  confirmedAt: number | null;
}

const TRUSTED_FOR = 72 * HOUR;

export const memberState = defineSlot<MemberState | null>('memberState', null, 'device');

export function isMember(state: State, now: number): boolean {
  const member = memberState.get(state);
  if (!member || now >= member.memberUntil) return false;
  return member.confirmedAt === null || now - member.confirmedAt <= TRUSTED_FOR;
}

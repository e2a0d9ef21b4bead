import { HOUR } from '../calendar/day';
import type { Command } from '../store/command';
import { defineSlot } from '../store/slot';
import type { State } from '../store/state';

export const ENERGIES = ['high', 'okay', 'low'] as const;
export const MOODS = ['happy', 'calm', 'stressed', 'down'] as const;

/** How the user told the pet that they feel. */
export interface CheckIn {
  energy: (typeof ENERGIES)[number];
  mood: (typeof MOODS)[number];
}

const FRESH_FOR = 4 * HOUR;

const lastCheckIn = defineSlot<{ at: number; answers: CheckIn } | null>('petCheckIn', null);

export const recordCheckIn =
  (answers: CheckIn): Command =>
  (_state, { now }) => ({ slots: [lastCheckIn.set({ at: now, answers })] });

export function currentCheckIn(state: State, now: number): CheckIn | null {
  const last = lastCheckIn.get(state);
  return last && Math.abs(now - last.at) < FRESH_FOR ? last.answers : null;
}

import type { Command } from '../store/command';
import { defineSlot, type Slot } from '../store/slot';
import type { State } from '../store/state';
import { type Stage, stageOf } from './growth';
import { petStatus } from './status';

/** A pet is known by its birth, so that one arriving by sync or restore is not taken for a level-up. */
type LevelSlot = Slot<{ bornAt: number; level: number } | null>;

/** The level that the banner last told of. */
export const announcedLevel: LevelSlot = defineSlot('announcedLevel', null);
/** The level that the pet last celebrated on its own stage. */
export const stagedLevel: LevelSlot = defineSlot('stagedLevel', null);

export interface LevelUp {
  level: number;
  /** The stage that it has just left, if it evolved. */
  evolvedFrom: Stage | null;
}

/** The level that the slot holds for the present pet. */
export function levelIn(slot: LevelSlot, state: State): number | null {
  const seen = slot.get(state);
  return seen && seen.bornAt === state.pet?.bornAt ? seen.level : null;
}

function levelUpBetween(seen: number | null, level: number): LevelUp | null {
  if (seen === null || level <= seen) return null;
  return { level, evolvedFrom: stageOf(seen) === stageOf(level) ? null : stageOf(seen) };
}

/** Brings a slot up to the pet's level, and says what there is to celebrate. It follows a fall silently. */
export const claimLevel =
  (slot: LevelSlot): Command<never, { levelUp: LevelUp | null }> =>
  (state, { now }) => {
    const [seen, { level }] = [levelIn(slot, state), petStatus(state, now)];
    if (!state.pet || seen === level) return { levelUp: null };
    return {
      slots: [slot.set({ bornAt: state.pet.bornAt, level })],
      levelUp: levelUpBetween(seen, level),
    };
  };

import { defineSlot } from '../store/slot';

/** Belongs to the profile, so a restore, which starts a new one, turns sync off. */
export const syncEnabled = defineSlot('syncEnabled', false);

import { defineSlot } from '../store/slot';
import type { State } from '../store/state';
import { syncLink } from './link';

/** The account that a restored backup names. A link takes its place once sync is turned on. */
export const restoredOwner = defineSlot<string | null>('restoredOwner', null);

/** The account that the data was last synced with. While that exists, no other gets the data. */
export const ownerOf = (state: State): string | null =>
  syncLink.get(state)?.userId ?? restoredOwner.get(state);

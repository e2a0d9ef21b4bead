import { defineLargeSlot } from '../store/slot';

/** The photo behind Tasks, scaled down, as a `data:` address. Never synced; a backup includes it. */
export const backgroundImage = defineLargeSlot<string | null>('background', null);

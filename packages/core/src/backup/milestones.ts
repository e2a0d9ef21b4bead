import { defineSlot } from '../store/slot';

/** When the user last saved a backup by hand on this device. */
export const lastBackupAt = defineSlot<number | null>('lastBackupAt', null, 'device');

/** The profile that the last restore made. While it is in use, going back means undoing that restore. */
export const restoredProfile = defineSlot<number | null>('restoredProfile', null, 'device');

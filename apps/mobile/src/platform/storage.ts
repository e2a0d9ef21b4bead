import { createJournaledStorage } from '@focus/core/store/journaled-storage';
import type { Storage } from '@focus/core/store/storage';
import { createMMKV } from 'react-native-mmkv';

// Without this strategy, MMKV discards a whole file when its checksum is wrong.
export const openStorage = (): Storage =>
  createJournaledStorage((id) => createMMKV({ id, recoveryStrategy: 'recover-on-error' }));

/** A phone runs one window of the app, so there is never a foreign commit. */
export function onForeignCommit(_listener: () => void): void {}

import { turnSyncOn } from '@focus/core/sync/joining';
import { createRemoteSyncStore } from '@focus/core/sync/sync-store';
import { HOUR } from '@focus/core/calendar/day';
import { localTime, zoneNamed } from '@focus/core/testing/device';
import { sessionDraft } from '@focus/core/testing/drafts';
import { pushTo, stamped } from '../../apps/server/src/testing/records';
import { openSignedIn, register } from './accounts';
import { START } from './app';

/** Like `openSignedIn`, as a member who has just turned sync on. */
export async function openSyncing(app, server, path, { account, prepare, ...data } = {}) {
  account ??= await register(server, { member: true });
  return openSignedIn(app, server, path, {
    ...data,
    account,
    member: true,
    async prepare(device) {
      await prepare?.(device);
      await turnSyncOn({ store: device.store, remote: createRemoteSyncStore(account.api) });
    },
  });
}

/** Registers a member who focused for this long two days before `START`. */
export async function registerRival(server, displayName, actualMin) {
  const rival = await register(server, { member: true, displayName });
  const startedAt = localTime(START) - 48 * HOUR;
  await pushTo(rival, [
    stamped(sessionDraft('s', startedAt, zoneNamed('Asia/Shanghai'), { actualMin })),
  ]);
  return rival;
}

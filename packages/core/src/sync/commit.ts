import { ApiError } from '../api/client';
import type { Change, Context } from '../store/command';
import type { State } from '../store/state';
import type { Store } from '../store/store';
import { activeLink, type Link } from './link';

/** Ends a round of sync. `interrupted` means that the data or the account changed under it. */
export class SyncError extends Error {
  override name = 'SyncError';
  constructor(readonly code: string) {
    super(code);
  }
}

/** The code that the app translates. Anything unforeseen came from the device's storage. */
export const problemOf = (error: unknown): string =>
  error instanceof ApiError || error instanceof SyncError ? error.code : 'write-failed';

export async function commit(
  store: Store,
  decide: (state: State, context: Context) => Change | Promise<Change>,
): Promise<void> {
  const outcome = await store.run<never>(decide);
  if (outcome.refused) throw outcome.cause;
}

/** The link as it is now, provided that it is still the one with which a request was sent. */
export function stillLinked(state: State, sent: Link): Link {
  const link = activeLink(state);
  if (link?.id !== sent.id) throw new SyncError('interrupted');
  return link;
}

/** Throws if the data or the account is no longer the one for which a long step was begun. */
export type Guard = (state: State) => unknown;

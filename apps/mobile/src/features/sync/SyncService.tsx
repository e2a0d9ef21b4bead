import { isSyncOn, replacedNotice } from '@focus/core/sync/link';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useOnline } from '../../state/network';
import { useStore } from '../../state/store';
import { useMember } from '../../state/time';
import { deferred } from '../../ui/deferred';
import { useSyncStatus } from './status';

const Running = deferred(async () => {
  const { startSync } = await import('./engine');
  return function Running(): ReactNode {
    useEffect(() => startSync(), []);
    return null;
  };
});

const ReplacedSheet = deferred(async () => (await import('./ReplacedSheet')).ReplacedSheet);

/** Sync's code loads only for a member who has turned it on. A lapse pauses it. */
export function SyncService(): ReactNode {
  const [on, member] = [useStore(isSyncOn), useMember()];
  const replaced = useStore(replacedNotice.get);
  return (
    <ErrorBoundary
      fallback={null}
      resetKeys={[useOnline(), on]}
      onError={() => useSyncStatus.setState({ problem: 'unreachable' })}
    >
      {on && member && <Running />}
      {replaced && <ReplacedSheet />}
    </ErrorBoundary>
  );
}

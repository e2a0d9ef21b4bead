import { unclaimedRewards } from '@focus/core/membership/rewards';
import { rewardToCelebrate } from '@focus/core/membership/notices';
import type { State } from '@focus/core/store/state';
import type { ReactNode } from 'react';
import { useStore } from '../../state/store';
import { useTimed } from '../../state/time';
import { deferred } from '../../ui/deferred';

const RunWatcher = deferred(async () => (await import('./RunWatcher')).RunWatcher);
const Finish = deferred(async () => (await import('./Finish')).Finish);

const needsNetworkTime = (state: State): boolean =>
  state.challenges.some((run) => run.state === 'active') ||
  unclaimedRewards(state).some(({ ticket }) => ticket);

/** Loads nothing, and asks the backend nothing, for someone who is in no challenge. */
export function ChallengeWatcher(): ReactNode {
  const watching = useStore(needsNetworkTime);
  const reward = useTimed(rewardToCelebrate);
  return (
    <>
      {watching && <RunWatcher />}
      {reward && <Finish reward={reward} />}
    </>
  );
}

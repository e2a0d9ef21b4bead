import { DAY } from '@focus/core/calendar/day';
import { rewardToCelebrate } from '@focus/core/membership/notices';
import { rewardsToClaim } from '@focus/core/membership/refresh';
import type { State } from '@focus/core/store/state';
import type { ReactNode } from 'react';
import { useTimed } from '../../state/time';
import { deferred } from '../../ui/deferred';

const RunWatcher = deferred(async () => (await import('./RunWatcher')).RunWatcher);
const Finish = deferred(async () => (await import('./Finish')).Finish);

const needsNetworkTime = (state: State, now: number): boolean =>
  state.challenges.some((run) => run.state === 'active') ||
  rewardsToClaim(state).some(({ earnedAt, days }) => now < earnedAt + days * DAY);

/** Loads nothing, and asks the backend nothing, for someone who is in no challenge. */
export function ChallengeWatcher(): ReactNode {
  const watching = useTimed(needsNetworkTime);
  const reward = useTimed(rewardToCelebrate);
  return (
    <>
      {watching && <RunWatcher />}
      {reward && <Finish reward={reward} />}
    </>
  );
}

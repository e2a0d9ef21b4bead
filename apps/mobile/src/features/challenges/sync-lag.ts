import { addDays } from '@focus/core/calendar/day';
import { instantAt } from '@focus/core/calendar/zone';
import type { RunProgress } from '@focus/core/challenges/progress';
import type { State } from '@focus/core/store/state';
import { isCatchingUp, isSyncOn } from '@focus/core/sync/link';
import { isMember } from '@focus/core/membership/member-state';
import { clock } from '../../platform/clock';

/** Whether the day that looks missed may have been checked in on a device that this one has not heard from. */
export function awaitsSync(state: State, progress: RunProgress, syncedAt: number | null): boolean {
  if (progress.status !== 'missed' || !isSyncOn(state) || !isMember(state, clock.now()))
    return false;
  const { day } = progress.steps[progress.progressDays]!;
  const dayEnd = instantAt(addDays(day, 1), state.settings.dayStart, clock.zone);
  return isCatchingUp(state) || (syncedAt ?? 0) < dayEnd;
}

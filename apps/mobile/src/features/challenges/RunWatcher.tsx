import { activeRuns } from '@focus/core/challenges/active';
import { tickToday } from '@focus/core/challenges/check-in';
import { isVerified } from '@focus/core/challenges/ticket';
import type { State } from '@focus/core/store/state';
import { type ReactNode, useEffect } from 'react';
import { openPage } from '../../navigation/routes';
import { currentText } from '../../state/language';
import { store, useStore } from '../../state/store';
import { useTimed } from '../../state/time';
import { toast } from '../../ui/toast';
import { keepFresh } from '../membership/keep-fresh';
import { checkIn } from './challenge-guards';
import { referee, runNow } from './referee';
import { challengeText } from './text';

const hasUnverifiedRun = (state: State): boolean =>
  activeRuns(state).some((run) => !isVerified(state, run));

/** Changes every minute while a run has all its days, so that it finishes as soon as it may. */
const finishingMinute = (state: State, now: number): number | null =>
  runNow(state)?.status === 'all-done' ? Math.floor(now / 60_000) : null;

function newsOf(state: State): 'missed' | 'ticked-only' | null {
  const progress = runNow(state);
  if (progress?.status === 'missed') return 'missed';
  return progress?.status === 'due' && progress.tickedOnly ? 'ticked-only' : null;
}

function tell(): void {
  const t = currentText(challengeText);
  const state = store.getState();
  const news = newsOf(state);
  if (news === 'missed')
    toast(t.missedNews, { label: t.see, onPress: () => openPage('Challenges') });
  if (news === 'ticked-only') {
    const { taskId } = runNow(state)!.run;
    toast(t.tickedOnly, { label: t.checkIn, onPress: () => checkIn(taskId, tickToday(taskId)) });
  }
}

/** Long enough for network time and a first sync, either of which can show that no day was missed. */
const NEWS_DELAY_MS = 4000;

export function RunWatcher(): ReactNode {
  const unverified = useStore(hasUnverifiedRun);
  const finishing = useTimed(finishingMinute);
  const news = useTimed(newsOf);

  useEffect(() => keepFresh(referee.review), [unverified]);
  useEffect(() => {
    // A failure here loses nothing, and is tried again in a minute.
    if (finishing !== null) referee.finish().catch(() => undefined);
  }, [finishing, unverified]);
  useEffect(() => {
    if (!news) return;
    const timer = setTimeout(tell, NEWS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [news]);
  return null;
}

import { focusChoices, type FocusChoices } from '@focus/core/focus/choices';
import { type PlanProblem, startSession } from '@focus/core/focus/commands';
import { Keyboard } from 'react-native';
import { clockTime } from '../../i18n/dates';
import { readDevice } from '../../platform/device-log';
import { unlockSound } from '../../platform/sound';
import { setWindowTitle } from '../../platform/window-title';
import { currentText } from '../../state/language';
import { haptic, perform } from '../../state/perform';
import { store } from '../../state/store';
import { alertText } from './alert-text';
import { allowAlerts, syncAlerts } from './alerts';
import { syncAmbience } from './ambience';
import { isOver, type LiveTimer, shownSeconds, useLiveTimer } from './live-timer';

function titleOf(live: LiveTimer): string | null {
  const { running, rest } = live;
  const t = currentText(alertText);
  const digits = clockTime(shownSeconds(live));
  if (rest) return isOver(rest) ? t.rest.title : `${digits} · ${t.resting}`;
  if (!running) return null;
  const doing = running.watch.paused ? t.paused : t.focusing;
  const hidden = running.mode === 'free' && focusChoices.get(store.getState()).hideDigits;
  return hidden ? doing : `${digits} · ${doing}`;
}

// What is heard, notified and titled is a function of the timer, whichever tab changed it.
useLiveTimer.subscribe((live) => {
  setWindowTitle(titleOf(live));
  if (live.carried) return;
  syncAmbience();
  syncAlerts(live);
});

/** Call it in a tap. Returns what is wrong with the plan, if that is why it did not start. */
export async function beginSession(changes?: Partial<FocusChoices>): Promise<PlanProblem | null> {
  unlockSound();
  const { refused } = await perform(startSession(readDevice, changes));
  if (refused) return refused === 'bad-duration' || refused === 'needs-target' ? refused : null;
  Keyboard.dismiss();
  haptic('tick');
  void allowAlerts();
  return null;
}

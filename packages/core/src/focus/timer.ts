import { type Day, MINUTE } from '../calendar/day';
import { minuteOfDay } from '../calendar/zone';
import { membersOnly, type MembersOnly } from '../membership/benefits';
import type { Draft } from '../records/record';
import type { Command, Refusal } from '../store/command';
import { defineSlot } from '../store/slot';
import { focusStreak } from '../wallet/wallet';
import { sessionsLeft } from './daily-limit';
import { completedEffect, rewardFor } from './rewards';
import type { Session } from './schema';

export const COUNTDOWN_MINUTES = { min: 5, max: 180 };

export interface RunningSession {
  id: string;
  taskId: string | null;
  plannedMin: number;
  startedAt: number;
  day: Day;
  date: Day;
  startMinute: number;
}

export interface SessionResult {
  session: Draft<Session>;
  bonus: number;
}

export const runningSession = defineSlot<RunningSession | null>('runningSession', null);
export const unseenResult = defineSlot<SessionResult | null>('unseenResult', null);

export const remainingMs = (running: RunningSession, now: number): number =>
  Math.max(0, running.plannedMin * MINUTE - Math.max(0, now - running.startedAt));

export const startSession =
  (minutes: number): Command<Refusal<'bad-duration' | 'already-running'> | MembersOnly> =>
  (state, { now, today, date, zone, newId }) => {
    const { min, max } = COUNTDOWN_MINUTES;
    if (runningSession.get(state)) return { refused: 'already-running' };
    if (!Number.isInteger(minutes) || minutes < min || minutes > max) {
      return { refused: 'bad-duration' };
    }
    if (sessionsLeft(state, now, date) === 0) return membersOnly('sessions');
    const running: RunningSession = {
      id: newId(),
      taskId: null,
      plannedMin: minutes,
      startedAt: now,
      day: today,
      date,
      startMinute: minuteOfDay(now, zone),
    };
    return { slots: [runningSession.set(running)] };
  };

/** Paying and clearing the running session are one commit, so a session pays exactly once. */
export const endSession: Command = (state, { now }) => {
  const running = runningSession.get(state);
  if (!running) return {};
  const remaining = remainingMs(running, now);
  const elapsed = running.plannedMin * MINUTE - remaining;
  const actualMin = Math.floor(elapsed / MINUTE);
  const { coins, bonus, xp } = rewardFor(actualMin, focusStreak(state.summaries, running.day));
  const session: Draft<Session> = {
    ...running,
    kind: 'session',
    source: 'timer',
    mode: 'countdown',
    endedAt: running.startedAt + elapsed,
    actualMin,
    locked: false,
    state: remaining === 0 ? 'completed' : 'abandoned',
    coins,
    xp,
    effect: remaining === 0 ? completedEffect(actualMin) : {},
    soundId: null,
  };
  return {
    put: [session],
    slots: [runningSession.set(null), unseenResult.set({ session, bonus })],
  };
};

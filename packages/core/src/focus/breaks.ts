import type { Day } from '../calendar/day';
import type { Command, Refusal } from '../store/command';
import type { State } from '../store/state';
import { focusChoices } from './choices';
import type { ReadDevice } from './moment';
import { advance, startStopwatch } from './stopwatch';
import { type RunningBreak, runningBreak, unseenResult } from './timer';

export const BREAK_MINUTES = { min: 1, max: 60 };
const ROUNDS_TO_LONG_BREAK = 4;

/** The long break follows every fourth completed session of a day. */
export function breakMinutesOn(state: State, day: Day): number {
  const { shortBreakMin, longBreakMin } = focusChoices.get(state);
  const rounds = state.sessions.filter(
    (each) => each.source === 'timer' && each.state === 'completed' && each.day === day,
  ).length;
  return rounds > 0 && rounds % ROUNDS_TO_LONG_BREAK === 0 ? longBreakMin : shortBreakMin;
}

/** Takes the break that the unseen result offers. */
export const startBreak =
  (read: ReadDevice): Command<Refusal<'no-break'>> =>
  (state) => {
    const session = unseenResult.get(state)?.session;
    if (session?.state !== 'completed') return { refused: 'no-break' };
    const rest = { plannedMin: breakMinutesOn(state, session.day), watch: startStopwatch(read) };
    return { slots: [unseenResult.set(null), runningBreak.set(rest)] };
  };

export function catchUpBreak(rest: RunningBreak, read: ReadDevice): RunningBreak {
  const { events, now } = read(rest.watch.eventsRead);
  return { ...rest, watch: [...events, now].reduce(advance, rest.watch) };
}

export const endBreak: Command = () => ({ slots: [runningBreak.set(null)] });

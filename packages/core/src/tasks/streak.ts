import { type Day, dayOfMonth } from '../calendar/day';
import { countDays } from '../calendar/day-mask';
import { gridAt, monthIndex } from '../calendar/month-grid';
import { monthOutcome } from './occurrences';
import type { TaskEntry } from './progress';
import { currentRepeat, firstDayOf } from './schedule';
import { weekProgress } from './weekly-quota';

export const streakUnit = ({ task }: TaskEntry): 'days' | 'weeks' =>
  currentRepeat(task).rule === 'timesPerWeek' ? 'weeks' : 'days';

/** Takes each run's length, newest first, and returns true once it has seen enough. */
type RunVisitor = (length: number) => boolean;

function dayRuns(entry: TaskEntry, today: Day, visit: RunVisitor): void {
  const first = monthIndex(firstDayOf(entry.task));
  let run = 0;
  for (let index = monthIndex(today); index >= first; index--) {
    let { done, missed } = monthOutcome(entry, gridAt(index), today);
    while (missed !== 0) {
      const earlier = (1 << (31 - Math.clz32(missed))) - 1;
      if (visit(run + countDays(done & ~earlier))) return;
      run = 0;
      done &= earlier;
      missed &= earlier;
    }
    run += countDays(done);
  }
  visit(run);
}

function weekRuns(entry: TaskEntry, today: Day, visit: RunVisitor): void {
  const first = monthIndex(firstDayOf(entry.task));
  const progress = weekProgress(entry, today);
  let run = progress && progress.quota > 0 && progress.done >= progress.quota ? 1 : 0;
  let [thisWeek, anyDone, anyMissed] = [true, 0, 0];
  for (let index = monthIndex(today); index >= first; index--) {
    const grid = gridAt(index);
    const { done, missed } = monthOutcome(entry, grid, today);
    const last = today.startsWith(grid.month) ? dayOfMonth(today) : grid.length;
    for (let monday = last - 1 - ((last - 1 + grid.lead) % 7); monday > -7; monday -= 7) {
      const week = monday < 0 ? 127 >> -monday : 127 << monday;
      anyDone |= done & week;
      anyMissed |= missed & week;
      // The rest of this week lies in the month before.
      if (monday < 0 && index > first) break;
      if (!thisWeek && anyMissed) {
        if (visit(run)) return;
        run = 0;
      } else if (!thisWeek && anyDone) run++;
      [thisWeek, anyDone, anyMissed] = [false, 0, 0];
    }
  }
  visit(run);
}

const eachRun = (entry: TaskEntry, today: Day, visit: RunVisitor): void =>
  (streakUnit(entry) === 'weeks' ? weekRuns : dayRuns)(entry, today, visit);

/** Occurrences, or weeks, done in a row. The present one counts once done, and breaks nothing before. */
export function currentStreak(entry: TaskEntry, today: Day): number {
  let current = 0;
  eachRun(entry, today, (length) => {
    current = length;
    return true;
  });
  return current;
}

export function bestStreak(entry: TaskEntry, today: Day): number {
  let best = 0;
  eachRun(entry, today, (length) => {
    best = Math.max(best, length);
    return false;
  });
  return best;
}

import { addDays, type Day } from '../calendar/day';
import { isDone, isRest, type TaskEntry } from './progress';
import { isScheduled } from './schedule';

/** Scheduled days done in a row. Today counts once it is done, and breaks nothing before that. */
export function currentStreak(entry: TaskEntry, today: Day): number {
  let streak = 0;
  for (let day = today; day >= entry.task.startDate; day = addDays(day, -1)) {
    if (!isScheduled(entry.task, day) || isRest(entry, day)) continue;
    if (isDone(entry, day)) streak++;
    else if (day !== today) break;
  }
  return streak;
}

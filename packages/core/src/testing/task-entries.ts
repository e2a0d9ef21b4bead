import { type Day, type Month, monthOf } from '../calendar/day';
import { groupBy } from '../store/grouping';
import { marksOf, type TaskEntry } from '../tasks/progress';
import type { Completion, Task } from '../tasks/schema';
import { taskDraft } from './drafts';

/** A task's entry as the store would derive it. `ticks` maps days to counts, where 0 is a rest day. */
export function entryOf(
  startDate: string,
  fields: Parameters<typeof taskDraft>[2],
  ticks: Readonly<Record<string, number>> = {},
): TaskEntry {
  const facts = Object.entries(ticks).map(([day, count]) => ({ day, count }) as Completion);
  const months = [...groupBy(facts, ({ day }) => monthOf(day))];
  return {
    task: taskDraft('task', startDate as Day, fields) as Task,
    marks: Object.fromEntries(months.map(([month, own]) => [month as Month, marksOf(own)])),
    focus: {},
  };
}

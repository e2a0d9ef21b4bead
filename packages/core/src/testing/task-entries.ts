import { type Day, monthOf } from '../calendar/day';
import { groupBy } from '../store/grouping';
import { withMonths } from '../tasks/by-month';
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
    marks: withMonths(
      {},
      months.map(([month, own]) => [month, marksOf(own)]),
    ),
    focus: {},
  };
}

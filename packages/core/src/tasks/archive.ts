import type { Day } from '../calendar/day';
import type { Query } from '../store/command';
import { finishedOn } from './progress';
import type { Task } from './schema';

export interface ArchiveItem {
  task: Task;
  finished: Day | null;
}

/** Every task that is not on the list: the archived first, then the finished, the latest first. */
export const readArchive: Query<ArchiveItem[]> = async (state, { history, breathe }) => {
  const archived = [...state.tasks.values()].filter(({ task }) => task.archived);
  const items: ArchiveItem[] = [];
  for (const entry of [...archived, ...(await history.shelvedTasks())]) {
    if (items.push({ task: entry.task, finished: finishedOn(entry) }) % 500 === 0) await breathe();
  }
  return items.sort((a, b) => {
    if (a.finished === b.finished) return b.task.updatedAt - a.task.updatedAt;
    return a.finished === null || (b.finished !== null && a.finished > b.finished) ? -1 : 1;
  });
};

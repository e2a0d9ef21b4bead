import { DAY, type Day } from '../calendar/day';
import { countDays } from '../calendar/day-mask';
import type { Pace } from '../files/file';
import { type Draft, isLive, type Stored, tombstone } from '../records/record';
import { pagesUnder } from '../store/catalog';
import type { Command, Refusal } from '../store/command';
import { defineSlot } from '../store/slot';
import type { State } from '../store/state';
import { monthsOf, valuesOf } from '../tasks/by-month';
import type { TaskEntry } from '../tasks/progress';
import { startingOn, taskTombstone } from '../tasks/revision';
import type { Counts } from './plan';

/** What an import did, which is all that undoing it needs. */
export interface Receipt {
  at: number;
  /** Every record of the import has this `updatedAt`, until it is changed. */
  stamp: number;
  counts: Counts;
  /** Habits that were here already, with the start dates that they had and were given. */
  backdated: { id: string; was: Day; became: Day }[];
}

export const lastImport = defineSlot<Receipt | null>('lastImport', null);

/** The last import, for a day after it was made. */
export function undoableImport(state: State, now: number): Receipt | null {
  const receipt = lastImport.get(state);
  return receipt && Math.abs(now - receipt.at) < DAY ? receipt : null;
}

/** Tasks come last, since whether one stays depends on what is left of its history. */
const FOLDERS = ['completion/', 'session/', 'open/', 'shelf/'];

const markedDays = ({ marks }: TaskEntry): number =>
  valuesOf(marks).reduce((sum, [done, rest]) => sum + countDays(done | rest), 0);

/** Removes what the last import added. What the user has since edited, ticked or focused on stays. */
export const undoImport =
  (pace: Pace): Command<Refusal<'nothing-to-undo'>> =>
  async (state, { now, history }) => {
    const receipt = undoableImport(state, now);
    if (!receipt) return { refused: 'nothing-to-undo' };
    const earlier = new Set(receipt.backdated.map(({ id }) => id));
    const wasAdded = (record: Stored): boolean =>
      record.updatedAt === receipt.stamp &&
      record.deviceId === state.deviceId &&
      isLive(record) &&
      !earlier.has(record.id);

    const put: Draft[] = [];
    const removedDays = new Map<string, number>();
    const pages = FOLDERS.flatMap((folder) => pagesUnder(state.catalog, folder));
    for (const [i, page] of pages.entries()) {
      const taskIds: string[] = [];
      for (const record of (await history.page(page)).filter(wasAdded)) {
        if (record.kind === 'task') taskIds.push(record.id);
        else put.push(tombstone(record));
        if (record.kind === 'completion') {
          removedDays.set(record.taskId, (removedDays.get(record.taskId) ?? 0) + 1);
        }
      }
      for (const entry of (await history.tasks(taskIds)) as TaskEntry[]) {
        const ticked = markedDays(entry) > (removedDays.get(entry.task.id) ?? 0);
        if (!ticked && monthsOf(entry.focus).length === 0) put.push(taskTombstone(entry.task));
      }
      pace.onProgress((i + 1) / pages.length);
    }
    for (const { id, was, became } of receipt.backdated) {
      const task = state.tasks.get(id)?.task;
      if (task?.startDate === became) put.push(startingOn(task, was));
    }
    return put.length > 0 ? { put, slots: [lastImport.set(null)] } : { refused: 'nothing-to-undo' };
  };

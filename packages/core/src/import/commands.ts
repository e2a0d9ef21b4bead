import type { Pace } from '../files/file';
import type { Draft } from '../records/record';
import { nextStamp } from '../store/catalog';
import type { Command } from '../store/command';
import { startingOn } from '../tasks/revision';
import type { Drafts } from './drafts';
import { planImport } from './plan';
import { lastImport, type Receipt } from './receipt';

export interface ImportChoices {
  /** Whether records of an earlier import that were deleted here come back. */
  revive: boolean;
  /** The habits to keep active, where there is not room for all. */
  active: readonly string[];
}

/** Plans again on the latest data, so that one commit holds all of the import or none. */
export const importFile =
  (
    file: Drafts,
    { revive, active }: ImportChoices,
    pace: Pace,
  ): Command<never, { receipt: Receipt }> =>
  async (state, context) => {
    const { added, counts, backdated, habits, room } = await planImport(
      file,
      revive,
      pace,
    )(state, context);
    const ids = habits.map(({ id }) => id);
    const chosen = new Set(active);
    const kept = new Set(
      ids.length <= room ? ids : ids.filter((id) => chosen.has(id)).slice(0, room),
    );
    const tasks = added.tasks.map((task) =>
      task.type === 'habit' && !kept.has(task.id) ? { ...task, archived: true } : task,
    );
    const moved = backdated.map(({ task, startDate }) => startingOn(task, startDate));
    const receipt: Receipt = {
      at: context.now,
      stamp: nextStamp(state.catalog.stamp, context.now),
      restamped: {},
      counts,
      backdated: backdated.map(({ task, startDate }) => ({
        id: task.id,
        was: task.startDate,
        became: startDate,
      })),
    };
    const put = (tasks as Draft[]).concat(moved, added.completions, added.sessions);
    return {
      put,
      receipt,
      slots: put.length > 0 ? [lastImport.set(receipt)] : [],
    };
  };

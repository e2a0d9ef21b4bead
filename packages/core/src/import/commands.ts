import type { Day } from '../calendar/day';
import { countDays } from '../calendar/day-mask';
import { type Pace, stageOf } from '../files/file';
import { type Draft, isLive, tombstone } from '../records/record';
import type { Command } from '../store/command';
import { monthsOf, valuesOf } from '../tasks/by-month';
import type { TaskEntry } from '../tasks/progress';
import type { Task } from '../tasks/schema';
import type { Drafts } from './drafts';
import { type Counts, forEachPage, type Plan, planImport } from './plan';

export interface ImportChoices {
  /** Whether records of an earlier import that were deleted here come back. */
  revive: boolean;
  /** The habits to keep active, where there is not room for all. */
  active: readonly string[];
}

/** What an import did, which is all that undoing it needs. */
export interface Receipt {
  profile: number;
  counts: Counts;
  added: Drafts;
  backdated: Plan['backdated'];
}

const startingOn = (task: Task, startDate: Day): Draft<Task> => ({
  ...task,
  startDate,
  schedules: task.schedules.map((each, i) => (i === 0 ? { ...each, from: startDate } : each)),
});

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
    return {
      put: (tasks as Draft[]).concat(moved, added.completions, added.sessions),
      receipt: { profile: state.profile, counts, added, backdated },
    };
  };

const markedDays = ({ marks }: TaskEntry): number =>
  valuesOf(marks).reduce((sum, [done, rest]) => sum + countDays(done | rest), 0);

/** Removes what the import added. A task that the user has since ticked or focused on stays. */
export const undoImport =
  ({ profile, added, backdated }: Receipt, pace: Pace): Command =>
  async (state, context) => {
    if (state.profile !== profile) return {};
    const put: Draft[] = [];
    const removedDays = new Map<string, number>();
    await forEachPage(added.completions, context, stageOf(pace, 0, 0.4), (_, held) => {
      for (const completion of held) {
        if (!completion?.imported || !isLive(completion)) continue;
        put.push(tombstone(completion));
        removedDays.set(completion.taskId, (removedDays.get(completion.taskId) ?? 0) + 1);
      }
    });
    await forEachPage(added.sessions, context, stageOf(pace, 0.4, 0.7), (_, held) => {
      for (const session of held) if (session && isLive(session)) put.push(tombstone(session));
    });
    await forEachPage(added.tasks, context, stageOf(pace, 0.7, 1), async (tasks) => {
      for (const entry of await context.history.tasks(tasks.map(({ id }) => id))) {
        if (!entry || monthsOf(entry.focus).length > 0) continue;
        if (markedDays(entry) <= (removedDays.get(entry.task.id) ?? 0))
          put.push(tombstone(entry.task));
      }
    });
    for (const { task, startDate } of backdated) {
      const now = state.tasks.get(task.id)?.task;
      if (now?.startDate === startDate) put.push(startingOn(now, task.startDate));
    }
    return { put };
  };

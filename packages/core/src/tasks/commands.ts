import type { Day } from '../calendar/day';
import { membersOnly, type MembersOnly } from '../membership/benefits';
import { type Draft, isLive, tombstone } from '../records/record';
import { textProblem, type TextProblem, TITLE_MAX } from '../records/text';
import type { Command, Refusal } from '../store/command';
import { onEditableTask, type TaskGone } from './editable';
import { activeTasksLeft } from './limit';
import type { Completion, Task, TaskType } from './schema';

/** Two devices that tick the same task on the same day state the same fact. */
export const completionId = (taskId: string, day: Day): string => `${taskId}:${day}`;

export const completionOf = (taskId: string, day: Day): Draft<Completion> => ({
  kind: 'completion',
  id: completionId(taskId, day),
  taskId,
  day,
  count: 1,
});

export const createTask =
  (input: {
    title: string;
    type: TaskType;
  }): Command<Refusal<TextProblem> | MembersOnly, { taskId: string }> =>
  (state, { now, today, newId }) => {
    const problem = textProblem(input.title, TITLE_MAX);
    if (problem) return { refused: problem };
    if (input.type !== 'normal' && activeTasksLeft(state, now) === 0) return membersOnly('tasks');
    const task: Draft<Task> = {
      kind: 'task',
      id: newId(),
      title: input.title.trim(),
      note: '',
      type: input.type,
      startDate: today,
      schedules: [{ from: today, repeat: { rule: input.type === 'habit' ? 'daily' : 'none' } }],
      reminderTime: null,
      targetCount: input.type === 'goal' ? 1 : null,
      targetMinutes: null,
      deadline: null,
      archived: false,
      createdAt: now,
    };
    return { put: [task], taskId: task.id };
  };

export const setDone =
  (taskId: string, day: Day, done: boolean): Command =>
  () => {
    const completion = completionOf(taskId, day);
    return { put: [done ? completion : tombstone(completion)] };
  };

/** Also deletes the task's completions and unlinks its sessions. */
export const deleteTask =
  (taskId: string): Command =>
  async (_state, { history }) => {
    const [entry] = await history.tasks([taskId]);
    if (!entry) return {};
    const { completions, sessions } = await history.factsOf(entry);
    return {
      put: [
        tombstone(entry.task),
        ...completions.filter(isLive).map(tombstone),
        ...sessions.map((session) => ({ ...session, taskId: null })),
      ],
    };
  };

/** `time` is minutes after local midnight, or null for no reminder. */
export const setReminder = (
  taskId: string,
  time: number | null,
): Command<TaskGone | MembersOnly | Refusal<'bad-time'>> =>
  onEditableTask<Refusal<'bad-time'>>(taskId, ({ task }) =>
    time === null || (Number.isInteger(time) && time >= 0 && time < 1440)
      ? { put: [{ ...task, reminderTime: time }] }
      : { refused: 'bad-time' },
  );

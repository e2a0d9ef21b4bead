import { focusChoices, setFocusMinutes } from '../focus/choices';
import type { Draft } from '../records/record';
import type { Change, Command, Refusal } from '../store/command';
import type { State } from '../store/state';
import { createTask, setArchived, setReminder } from '../tasks/commands';
import type { Advice, Offer } from './advice';
import type { Trial } from './schema';

/** Two offline devices can each start one. The later comes first. */
export const openTrial = ({ trials }: Pick<State, 'trials'>): Trial | undefined =>
  trials.filter(({ closedOn }) => closedOn === null).sort((a, b) => b.startedAt - a.startedAt)[0];

const apply =
  (offer: Offer, taskId: string, title: string): Command<Refusal, Pick<Trial, 'setting'>> =>
  async (state, context) => {
    if (offer.what === 'duration') {
      const set = await setFocusMinutes(offer.minutes)(state, context);
      return { ...set, setting: { ...offer, was: focusChoices.get(state).minutes } };
    }
    const { time } = offer;
    if (offer.what === 'reminder') {
      const was = state.tasks.get(taskId)?.task.reminderTime ?? null;
      const set = await setReminder(taskId, time)(state, context);
      return { ...set, setting: { what: 'reminder', time, was } };
    }
    const made = await createTask({
      title,
      type: 'normal',
      repeat: { rule: 'daily' },
      reminderTime: time,
    })(state, context);
    if (made.refused) return made;
    return { ...made, setting: { what: 'daily-task', time, taskId: made.taskId } };
  };

/** One at a time, or nobody could tell which helped. `title` names the task that a reminder may need. */
export const startTrial =
  ({ finding, taskId, offer, before }: Advice, title: string): Command<Refusal> =>
  async (state, context) => {
    if (!offer) return { refused: 'no-offer' };
    if (openTrial(state)) return { refused: 'trial-open' };
    const applied = await apply(offer, taskId ?? '', title)(state, context);
    if (applied.refused !== undefined) return applied;
    const trial: Draft<Trial> = {
      kind: 'trial',
      id: context.newId(),
      startDate: context.today,
      startedAt: context.now,
      finding,
      taskId,
      before,
      setting: applied.setting,
      closedOn: null,
    };
    return { slots: applied.slots, put: [...(applied.put ?? []), trial] };
  };

/** What the user has changed by hand since the trial began is left alone. */
function undoing({ setting, taskId }: Trial, state: State): Command<Refusal> | false {
  switch (setting.what) {
    case 'duration':
      return focusChoices.get(state).minutes === setting.minutes && setFocusMinutes(setting.was);
    case 'reminder':
      return (
        state.tasks.get(taskId ?? '')?.task.reminderTime === setting.time &&
        setReminder(taskId ?? '', setting.was)
      );
    case 'daily-task':
      return setArchived(setting.taskId, true);
  }
}

export const closeTrial =
  (choice: 'keep' | 'undo'): Command =>
  async (state, context) => {
    const trial = openTrial(state);
    if (!trial) return {};
    const undo = choice === 'undo' && undoing(trial, state);
    const undone = undo ? await undo(state, context) : {};
    // A task that is gone or read-only must not keep the trial open.
    const { put = [], slots }: Change = undone.refused === undefined ? undone : {};
    return { slots, put: [...put, { ...trial, closedOn: context.today }] };
  };

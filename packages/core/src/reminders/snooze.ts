import { type Day, MINUTE } from '../calendar/day';
import type { Command } from '../store/command';
import { defineSlot } from '../store/slot';

export const SNOOZE_MINUTES = 10;

export interface Snooze {
  taskId: string;
  day: Day;
  at: number;
}

export const snoozes = defineSlot<readonly Snooze[]>('snoozes', []);

export const snoozeReminder =
  (taskId: string, day: Day): Command =>
  (state, { now }) => {
    const others = snoozes
      .get(state)
      .filter((each) => each.at > now && (each.taskId !== taskId || each.day !== day));
    return {
      slots: [snoozes.set([...others, { taskId, day, at: now + SNOOZE_MINUTES * MINUTE }])],
    };
  };

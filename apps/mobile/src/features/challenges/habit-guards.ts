import type { Command, Refusal } from '@focus/core/store/command';
import { perform } from '../../state/perform';

/** Runs a tick of today's occurrence. For a challenge's habit it is a check-in, which can be rejected. */
export async function performTick(_taskId: string, tick: Command<Refusal>): Promise<boolean> {
  return !(await perform(tick)).refused;
}

/** Asked before a task is deleted, archived or stops being a daily habit. False if the user keeps it. */
export async function confirmLeavingChallenge(_taskId: string): Promise<boolean> {
  return true;
}

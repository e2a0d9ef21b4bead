import { daysBetween, HOUR, MINUTE } from '../calendar/day';
import { dayAt, type Zone } from '../calendar/zone';
import { FILE_PREFIX } from '../files/file';
import { membersOnly, type MembersOnly } from '../membership/benefits';
import { isMember } from '../membership/member-state';
import type { Command } from '../store/command';
import { defineSlot } from '../store/slot';
import type { State } from '../store/state';

export const EXPORT_SCHEDULES = ['off', 'daily', 'weekly'] as const;
export type ExportSchedule = (typeof EXPORT_SCHEDULES)[number];

export type ExportProblem = 'no-permission' | 'not-written';

interface AutoExport {
  schedule: ExportSchedule;
  lastSuccess: { at: number; name: string } | null;
  /** Set while the last attempt is one that failed. */
  lastFailure: { at: number; problem: ExportProblem } | null;
}

export const EXPORTS_KEPT = 10;
const RETRY_AFTER = HOUR;

export const autoExport = defineSlot<AutoExport>(
  'autoExport',
  { schedule: 'off', lastSuccess: null, lastFailure: null },
  'device',
);

const update = (state: State, patch: Partial<AutoExport>): ReturnType<Command> => ({
  slots: [autoExport.set({ ...autoExport.get(state), ...patch })],
});

export const setExportSchedule =
  (schedule: ExportSchedule): Command<MembersOnly> =>
  (state, { now }) =>
    schedule === 'off' || isMember(state, now)
      ? update(state, { schedule, lastFailure: null })
      : membersOnly('export');

export const recordExport =
  (result: { name: string } | { problem: ExportProblem }): Command =>
  (state, { now }) =>
    'name' in result
      ? update(state, { lastSuccess: { at: now, ...result }, lastFailure: null })
      : update(state, { lastFailure: { at: now, ...result } });

/** A last export that a wrong clock dated in the future holds nothing back. */
export function isExportDue(state: State, now: number, zone: Zone): boolean {
  const { schedule, lastSuccess, lastFailure } = autoExport.get(state);
  if (schedule === 'off' || !isMember(state, now)) return false;
  if (lastFailure && Math.abs(now - lastFailure.at) < RETRY_AFTER) return false;
  if (!lastSuccess) return true;
  const days = daysBetween(dayAt(lastSuccess.at, zone), dayAt(now, zone));
  return days < -1 || days >= (schedule === 'daily' ? 1 : 7);
}

const EXPORT_NAME = new RegExp(`^${FILE_PREFIX}-\\d{4}-\\d\\d-\\d\\d-\\d{4}\\.zip$`);

export function exportName(now: number, zone: Zone): string {
  const local = new Date(now + zone(now) * MINUTE).toISOString();
  return `${FILE_PREFIX}-${local.slice(0, 10)}-${local.slice(11, 16).replace(':', '')}.zip`;
}

/** Which of a folder's files to delete: never the one just written, nor any that the user named. */
export const surplusExports = (names: readonly string[], newest: string): string[] =>
  names
    .filter((name) => name !== newest && EXPORT_NAME.test(name))
    .sort()
    .reverse()
    .slice(EXPORTS_KEPT - 1);

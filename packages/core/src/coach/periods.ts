/** The hours at which each part of the day begins and ends. */
export const DAY_PARTS = {
  morning: [5, 12],
  afternoon: [12, 18],
  evening: [18, 22],
  night: [22, 5],
} as const;

export type DayPart = keyof typeof DAY_PARTS;
export const PARTS = Object.keys(DAY_PARTS) as DayPart[];

export const partAt = (minute: number): DayPart =>
  PARTS.findLast((part) => minute >= DAY_PARTS[part][0] * 60) ?? 'night';

/** Weekdays are numbered from 1, Monday. */
export const DAY_GROUPS = {
  monday: [1],
  tuesday: [2],
  wednesday: [3],
  thursday: [4],
  friday: [5],
  saturday: [6],
  sunday: [7],
  workdays: [1, 2, 3, 4, 5],
  weekends: [6, 7],
} satisfies Record<string, number[]>;

export type DayGroup = keyof typeof DAY_GROUPS;
export const GROUPS = Object.keys(DAY_GROUPS) as DayGroup[];

import type { Refusal } from '../store/command';

/** Everything that is for members only. */
export const BENEFITS = [
  'sessions',
  'tasks',
  'themes',
  'customColor',
  'statistics',
  'sync',
  'leaderboard',
  'export',
] as const;

export type Benefit = (typeof BENEFITS)[number];

export type MembersOnly = Refusal<'members-only'> & { benefit: Benefit };

export const membersOnly = (benefit: Benefit): MembersOnly => ({
  refused: 'members-only',
  benefit,
});

export const STAGES = ['baby', 'youth', 'adult'] as const;
export type Stage = (typeof STAGES)[number];

export const levelOf = (xp: number): number => Math.floor(Math.sqrt(xp / 50)) + 1;

/** The total XP at which a level begins. */
export const xpForLevel = (level: number): number => 50 * (level - 1) ** 2;

export function stageOf(level: number): Stage {
  if (level >= 15) return 'adult';
  return level >= 5 ? 'youth' : 'baby';
}

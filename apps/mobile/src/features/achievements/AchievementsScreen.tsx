import type { ReactNode } from 'react';

export function AchievementsScreen(): ReactNode {
  return null;
}

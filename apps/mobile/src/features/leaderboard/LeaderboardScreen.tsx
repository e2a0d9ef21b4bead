import type { ReactNode } from 'react';

export function LeaderboardScreen(): ReactNode {
  return null;
}

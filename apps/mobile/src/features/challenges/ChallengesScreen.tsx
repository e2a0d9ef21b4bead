import type { ReactNode } from 'react';

export function ChallengesScreen(): ReactNode {
  return null;
}

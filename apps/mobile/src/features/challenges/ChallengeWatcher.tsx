import type { ReactNode } from 'react';

export function ChallengeWatcher(): ReactNode {
  return null;
}

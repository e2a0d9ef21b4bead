import type { ReactNode } from 'react';

export function BestTimeHint(): ReactNode {
  return null;
}

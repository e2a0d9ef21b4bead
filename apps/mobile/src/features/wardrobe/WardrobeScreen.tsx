import type { ReactNode } from 'react';

export function WardrobeScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function Celebrations(): ReactNode {
  return null;
}

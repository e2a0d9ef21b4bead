import type { ReactNode } from 'react';

export function TaskArchiveScreen(): ReactNode {
  return null;
}

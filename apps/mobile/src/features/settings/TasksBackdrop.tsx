import type { ReactNode } from 'react';

export function TasksBackdrop(): ReactNode {
  return null;
}

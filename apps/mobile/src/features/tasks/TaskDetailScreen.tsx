import type { ReactNode } from 'react';

export function TaskDetailScreen(): ReactNode {
  return null;
}

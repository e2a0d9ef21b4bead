import type { ReactNode } from 'react';

export function ReminderService(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function ReminderBanner(): ReactNode {
  return null;
}

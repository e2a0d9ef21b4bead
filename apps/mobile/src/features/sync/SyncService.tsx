import type { ReactNode } from 'react';

export function SyncService(): ReactNode {
  return null;
}

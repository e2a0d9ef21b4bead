import type { ReactNode } from 'react';

export function AutoExportService(): ReactNode {
  return null;
}

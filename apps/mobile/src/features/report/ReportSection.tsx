import type { ReactNode } from 'react';

export function ReportSection(): ReactNode {
  return null;
}

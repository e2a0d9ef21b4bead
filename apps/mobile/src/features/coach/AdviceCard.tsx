import type { ReactNode } from 'react';

export function AdviceCard(): ReactNode {
  return null;
}

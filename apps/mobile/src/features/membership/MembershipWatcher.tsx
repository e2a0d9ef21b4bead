import type { ReactNode } from 'react';

export function MembershipWatcher(): ReactNode {
  return null;
}

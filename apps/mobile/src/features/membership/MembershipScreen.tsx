import type { ReactNode } from 'react';

export function MembershipScreen(): ReactNode {
  return null;
}

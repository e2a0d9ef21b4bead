import type { Benefit } from '@focus/core/membership/benefits';
import { isMember } from '@focus/core/membership/member-state';
import { create } from 'zustand';
import { clock } from '../platform/clock';
import { store } from './store';

/** The benefit that was tried, while the paywall is open. */
export const usePaywall = create<{ benefit: Benefit | null }>(() => ({ benefit: null }));

export const showPaywall = (benefit: Benefit | null): void => usePaywall.setState({ benefit });

/** True for a member. For anyone else it opens the paywall. */
export function requireMember(benefit: Benefit): boolean {
  const member = isMember(store.getState(), clock.now());
  if (!member) showPaywall(benefit);
  return member;
}

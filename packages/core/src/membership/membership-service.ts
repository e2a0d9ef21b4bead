import { DAY } from '../calendar/day';
import type { Store } from '../store/store';
import { type MemberState, memberState } from './member-state';

export interface MembershipService {
  current(): Promise<MemberState | null>;
  /** Adds a challenge's days to the later of now and the current end. */
  grantReward(days: number): Promise<void>;
}

export const createLocalMembershipService = (store: Store): MembershipService => ({
  current: async () => memberState.get(store.getState()),
  async grantReward(days) {
    await store.run((state, { now }) => {
      const memberUntil = Math.max(now, memberState.get(state)?.memberUntil ?? 0) + days * DAY;
      return {
        slots: [memberState.set({ memberUntil, memberSource: 'challenge', confirmedAt: null })],
      };
    });
  },
});

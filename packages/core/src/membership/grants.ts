import { DAY } from '../calendar/day';

export type MemberSource = 'purchase' | 'challenge';

/** Days of membership, bought or earned at an instant. */
interface Grant {
  source: MemberSource;
  days: number;
  at: number;
}

export interface MemberTerm {
  memberUntil: number | null;
  /** Where the last days came from. */
  memberSource: MemberSource | null;
}

const NO_TERM: MemberTerm = { memberUntil: null, memberSource: null };

/** Each grant adds its days to the later of its own time and the end so far. */
export const termOf = (grants: readonly Grant[], before: MemberTerm = NO_TERM): MemberTerm =>
  [...grants]
    .sort((a, b) => a.at - b.at)
    .reduce<MemberTerm>(
      ({ memberUntil }, { source, days, at }) => ({
        memberUntil: Math.max(at, memberUntil ?? 0) + days * DAY,
        memberSource: source,
      }),
      { memberUntil: before.memberUntil, memberSource: before.memberSource },
    );

export const isRunning = ({ memberUntil }: MemberTerm, now: number): boolean =>
  memberUntil !== null && now < memberUntil;

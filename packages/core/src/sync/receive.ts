import { type Draft, isLater, isLive, type Stored } from '../records/record';
import type { AnyRecord } from '../records/schema';
import { DEFAULT_SETTINGS } from '../settings/settings';
import type { Change, Context } from '../store/command';
import { defineLargeSlot } from '../store/slot';
import type { Link } from './link';
import { pagesToSweep } from './orphans';
import { isSound } from './schema';
import { withoutMark } from './sync-store';

/** Records of known kinds that only a newer app can read. Each launch tries them again. */
export const heldBack = defineLargeSlot<readonly unknown[]>('sync-held-back', []);

export async function sortOut(
  records: readonly unknown[],
  breathe: () => Promise<void>,
): Promise<{ sound: AnyRecord[]; unread: unknown[] }> {
  const [sound, unread]: [AnyRecord[], unknown[]] = [[], []];
  for (const [i, record] of records.entries()) {
    if (isSound(record)) sound.push(withoutMark(record));
    else unread.push(record);
    if (i % 50 === 49) await breathe();
  }
  return { sound, unread };
}

/** Onboarding always chooses a language, so that alone is no sign of a user's own settings. */
export const isDefault = (settings: object): boolean =>
  Object.entries(DEFAULT_SETTINGS).every(
    ([name, value]) => name === 'language' || settings[name as keyof object] === value,
  );

/** Whether `a` holds something earned that `b`, made without knowing of it, would erase. */
function outranks(a: AnyRecord, b: AnyRecord): boolean {
  if (!isLive(a) || !isLive(b)) return false;
  if (a.kind === 'completion' && b.kind === 'completion') {
    return a.checkedInAt !== undefined && b.checkedInAt === undefined && b.count > 0;
  }
  if (a.kind === 'challenge' && b.kind === 'challenge') {
    return a.state === 'completed' && b.state === 'failed';
  }
  return a.kind === 'unlock' && b.kind === 'unlock' && a.at < b.at;
}

/** The later stamp wins, except over what was earned, and what onboarding made never replaces what was lived with. */
function winner(incoming: AnyRecord, held: Stored, link: Link): 'incoming' | 'held' | 'restate' {
  if (held.dirty && held.kind === 'pet' && incoming.kind === 'pet') {
    if (held.bornAt !== incoming.bornAt) return link.ownPetWins ? 'restate' : 'incoming';
  }
  if (held.dirty && held.kind === 'settings' && link.behind) {
    if (link.ownPetWins && isDefault(incoming)) return 'restate';
    if (isDefault(held)) return 'incoming';
  }
  if (held.dirty && outranks(incoming, held)) return 'incoming';
  if (held.dirty && outranks(held, incoming)) return 'restate';
  if (isLater(incoming, held)) return 'incoming';
  // The same version: taking it clears the mark, and saves sending it.
  return held.dirty && !isLater(held, incoming) ? 'incoming' : 'held';
}

/** What taking these records from the account changes, and the pages to sweep afterwards. */
export async function receive(
  records: readonly unknown[],
  link: Link,
  { history, breathe }: Context,
): Promise<Required<Pick<Change, 'write' | 'put' | 'slots'>> & { unswept: string[] }> {
  const { sound, unread } = await sortOut(records, breathe);
  const held = await history.find(sound);
  const [write, put]: [AnyRecord[], Draft[]] = [[], []];
  sound.forEach((incoming, i) => {
    const outcome = held[i] ? winner(incoming, held[i], link) : 'incoming';
    // Written even when restated, so that the new stamp is later than the account's.
    if (outcome !== 'held') write.push(incoming);
    if (outcome === 'restate') put.push(held[i]!);
  });
  const slots = unread.length
    ? [heldBack.set([...(await history.large(heldBack)), ...unread])]
    : [];
  const unswept = [...new Set([...link.unswept, ...(await pagesToSweep(write, history))])];
  return { write, put, slots, unswept };
}

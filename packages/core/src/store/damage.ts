import type { Documents } from './documents';
import { defineSlot } from './slot';
import type { Storage } from './storage';

export const ASIDE = 'aside/';

/** True from when unreadable data was set aside until the user has read the notice. */
export const damageNotice = defineSlot('damageNotice', false, 'device');

/** Moves each unreadable document to a key of its own, in the commit that would overwrite it. */
export function setAside(documents: Documents, id: string): Map<string, string | null> {
  const writes = new Map<string, string | null>();
  for (const [name, text] of documents.unreadable) {
    writes.set(`${ASIDE}${documents.keyOf(name)}/${id}`, text).set(documents.keyOf(name), null);
  }
  return writes;
}

/** Everything that was set aside, by key, for the user to keep or have repaired. */
export async function readSetAside(storage: Storage): Promise<Record<string, unknown>> {
  const keys = await storage.keys(ASIDE);
  const texts = await storage.read(keys);
  return Object.fromEntries(keys.map((key, i) => [key, texts[i]]));
}

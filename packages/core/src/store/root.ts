import { decode, encode } from './documents';
import type { Storage } from './storage';

export const ROOT = 'root';

/** The pointer to the profile in use. Every commit rewrites it. */
export interface Root {
  deviceId: string;
  profile: number;
  /** The profile that the last replacement left behind. */
  previous: number | null;
  /** Tells a window that another one has written. */
  revision: string;
}

export const profileOfKey = (key: string): number => Number.parseInt(key, 10);

/** Without a readable pointer, opens the oldest profile there is: a newer one may be half built. */
export async function readRoot(storage: Storage, newId: () => string): Promise<Root> {
  const [text] = await storage.read([ROOT]);
  const stored = text === undefined ? undefined : (decode(text, false) as Root | undefined);
  if (stored) return stored;
  const profiles = [...new Set((await storage.keys('')).map(profileOfKey).filter(Boolean))];
  const profile = profiles.length > 0 ? Math.min(...profiles) : 1;
  const previous = profiles.find((each) => each !== profile) ?? null;
  const root: Root = { deviceId: newId().slice(-12), profile, previous, revision: newId() };
  await storage.commit(new Map([[ROOT, encode(root)]]));
  return root;
}

import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';

/** For random secrets, which are too long to guess and so need no slow hash. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('hex');

export const newToken = (): string => randomBytes(32).toString('base64url');

/** One at a time bounds their memory, and leaves Node's other threads free to read files. */
const hashing = new PQueue({ concurrency: 1 });
const inTurn = <T>(work: () => Promise<T>): Promise<T> =>
  hashing.add(work, { throwOnTimeout: true });

/** Argon2id with 19 MiB and two passes, the library's default. Keyboards differ in how they compose accents. */
export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password.normalize('NFKC')));

export const isPassword = (stored: string, password: string): Promise<boolean> =>
  inTurn(() => verify(stored, password.normalize('NFKC')));

// Without 0, 1, I and O, which are misread.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** 100 random bits, as five groups of four. */
export function newRecoveryCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(32)]).join('');
  return Array.from({ length: 5 }, group).join('-');
}

export const hashRecoveryCode = (code: string): string =>
  digest(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, ''),
  );

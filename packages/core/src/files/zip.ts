import { Unzip, UnzipInflate, unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Refusal } from '../store/command';
import { forEachPiece, joinBytes, type NamedFile, type Pace, stageOf, startsWith } from './file';
import { attempt, refuse } from './refusal';

type ZipRefusal = Refusal<'damaged-zip' | 'unpacks-too-large'>;

const ZIP_ENTRIES_MAX = 10_000;

/** Small, because a piece can unpack to a thousand times its size. */
export const PACKED_PIECE = 4096;
export const PLAIN_PIECE = 16_384;

/** An empty dictionary changes nothing in the format. Without one, fflate packs the first 96 kB in one long step. */
export const DEFLATE = { level: 1, dictionary: new Uint8Array() } as const;

export const isZip = (bytes: Uint8Array): boolean =>
  startsWith(bytes, 'PK\x03\x04') || startsWith(bytes, 'PK\x05\x06');

const damaged = (): ZipRefusal => ({ refused: 'damaged-zip' });
const TOO_LARGE: ZipRefusal = { refused: 'unpacks-too-large' };

/**
 * Reads the directory at the end, which a zip that was cut short lacks. Returns the stated size of each
 * wanted entry, and the contents of those that are stored unpacked.
 */
function openDirectory(
  bytes: Uint8Array,
  wanted: RegExp,
  maxBytes: number,
): { sizes: Map<string, number>; found: Map<string, Uint8Array> } {
  const sizes = new Map<string, number>();
  let [entries, total] = [0, 0];
  const stored = unzipSync(bytes, {
    filter({ name, size, originalSize, compression }) {
      if (++entries > ZIP_ENTRIES_MAX) refuse(TOO_LARGE);
      // macOS adds a `._name` twin of each file.
      if (!wanted.test(name) || /(^|[/\\])\._/.test(name)) return false;
      if ((total += Math.max(size, originalSize)) > maxBytes) refuse(TOO_LARGE);
      if (sizes.has(name) || (compression === 0 && size !== originalSize)) refuse(damaged());
      sizes.set(name, originalSize);
      return compression === 0;
    },
  });
  return { sizes, found: new Map(Object.entries(stored)) };
}

/** Unpacks the entries that `wanted` names, at most `maxBytes` together, or refuses with a `ZipRefusal`. */
export async function readZip(
  bytes: Uint8Array,
  wanted: RegExp,
  maxBytes: number,
  pace: Pace,
): Promise<Map<string, Uint8Array>> {
  const { sizes, found } = attempt(() => openDirectory(bytes, wanted, maxBytes), damaged);
  if (found.size === sizes.size) return found;
  const waiting = new Map([...sizes].filter(([name]) => !found.has(name)));
  const unzip = new Unzip((file) => {
    const size = waiting.get(file.name);
    if (size === undefined) return;
    waiting.delete(file.name);
    const whole = new Uint8Array(size);
    let at = 0;
    file.ondata = (error, piece, last) => {
      if (error || at + piece.length > size) refuse(damaged());
      whole.set(piece, at);
      at += piece.length;
      if (last && at === size) found.set(file.name, whole);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  await forEachPiece(bytes, PACKED_PIECE, pace, (piece, last) =>
    attempt(() => unzip.push(piece, last), damaged),
  );
  if (found.size !== sizes.size) refuse(damaged());
  return found;
}

export async function writeZip(files: readonly NamedFile[], pace: Pace): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  for (const [i, { name, bytes }] of files.entries()) {
    const entry = name.endsWith('.gz') ? new ZipPassThrough(name) : new ZipDeflate(name, DEFLATE);
    zip.add(entry);
    const stage = stageOf(pace, i / files.length, (i + 1) / files.length);
    await forEachPiece(bytes, PLAIN_PIECE, stage, (piece, last) => entry.push(piece, last));
  }
  zip.end();
  return joinBytes(pieces);
}

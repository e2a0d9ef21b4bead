import { Unzip, UnzipInflate, unzipSync, Zip, ZipDeflate } from 'fflate';
import type { Refusal } from '../store/command';
import { forEachPiece, joinBytes, type NamedFile, type Pace, stageOf, startsWith } from './file';
import { attempt, refuse } from './refusal';

export type ZipRefusal = Refusal<'damaged-zip' | 'unpacks-too-large'>;

export const ZIP_ENTRIES_MAX = 10_000;

/** Small, because a piece can unpack to a thousand times its size. */
export const PACKED_PIECE = 4096;
const PLAIN_PIECE = 16_384;

export const isZip = (bytes: Uint8Array): boolean =>
  startsWith(bytes, 'PK\x03\x04') || startsWith(bytes, 'PK\x05\x06');

const damaged = (): ZipRefusal => ({ refused: 'damaged-zip' });
const TOO_LARGE: ZipRefusal = { refused: 'unpacks-too-large' };

/** The stated size of each entry, from the directory at the end. A zip that was cut short has none. */
function listEntries(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let entries = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (++entries > ZIP_ENTRIES_MAX) refuse(TOO_LARGE);
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

/** Unpacks the entries that `wanted` names, at most `maxBytes` together, or refuses with a `ZipRefusal`. */
export async function readZip(
  bytes: Uint8Array,
  wanted: RegExp,
  maxBytes: number,
  pace: Pace,
): Promise<Map<string, Uint8Array>> {
  const entries = [...attempt(() => listEntries(bytes), damaged)]
    // macOS adds a `._name` twin of each file.
    .filter(([name]) => wanted.test(name) && !/(^|[/\\])\._/.test(name));
  if (entries.reduce((sum, [, size]) => sum + size, 0) > maxBytes) refuse(TOO_LARGE);

  const sizes = new Map(entries);
  const found = new Map<string, Uint8Array>();
  const unzip = new Unzip((file) => {
    const size = sizes.get(file.name);
    if (size === undefined) return;
    if (found.has(file.name)) refuse(damaged());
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
    const entry = new ZipDeflate(name, { level: name.endsWith('.gz') ? 0 : 1 });
    zip.add(entry);
    const stage = stageOf(pace, i / files.length, (i + 1) / files.length);
    await forEachPiece(bytes, PLAIN_PIECE, stage, (piece, last) => entry.push(piece, last));
  }
  zip.end();
  return joinBytes(pieces);
}

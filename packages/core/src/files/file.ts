export interface NamedFile {
  name: string;
  /** A media type. */
  type: string;
  bytes: Uint8Array;
}

/** What long work is given, so that the screen keeps drawing and can show how far it is. */
export interface Pace {
  breathe(): Promise<void>;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

export const MEGABYTE = 1_000_000;

export const FILE_PREFIX = 'focus-timer-habit';

/** The pace of one stage of the work, which fills the bar from `from` to `to`. */
export const stageOf = (pace: Pace, from: number, to: number): Pace => ({
  breathe: pace.breathe,
  onProgress: (share) => pace.onProgress(from + share * (to - from)),
});

export const startsWith = (bytes: Uint8Array, mark: string): boolean =>
  String.fromCharCode(...bytes.subarray(0, mark.length)) === mark;

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

/** Hands over `bytes` in pieces, at least one, and breathes after each. */
export async function forEachPiece(
  bytes: Uint8Array,
  size: number,
  pace: Pace,
  take: (piece: Uint8Array, last: boolean) => void | Promise<void>,
): Promise<void> {
  for (let at = 0; at === 0 || at < bytes.length; at += size) {
    await take(bytes.subarray(at, at + size), at + size >= bytes.length);
    pace.onProgress(Math.min(1, (at + size) / bytes.length));
    await pace.breathe();
  }
}

export const SOUND_IDS = [
  'forest',
  'ocean',
  'rain',
  'stream',
  'campfire',
  'night',
  'brown',
] as const;

export type SoundId = (typeof SOUND_IDS)[number];

/**
 * Each file fades in and out over `overlapSeconds` at equal power, and a player starts it again
 * `periodSeconds` after each start. So the loop has no seam, whatever padding a decoder adds.
 */
export const SOUND_LOOP = { periodSeconds: 48, overlapSeconds: 2 };

/** Folds a decoded file's tail onto its head. The result loops as it stands. */
export function foldLoop(samples: Float32Array, sampleRate: number): Float32Array<ArrayBuffer> {
  const period = SOUND_LOOP.periodSeconds * sampleRate;
  const loop = samples.slice(0, period);
  for (let i = period; i < samples.length; i++) loop[i - period]! += samples[i]!;
  return loop;
}

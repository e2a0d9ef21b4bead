/** `blocked` is a browser waiting for a tap before it allows sound. */
export type SoundStatus = 'playing' | 'blocked' | 'failed';

export interface SoundLoop {
  setVolume(volume: number): void;
  /** Fades out. */
  stop(): void;
}

export const FADE_MS = 600;

/** Makes even steps of a volume control sound even. */
export const gainOf = (volume: number): number => volume ** 2;

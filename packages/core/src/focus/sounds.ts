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

export const TITLE_MAX = 60;
export const PET_NAME_MAX = 20;
export const NOTE_MAX = 10_000;

export type TextProblem = 'empty' | 'too-long';

/** In code points, so that an emoji or a rare hanzi counts once. */
export const lengthOf = (text: string): number => Array.from(text).length;

export function textProblem(text: string, max: number): TextProblem | null {
  const length = lengthOf(text.trim());
  if (length === 0) return 'empty';
  return length > max ? 'too-long' : null;
}

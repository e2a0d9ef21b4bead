import { lengthOf } from '../records/text';

export const NAME_LENGTH = { min: 1, max: 32 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };

export type NameProblem = 'name-empty' | 'name-too-long' | 'name-not-allowed';
export type PasswordProblem = 'password-too-short' | 'password-too-long';

/** Controls, lone surrogates, line breaks, and the marks that reverse the text beside them. */
const FORBIDDEN = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u;

/** Names with the same key look alike, and only one of them can be registered. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    // Going through upper case folds ß to ss, and both sigmas to one.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC')
    // The empty Braille cell is drawn as a space.
    .replace(/[\s\u2800]+/g, ' ')
    .trim();

export function nameProblem(name: string): NameProblem | null {
  if (lengthOf(name.trim()) > NAME_LENGTH.max) return 'name-too-long';
  if (FORBIDDEN.test(name.trim())) return 'name-not-allowed';
  return lengthOf(nameKey(name)) < NAME_LENGTH.min ? 'name-empty' : null;
}

export function passwordProblem(password: string): PasswordProblem | null {
  if (lengthOf(password) < PASSWORD_LENGTH.min) return 'password-too-short';
  return lengthOf(password) > PASSWORD_LENGTH.max ? 'password-too-long' : null;
}

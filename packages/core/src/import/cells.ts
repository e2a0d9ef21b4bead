import { lengthOf } from '../records/text';

const YES = /^(true|t|yes|y|1|wahr|vrai|verdadero|是|真)$/i;
const NO = /^(false|f|no|n|0|falsch|faux|falso|否|假)$/i;

/** True and false as apps, people and spreadsheets in several languages write them. */
export function readFlag(cell: string): boolean | null {
  const word = cell.replace(/[.,]0+$/, '');
  if (YES.test(word)) return true;
  return NO.test(word) ? false : null;
}

const GROUPED = /^[+-]?[1-9]\d{0,2}([,. '’]\d{3})+([.,]\d{1,2})?$/;
const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/**
 * A number with either decimal mark. `1,500` and `1.500` are read as thousands, for cells that hold
 * whole numbers or where only the sign matters; pass `fraction` where they are more likely 1.5.
 */
export function readNumber(cell: string, fraction = false): number | null {
  if (/^\d{1,15}$/.test(cell)) return Number(cell);
  const text = cell
    .normalize('NFKC')
    .replace('−', '-')
    .replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2');
  const grouped = GROUPED.test(text) && !(fraction && /^\d+\.\d+$/.test(text));
  const digits = grouped ? text.replace(/[,. '’](?=\d{3})/g, '') : text;
  return PLAIN.test(digits) ? Number(digits.replace(',', '.')) : null;
}

export const fits = (text: string, max: number): boolean =>
  text.length <= max || lengthOf(text) <= max;

export const shortened = (text: string, max: number): string =>
  fits(text, max)
    ? text
    : `${Array.from(text.slice(0, 2 * max))
        .slice(0, max - 1)
        .join('')
        .trimEnd()}…`;

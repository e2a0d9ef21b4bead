import Papa from 'papaparse';
import type { Pace } from '../files/file';
import { attempt } from '../files/refusal';
import { IMPORT_LIMITS, refuseImport } from './incoming';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: readonly string[];
  /** The trimmed cell under a column, or the empty string. */
  get(column: string): string;
}

export interface Table {
  /** The header's cells in the form that `columnKey` gives. */
  columns: readonly string[];
  /** Visits each row under the header that is not empty. */
  forEach(pace: Pace, visit: (row: Row) => void): Promise<void>;
}

/** How many more rows may be read. The tables of one file share it. */
export interface RowBudget {
  left: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const PIECE_CHARS = 16_384;

/** A header cell without the differences of case, spacing and punctuation that people bring to it. */
export const columnKey = (cell: string): string =>
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-?:*.,"\u200b]/g, '');

export function decodeText(bytes: Uint8Array): string {
  const text = attempt(
    () => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
    () => ({ refused: 'not-utf8' }),
  );
  // UTF-16 with no mark is valid UTF-8, with a zero beside every letter.
  if (text.includes('\0')) refuseImport({ refused: 'not-utf8' });
  return text.includes('\r')
    ? text.replace(/\r\r?\n?/g, (ends) => (ends === '\r\r' ? '\n\n' : '\n'))
    : text;
}

const parsePiece = (text: string, delimiter: string, more: boolean): Papa.ParseResult<string[]> =>
  new Papa.Parser({ delimiter, newline: '\n' }).parse(text, 0, more);

const isBlank = (cells: readonly string[]): boolean => cells.every((cell) => cell.trim() === '');

async function forEachRecord(
  text: string,
  delimiter: string,
  pace: Pace,
  visit: (cells: string[], number: number) => void,
): Promise<void> {
  let [at, size, number] = [0, PIECE_CHARS, 0];
  while (at < text.length) {
    const more = at + size < text.length;
    const { data, errors, meta } = parsePiece(text.slice(at, at + size), delimiter, more);
    // A stray quote swallows the rows after it, so nothing past it can be trusted.
    const broken = errors.find(({ row = 0 }) => !more || row < data.length);
    if (broken || size > 2 * IMPORT_LIMITS.rowChars) {
      refuseImport({ refused: 'broken-quotes', row: number + (broken?.row ?? 0) + 1 });
    }
    for (const cells of data) visit(cells, ++number);
    at = more ? at + meta.cursor : text.length;
    size = data.length === 0 ? size * 2 : PIECE_CHARS;
    pace.onProgress(at / text.length);
    await pace.breathe();
  }
}

/**
 * Finds the header under any title rows, with whichever delimiter shows it, or returns null.
 * `columnsOf` sees a row's cells, and answers with the columns if the row is the header.
 * With `headless`, the row that it accepts is the first of the data.
 */
export function findTable(
  text: string,
  budget: RowBudget,
  columnsOf: (cells: string[]) => string[] | null,
  headless = false,
): Table | null {
  const head = text.slice(0, PIECE_CHARS * 2);
  for (const delimiter of DELIMITERS) {
    const rows = parsePiece(head, delimiter, false).data.slice(0, HEADER_WITHIN_ROWS);
    for (const [index, header] of rows.entries()) {
      const columns = columnsOf(header);
      if (!columns) continue;
      const places = new Map(columns.map((column) => [column, columns.indexOf(column)]));
      return {
        columns,
        forEach: (pace, visit) =>
          forEachRecord(text, delimiter, pace, (cells, number) => {
            if (number <= (headless ? index : index + 1) || isBlank(cells)) return;
            if (--budget.left < 0) refuseImport({ refused: 'too-many-rows' });
            visit({
              number,
              cells,
              get: (column) => cells[places.get(column) ?? -1]?.trim() ?? '',
            });
          }),
      };
    }
  }
  return null;
}

/** The table whose header has all of these columns. */
export const findTableWith = (
  text: string,
  budget: RowBudget,
  needed: readonly string[],
): Table | null =>
  findTable(text, budget, (cells) => {
    const columns = cells.length < needed.length ? [] : cells.map(columnKey);
    return needed.every((column) => columns.includes(column)) ? columns : null;
  });

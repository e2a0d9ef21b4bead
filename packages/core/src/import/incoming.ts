import type { Day } from '../calendar/day';
import type { Zone } from '../calendar/zone';
import { MEGABYTE } from '../files/file';
import { refuse } from '../files/refusal';
import type { Refusal } from '../store/command';
import type { Repeat } from '../tasks/schema';
import type { DateReader } from './dates';
import type { Tally } from './tally';

export type Source = 'loop' | 'habitbull' | 'ticktick' | 'forest';

export const IMPORT_LIMITS = {
  bytes: 50 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
  rows: 250_000,
  rowChars: 1_000_000,
};

export type ImportProblem =
  | 'empty'
  | 'too-large'
  | 'unpacks-too-large'
  | 'too-many-rows'
  | 'damaged-zip'
  | 'not-utf8'
  | 'broken-quotes'
  | 'unknown-format'
  | 'missing-column'
  | 'spreadsheet'
  | 'loop-database'
  | 'loop-part'
  | 'own-backup'
  | 'several-exports'
  | 'nothing-readable'
  | 'ambiguous-dates';

/** `row` counts as a spreadsheet does. `value` is the cell or column in question. */
export type ImportRefusal = Refusal<ImportProblem> & { row?: number; value?: string };

export const refuseImport: (refusal: ImportRefusal) => never = refuse;

type Mark = 'done' | 'rest';

export interface IncomingTask {
  /** The same in every export of this task. */
  key: string;
  type: 'habit' | 'normal';
  title: string;
  note: string;
  repeat: Repeat;
  /** Null starts it on its first recorded day, or today. */
  startDate: Day | null;
  createdAt: number | null;
  archived: boolean;
  /** Each day once. */
  days: Iterable<readonly [Day, Mark]>;
}

export interface IncomingHabit extends IncomingTask {
  days: Map<Day, Mark>;
}

export interface IncomingSession {
  /** The same in every export of this session. */
  key: string;
  startedAt: number;
  endedAt: number;
  /** Minutes ahead of UTC where it started. */
  offset: number;
  completed: boolean;
  note: string;
}

/** What every source's reader produces. */
export interface Incoming {
  tasks: IncomingTask[];
  sessions: IncomingSession[];
}

/** The user's place in time. A command's context has all but the day start. */
export interface Here {
  now: number;
  today: Day;
  zone: Zone;
  dayStart: number;
}

/** What every reader is given besides its table. */
export interface Reading {
  here: Here;
  dates: DateReader;
  tally: Tally;
}

export const incomingHabit = (
  key: string,
  title: string,
  fields: Partial<IncomingHabit>,
): IncomingHabit => ({
  key,
  type: 'habit',
  title,
  note: '',
  repeat: { rule: 'daily' },
  startDate: null,
  createdAt: null,
  archived: false,
  days: new Map(),
  ...fields,
});

/** A title as part of a key: the same however its accents and spaces were written. */
export const titleKey = (title: string): string => title.normalize('NFC').replace(/\s+/g, ' ');

/** Tells apart things with one name: the second "Run" is "Run#2". */
export function createNumbering(): (key: string) => string {
  const seen = new Map<string, number>();
  return (key) => {
    const nth = (seen.get(key) ?? 0) + 1;
    seen.set(key, nth);
    return `${key}#${nth}`;
  };
}

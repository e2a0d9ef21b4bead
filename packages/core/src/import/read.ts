import { BACKUP_FORMAT } from '../backup/format';
import { type Pace, stageOf, startsWith } from '../files/file';
import { isGzip } from '../files/gzip';
import { orRefusal } from '../files/refusal';
import { isZip, readZip } from '../files/zip';
import { createDateReader, type DateOrder } from './dates';
import { type Drafts, draftsOf } from './drafts';
import { readForest } from './forest';
import { readHabitBull } from './habitbull';
import {
  type Here,
  IMPORT_LIMITS,
  type ImportRefusal,
  type Incoming,
  type Reading,
  refuseImport,
  type Source,
} from './incoming';
import { loopFilesIn, readLoop } from './loop';
import { columnKey, decodeText, type RowBudget, startsOf, type Table, tableAt } from './table';
import { type Adjustment, createTally, type Finding, type SkipReason } from './tally';
import { readTickTick } from './ticktick';

/** Everything that a file holds, whatever is already on the device. */
export interface ImportFile extends Drafts {
  source: Source;
  skipped: Finding<SkipReason, number>[];
  adjusted: Finding<Adjustment, string>[];
  refused?: undefined;
}

interface Recognised {
  source: Source;
  read(budget: RowBudget, reading: Reading, pace: Pace): Promise<Incoming>;
}

interface CsvSource {
  source: Source;
  /** Any one of these columns tells its header from the others'. */
  marks: string[];
  /** The columns that it cannot be read without. */
  needs: string[];
  read(table: Table, reading: Reading, pace: Pace): Promise<Incoming>;
}

const CSV_SOURCES: CsvSource[] = [
  {
    source: 'habitbull',
    marks: ['habitname', 'calendardate'],
    needs: ['HabitName', 'CalendarDate', 'Value'],
    read: readHabitBull,
  },
  {
    source: 'forest',
    marks: ['issuccess', 'treetype'],
    needs: ['Start Time', 'End Time', 'Is Success'],
    read: readForest,
  },
  {
    source: 'ticktick',
    marks: ['createdtime', 'completedtime', 'isallday', 'taskid'],
    needs: ['Title', 'Status'],
    read: readTickTick,
  },
];

const ZIP_ENTRIES =
  /((?<!scores)\.(csv|tsv|txt)|\.jsonl\.gz|\.db|^mimetype|^\[content_types\]\.xml)$/i;

function recogniseText(text: string): Recognised | null {
  let lacking: string | undefined;
  let isLoop = /YES_(MANUAL|AUTO)/.test(text.slice(0, 10_000));
  for (const start of startsOf(text)) {
    const columns = start.cells.map(columnKey);
    isLoop ||= columns.includes('position') && columns.includes('name');
    for (const { source, marks, needs, read } of CSV_SOURCES) {
      if (!marks.some((mark) => columns.includes(mark))) continue;
      const missing = needs.filter((name) => !columns.includes(columnKey(name)));
      if (missing.length > 0) lacking ??= missing.join(', ');
      else return { source, read: (budget, ...rest) => read(tableAt(start, budget), ...rest) };
    }
  }
  if (lacking) refuseImport({ refused: 'missing-column', value: lacking });
  return isLoop ? refuseImport({ refused: 'loop-part' }) : null;
}

async function recogniseZip(bytes: Uint8Array, pace: Pace): Promise<Recognised | null> {
  const entries = await readZip(bytes, ZIP_ENTRIES, IMPORT_LIMITS.unpackedBytes, pace);
  const holds = (pattern: RegExp): boolean =>
    [...entries.keys()].some((name) => pattern.test(name));
  if (holds(/^mimetype$|\.xml$/i)) refuseImport({ refused: 'spreadsheet' });
  if (holds(/\.gz$/i)) refuseImport({ refused: 'own-backup' });
  const loop = await loopFilesIn(entries, pace);
  if (loop) return { source: 'loop', read: (...rest) => readLoop(loop, ...rest) };
  if (holds(/\.db$/i)) refuseImport({ refused: 'loop-database' });
  const found: Recognised[] = [];
  for (const entry of entries.values()) {
    const recognised = recogniseText(await decodeText(entry, pace));
    if (recognised && found.push(recognised) > 1) refuseImport({ refused: 'several-exports' });
  }
  return found[0] ?? null;
}

async function recognise(bytes: Uint8Array, pace: Pace): Promise<Recognised | null> {
  if (bytes.length > IMPORT_LIMITS.bytes) refuseImport({ refused: 'too-large' });
  if (isZip(bytes)) return recogniseZip(bytes, pace);
  if (startsWith(bytes, 'SQLite format 3')) refuseImport({ refused: 'loop-database' });
  if (startsWith(bytes, '\xd0\xcf\x11\xe0')) refuseImport({ refused: 'spreadsheet' });
  if (isGzip(bytes) || startsWith(bytes, `{"format":"${BACKUP_FORMAT}"`)) {
    refuseImport({ refused: 'own-backup' });
  }
  const text = await decodeText(bytes, pace);
  return /\S/.test(text) ? recogniseText(text) : refuseImport({ refused: 'empty' });
}

async function readRecognised(
  recognised: Recognised,
  here: Here,
  pace: Pace,
  order?: DateOrder,
): Promise<ImportFile> {
  const dates = createDateReader(order ?? 'month-first');
  const tally = createTally();
  const budget = { left: IMPORT_LIMITS.rows };
  const incoming = await recognised.read(budget, { here, dates, tally }, stageOf(pace, 0, 0.7));
  if (!order && dates.ambiguous) {
    if (dates.proven.size !== 1) refuseImport({ refused: 'ambiguous-dates', ...dates.ambiguous });
    if (dates.proven.has('day-first')) return readRecognised(recognised, here, pace, 'day-first');
  }
  if (incoming.tasks.length + incoming.sessions.length === 0) {
    const row = tally.skipped()[0]?.examples[0];
    refuseImport(row === undefined ? { refused: 'empty' } : { refused: 'nothing-readable', row });
  }
  const { source } = recognised;
  const drafts = await draftsOf(source, incoming, here, tally, stageOf(pace, 0.7, 1));
  return { source, ...drafts, skipped: tally.skipped(), adjusted: tally.adjusted() };
}

/** Recognises a file by its contents and reads all of it. Pass `order` once the user has been asked. */
export const readImport = (
  bytes: Uint8Array,
  here: Here,
  pace: Pace,
  order?: DateOrder,
): Promise<ImportFile | ImportRefusal> =>
  orRefusal<ImportFile, ImportRefusal>(async () => {
    const recognised = await recognise(bytes, stageOf(pace, 0, 0.1));
    if (!recognised) refuseImport({ refused: 'unknown-format' });
    return readRecognised(recognised, here, stageOf(pace, 0.1, 1), order);
  });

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
import { columnKey, decodeText, findTableWith, type RowBudget, type Table } from './table';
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
  /** The columns that tell its header from any other. */
  marks: string[];
  /** The others that it cannot be read without. */
  needs: string[];
  read(table: Table, reading: Reading, pace: Pace): Promise<Incoming>;
}

const CSV_SOURCES: CsvSource[] = [
  {
    source: 'habitbull',
    marks: ['habitname'],
    needs: ['CalendarDate', 'Value'],
    read: readHabitBull,
  },
  { source: 'forest', marks: ['starttime', 'issuccess'], needs: ['End Time'], read: readForest },
  { source: 'forest', marks: ['starttime', 'treetype'], needs: ['Is Success'], read: readForest },
  { source: 'ticktick', marks: ['title', 'createdtime'], needs: ['Status'], read: readTickTick },
  { source: 'ticktick', marks: ['title', 'completedtime'], needs: ['Status'], read: readTickTick },
  { source: 'ticktick', marks: ['title', 'taskid'], needs: ['Status'], read: readTickTick },
];

const ZIP_ENTRIES =
  /((?<!scores)\.(csv|tsv|txt)|\.jsonl\.gz|\.db|^mimetype|^\[content_types\]\.xml)$/i;
const UNLIMITED = { left: Infinity };

function recogniseText(text: string): Recognised | null {
  let lacking: string | undefined;
  for (const { source, marks, needs, read } of CSV_SOURCES) {
    const columns = [...marks, ...needs.map(columnKey)];
    if (findTableWith(text, UNLIMITED, columns)) {
      return {
        source,
        read: (budget, ...rest) => read(findTableWith(text, budget, columns)!, ...rest),
      };
    }
    const table = findTableWith(text, UNLIMITED, marks);
    if (table)
      lacking ??= needs.filter((name) => !table.columns.includes(columnKey(name))).join(', ');
  }
  if (lacking) refuseImport({ refused: 'missing-column', value: lacking });
  const isLoop =
    findTableWith(text, UNLIMITED, ['position', 'name']) ??
    /YES_(MANUAL|AUTO)/.test(text.slice(0, 9999));
  return isLoop ? refuseImport({ refused: 'loop-part' }) : null;
}

async function recogniseZip(bytes: Uint8Array, pace: Pace): Promise<Recognised | null> {
  const entries = await readZip(bytes, ZIP_ENTRIES, IMPORT_LIMITS.unpackedBytes, pace);
  const holds = (pattern: RegExp): boolean =>
    [...entries.keys()].some((name) => pattern.test(name));
  if (holds(/^mimetype$|\.xml$/i)) refuseImport({ refused: 'spreadsheet' });
  if (holds(/\.gz$/i)) refuseImport({ refused: 'own-backup' });
  const loop = loopFilesIn(entries);
  if (loop) return { source: 'loop', read: (...rest) => readLoop(loop, ...rest) };
  if (holds(/\.db$/i)) refuseImport({ refused: 'loop-database' });
  const found: Recognised[] = [];
  for (const entry of entries.values()) {
    const recognised = recogniseText(decodeText(entry));
    if (recognised && found.push(recognised) > 1) refuseImport({ refused: 'several-exports' });
    await pace.breathe();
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
  const text = decodeText(bytes);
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

import type { Day } from '../calendar/day';
import { type Pace, stageOf } from '../files/file';
import { readFlag, readNumber } from './cells';
import {
  createNumbering,
  type Incoming,
  incomingHabit,
  type IncomingHabit,
  type Reading,
  refuseImport,
  titleKey,
} from './incoming';
import { fromFrequency } from './schedules';
import {
  columnKey,
  decodeText,
  findTable,
  startsOf,
  tableAt,
  type RowBudget,
  type Table,
} from './table';

interface LoopHabit {
  task: IncomingHabit;
  position: number;
  numerical: boolean;
  /** Whether a day's amount makes it done. */
  meets(amount: number): boolean;
  /** Set where the schedule changed, so that the days Loop excused stay excused. */
  restsWhenExcused: boolean;
}

/** The texts of an export: Habits.csv, the combined Checkmarks.csv, and each habit's by its number. */
interface LoopFiles {
  habits: string;
  combined: string | null;
  own: ReadonlyMap<number, string>;
}

const CODES = new Map(
  Object.entries({ yesmanual: 2, yesauto: 1, no: 0, unknown: -1, skip: 3, '': -1 }),
);
const [DONE, EXCUSED, NO_ENTRY, REST] = [2, 1, -1, 3];

/** Null if the zip is not Loop's. It may have folders around its contents. */
export async function loopFilesIn(
  entries: ReadonlyMap<string, Uint8Array>,
  pace: Pace,
): Promise<LoopFiles | null> {
  const files = new Map(
    [...entries].map(([name, bytes]) => [name.replaceAll('\\', '/').toLowerCase(), bytes]),
  );
  const lists = [...files.keys()].filter((name) => /(^|\/)habits\.csv$/.test(name));
  if (lists.length > 1) refuseImport({ refused: 'several-exports' });
  if (lists.length === 0 || files.size === 1) return null;
  const root = lists[0]!.slice(0, -'habits.csv'.length);
  const own = new Map<number, string>();
  for (const [name, bytes] of files) {
    const inside = name.startsWith(root) ? name.slice(root.length) : '';
    const number = /^(\d+)[^/]*\/checkmarks\.csv$/.exec(inside)?.[1];
    if (number) own.set(Number(number), await decodeText(bytes, pace));
  }
  const combined = files.get(`${root}checkmarks.csv`);
  return {
    habits: await decodeText(files.get(lists[0]!)!, pace),
    combined: combined ? await decodeText(combined, pace) : null,
    own,
  };
}

async function readHabits(
  table: Table,
  { tally, here }: Reading,
  pace: Pace,
): Promise<LoopHabit[]> {
  const habits: LoopHabit[] = [];
  const numbered = createNumbering();
  await table.forEach(pace, (row) => {
    const title = row.get('name');
    const position = readNumber(row.get('position'));
    if (title === '') return tally.skip('no-name', row.number);
    if (position === null) return tally.skip('bad-value', row.number);
    const times = readNumber(row.get('frequencynumerator') || row.get('numrepetitions')) ?? 0;
    const days = readNumber(row.get('frequencydenominator') || row.get('interval')) ?? 0;
    const stated = times > 0 && days > 0;
    const { repeat, exact } = fromFrequency(stated ? times : 1, stated ? days : 1, here.today);
    if (!stated) tally.adjust('assumed-daily');
    if (!exact) tally.adjust('nearest-schedule', title);
    if (row.get('category')) tally.adjust('labels');

    const target = readNumber(row.get('targetvalue'), true) ?? 0;
    const atMost = ['atmost', '1'].includes(columnKey(row.get('targettype')));
    habits.push({
      task: incomingHabit(numbered(titleKey(title)), title, {
        note: [row.get('question'), row.get('description')].filter(Boolean).join('\n'),
        repeat,
        archived: readFlag(row.get('archived')) === true,
      }),
      position,
      numerical: ['numerical', '1'].includes(columnKey(row.get('type'))),
      // A target for a week or a month says nothing about one day's share of it.
      meets: (amount) => (atMost ? amount <= target : amount > 0 && (days > 1 || amount >= target)),
      restsWhenExcused: !exact,
    });
  });
  return habits;
}

const valueOf = (cell: string): number | null =>
  CODES.get(cell) ?? readNumber(cell) ?? CODES.get(columnKey(cell)) ?? null;

function mark(habit: LoopHabit, day: Day, value: number, row: number, { tally }: Reading): void {
  const { days } = habit.task;
  const isAmount = value > REST || (habit.numerical && value === 0);
  const done = isAmount ? habit.meets(value / 1000) : value === DONE;
  const rest = value === REST || (value === EXCUSED && habit.restsWhenExcused);
  if (value > REST && !habit.numerical && value % 1000 !== 0) tally.skip('bad-value', row);
  else if (!done && !rest) tally.skip(value > REST ? 'off-target' : 'not-done');
  else if (days.has(day)) tally.skip('repeated', row);
  else {
    days.set(day, done ? 'done' : 'rest');
    if (value > REST) tally.adjust('amounts');
  }
}

function ownTable(text: string, budget: RowBudget, { dates }: Reading): Table | null {
  const table = findTable(text, budget, ['date', 'value']);
  if (table) return table;
  // Older exports have no header.
  for (const start of startsOf(text)) {
    if (!dates.read(start.cells[0]!.trim(), start.number)) continue;
    return tableAt(
      { ...start, number: start.number - 1, cells: ['Date', 'Value', 'Notes'] },
      budget,
    );
  }
  return null;
}

/** Where each habit's column is. Names with commas are sometimes unquoted, and then only order tells. */
function columnsIn({ columns }: Table, habits: readonly LoopHabit[]): Map<LoopHabit, number> {
  const names = habits.map(({ task }) => columnKey(task.title));
  const first = columns.indexOf('date') + 1;
  if (columns.slice(first).join('') === names.join('')) {
    return new Map(habits.map((habit, i) => [habit, first + i]));
  }
  const unclaimed: (string | null)[] = [...columns];
  unclaimed[first - 1] = null;
  return new Map(
    habits.map((habit, i) => {
      const place = unclaimed.indexOf(names[i]!);
      if (place >= 0) unclaimed[place] = null;
      return [habit, place];
    }),
  );
}

export async function readLoop(
  files: LoopFiles,
  budget: RowBudget,
  reading: Reading,
  pace: Pace,
): Promise<Incoming> {
  const { dates, tally } = reading;
  const list =
    findTable(files.habits, budget, ['position', 'name']) ??
    refuseImport({ refused: 'missing-column', value: 'Position, Name' });
  const habits = await readHabits(list, reading, stageOf(pace, 0, 0));

  const byPosition = new Map(habits.map((habit) => [habit.position, habit]));
  for (const [i, [position, text]] of [...files.own].entries()) {
    const habit = byPosition.get(position);
    const table = ownTable(text, budget, reading);
    if (!table && /\d/.test(text))
      refuseImport({ refused: 'missing-column', value: 'Date, Value' });
    const stage = stageOf(pace, i / files.own.size, (i + 1) / files.own.size);
    await table?.forEach(stage, (row) => {
      if (!habit) return tally.skip('no-habit');
      const day = dates.read(row.get('date'), row.number)?.day;
      const value = valueOf(row.get('value'));
      if (!day || value === null) return tally.skip(day ? 'bad-value' : 'bad-date', row.number);
      mark(habit, day, value, row.number, reading);
      if (row.get('notes')) tally.adjust('day-notes');
    });
  }

  // The combined file can miss days, so it serves only the habits that have no file of their own.
  const others = habits.filter(({ position }) => !files.own.has(position));
  if (others.length > 0 && files.combined?.trim()) {
    const table =
      findTable(files.combined, budget, ['date']) ??
      refuseImport({ refused: 'missing-column', value: 'Date' });
    const places = columnsIn(table, habits);
    await table.forEach(stageOf(pace, files.own.size > 0 ? 1 : 0, 1), (row) => {
      const day = dates.read(row.get('date'), row.number)?.day;
      if (!day) return tally.skip('bad-date', row.number);
      for (const habit of others) {
        const value = valueOf(row.cells[places.get(habit)!]?.trim() ?? '');
        if (value === NO_ENTRY) continue;
        if (--budget.left < 0) refuseImport({ refused: 'too-many-rows' });
        if (value === null) tally.skip('bad-value', row.number);
        else mark(habit, day, value, row.number, reading);
      }
    });
    for (const habit of others) {
      if (places.get(habit) === -1) tally.adjust('no-history', habit.task.title);
    }
  }
  return { tasks: habits.map(({ task }) => task), sessions: [] };
}

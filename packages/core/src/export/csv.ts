import Papa from 'papaparse';
import { FILE_PREFIX, joinBytes, type NamedFile, type Pace } from '../files/file';
import type { Session } from '../focus/schema';
import { isLive } from '../records/record';
import { monthsWith } from '../store/catalog';
import type { Query } from '../store/command';
import { finishedOn, type TaskEntry } from '../tasks/progress';
import { currentRepeat } from '../tasks/schedule';
import type { Completion, Repeat } from '../tasks/schema';

export const CSV_TABLES = ['sessions', 'tasks', 'completions'] as const;
export type CsvTable = (typeof CSV_TABLES)[number];

type Cell = string | number | boolean | null | undefined;
type Columns<T> = Record<string, (row: T, title: string | undefined) => Cell>;

/** What a spreadsheet would run, also after spaces that it trims, and in full width. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const ROWS_A_PIECE = 100;

const instant = (at: number): string => `${new Date(at).toISOString().slice(0, 19)}Z`;
const two = (n: number): string => String(n).padStart(2, '0');
const time = (minutes: number): string => `${two(Math.floor(minutes / 60))}:${two(minutes % 60)}`;

function repeatDetail(repeat: Repeat): Cell {
  if (repeat.rule === 'weekly') return repeat.weekdays.join(' ');
  if (repeat.rule === 'monthly') return repeat.monthDays.join(' ');
  return repeat.rule === 'timesPerWeek' ? repeat.times : null;
}

const SESSIONS: Columns<Session> = {
  day: (s) => s.day,
  start_time: (s) => time(s.startMinute),
  minutes: (s) => s.actualMin,
  planned_minutes: (s) => s.plannedMin,
  task: (_s, title) => title,
  mode: (s) => s.mode,
  state: (s) => s.state,
  locked: (s) => s.locked,
  coins: (s) => s.coins,
  xp: (s) => s.xp,
  source: (s) => s.source,
  note: (s) => s.note,
  started_at: (s) => instant(s.startedAt),
  ended_at: (s) => instant(s.endedAt),
  task_id: (s) => s.taskId,
  id: (s) => s.id,
};

const TASKS: Columns<TaskEntry> = {
  title: ({ task }) => task.title,
  type: ({ task }) => task.type,
  start_date: ({ task }) => task.startDate,
  repeat: ({ task }) => currentRepeat(task).rule,
  repeat_detail: ({ task }) => repeatDetail(currentRepeat(task)),
  reminder_time: ({ task }) => (task.reminderTime === null ? null : time(task.reminderTime)),
  target_count: ({ task }) => task.targetCount,
  target_minutes: ({ task }) => task.targetMinutes,
  deadline: ({ task }) => task.deadline,
  finished_on: finishedOn,
  archived: ({ task }) => task.archived,
  note: ({ task }) => task.note,
  created_at: ({ task }) => instant(task.createdAt),
  id: ({ task }) => task.id,
};

const COMPLETIONS: Columns<Completion> = {
  day: (c) => c.day,
  task: (_c, title) => title,
  status: (c) => (c.count === 0 ? 'rest' : 'done'),
  count: (c) => c.count,
  imported: (c) => c.imported === true,
  task_id: (c) => c.taskId,
};

/** One table as a file, oldest first. Export is for members, which the caller checks. */
export const exportCsv =
  (table: CsvTable, pace: Pace): Query<NamedFile> =>
  async (state, { history, date }) => {
    const encoder = new TextEncoder();
    const pieces = [encoder.encode('\uFEFF')];
    function write(rows: Cell[][]): void {
      pieces.push(encoder.encode(`${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`));
    }
    async function writeRows<T>(
      columns: Columns<T>,
      rows: readonly T[],
      titleOf?: (row: T) => string | undefined,
    ): Promise<void> {
      const cells = Object.values(columns);
      for (let at = 0; at < rows.length; at += ROWS_A_PIECE) {
        const piece = rows.slice(at, at + ROWS_A_PIECE);
        write(piece.map((row) => cells.map((cell) => cell(row, titleOf?.(row)))));
        if (table === 'tasks') pace.onProgress(at / rows.length);
        await pace.breathe();
      }
    }

    write([Object.keys({ sessions: SESSIONS, tasks: TASKS, completions: COMPLETIONS }[table])]);
    const entries = [...(await history.shelvedTasks()), ...state.tasks.values()];
    if (table === 'tasks') {
      await writeRows(
        TASKS,
        entries.sort((a, b) => a.task.createdAt - b.task.createdAt),
      );
    } else {
      const titles = new Map<string | null, string>();
      for (const { task } of entries) titles.set(task.id, task.title);
      const titleOf = (fact: Session | Completion): string | undefined => titles.get(fact.taskId);
      const months = monthsWith(state.catalog, table === 'sessions' ? 'session' : 'completion');
      for (const [i, month] of months.entries()) {
        if (table === 'sessions') {
          const rows = (await history.month('session', month)).filter(isLive);
          await writeRows(
            SESSIONS,
            rows.sort((a, b) => a.startedAt - b.startedAt),
            titleOf,
          );
        } else {
          // A tick that another device made on a task deleted here belongs to nothing.
          const rows = (await history.month('completion', month)).filter(
            (each) => isLive(each) && titles.has(each.taskId),
          );
          await writeRows(
            COMPLETIONS,
            rows.sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day)),
            titleOf,
          );
        }
        pace.onProgress((i + 1) / months.length);
      }
    }
    return {
      name: `${FILE_PREFIX}-${table}-${date}.csv`,
      type: 'text/csv',
      bytes: joinBytes(pieces),
    };
  };

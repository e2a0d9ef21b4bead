import { type Day, HOUR, MINUTE, utcDay } from '../calendar/day';
import { namedZone } from '../calendar/named-zone';
import { dayAt, minuteOfDay, type Zone } from '../calendar/zone';
import type { Pace } from '../files/file';
import { addTo } from '../store/grouping';
import { readFlag, readNumber } from './cells';
import { instantOf, type Written } from './dates';
import { type Incoming, type IncomingTask, type Reading, titleKey } from './incoming';
import { fromRule } from './schedules';
import type { Row, Table } from './table';

const UTC: Zone = () => 0;
const DONE = [1, 2];
const [OPEN, ABANDONED] = [0, -1];

function createZones(): (name: string) => Zone | null {
  const zones = new Map<string, Zone | null>();
  return (name) => {
    if (!zones.has(name)) zones.set(name, namedZone(name));
    return zones.get(name)!;
  };
}

/** An all-day date is local midnight written in UTC. With no zone named, it is the nearest midnight. */
function allDay(at: number, named: Zone | null, device: Zone): Day {
  const zone = named ?? (minuteOfDay(at, device) === 0 ? device : null);
  return zone ? dayAt(at, zone) : utcDay(at + 12 * HOUR);
}

function noteChanges(row: Row, { tally }: Reading): void {
  if (row.get('parentid')) tally.adjust('subtasks');
  if (row.get('reminder')) tally.adjust('reminders');
  if (row.get('tags') || row.get('foldername') || (readNumber(row.get('priority')) ?? 0) > 0) {
    tally.adjust('labels');
  }
}

export async function readTickTick(table: Table, reading: Reading, pace: Pace): Promise<Incoming> {
  const { dates, tally, here } = reading;
  const zoneNamed = createZones();
  const seen = new Set<string>();
  const namesakes = new Map<string, { task: IncomingTask; doneAt: number }[]>();

  await table.forEach(pace, (row) => {
    const title = row.get('title');
    if (title === '') return tally.skip('no-name', row.number);
    const status = readNumber(row.get('status')) ?? NaN;
    const done = DONE.includes(status);
    if (!done && status !== OPEN && status !== ABANDONED)
      return tally.skip('bad-value', row.number);
    const cells = [
      row.get('duedate') || row.get('startdate'),
      done ? row.get('completedtime') : '',
    ];
    const [due, completed] = cells.map((cell) => (cell ? dates.read(cell, row.number) : undefined));
    if (due === null || completed === null) return tally.skip('bad-date', row.number);
    const created = dates.read(row.get('createdtime'), row.number);
    const createdAt = created && instantOf(created, UTC);

    // In most backups `taskId` only numbers the rows, so it says nothing about the next backup.
    const taskId = row.get('taskid');
    const name = /^[0-9a-f]{20,}$/i.test(taskId)
      ? taskId
      : `${Math.floor((createdAt ?? 0) / MINUTE)} ${titleKey(title)}`;
    const identity = `${taskId} ${name} ${cells.join(' ')}`;
    if (seen.has(identity)) return tally.skip('repeated', row.number);
    seen.add(identity);

    const zone = zoneNamed(row.get('timezone'));
    const dayOf = (written: Written, dayStart = 0): Day =>
      written.seconds === null
        ? written.day
        : dayAt(instantOf(written, UTC), zone ?? here.zone, dayStart);
    const dueDay =
      due && due.seconds !== null && readFlag(row.get('isallday'))
        ? allDay(instantOf(due, UTC), zone, here.zone)
        : due && dayOf(due);
    const doneDay = !done
      ? null
      : completed
        ? dayOf(completed, here.dayStart)
        : (dueDay ?? (created ? dayOf(created) : here.today));
    const rule = status === OPEN ? row.get('repeat') : '';
    const schedule = rule ? fromRule(rule, dueDay ?? here.today) : null;

    if (schedule && !schedule.exact) tally.adjust('nearest-schedule', title);
    if (status === ABANDONED) tally.adjust('abandoned');
    if (status === OPEN && !dueDay) tally.adjust('undated');
    noteChanges(row, reading);
    const task: IncomingTask = {
      // Each finished round of a repeating task is a row of its own, beside the one that goes on.
      key: rule ? `${name} repeats` : name,
      type: 'normal',
      title,
      note: row.get('content'),
      repeat: schedule?.repeat ?? { rule: 'none' },
      startDate: dueDay ?? null,
      createdAt,
      archived: status === ABANDONED,
      days: doneDay ? [[doneDay, 'done']] : [],
    };
    const doneAt = completed ? instantOf(completed, UTC) : Number.MAX_SAFE_INTEGER;
    addTo(namesakes, task.key, { task, doneAt });
  });

  // Numbered in the order finished, which later backups only add to.
  const tasks: IncomingTask[] = [];
  for (const group of namesakes.values()) {
    for (const [i, { task }] of group.sort((a, b) => a.doneAt - b.doneAt).entries()) {
      task.key += `#${i + 1}`;
      if (tasks.push(task) % 500 === 0) await pace.breathe();
    }
  }
  return { tasks, sessions: [] };
}

import type { Pace } from '../files/file';
import { readFlag, readNumber } from './cells';
import {
  type Incoming,
  incomingHabit,
  type IncomingHabit,
  type Reading,
  titleKey,
} from './incoming';
import type { Table } from './table';

export async function readHabitBull(
  table: Table,
  { dates, tally }: Reading,
  pace: Pace,
): Promise<Incoming> {
  const habits = new Map<string, IncomingHabit>();
  await table.forEach(pace, (row) => {
    const title = row.get('habitname');
    if (title === '') return tally.skip('no-name', row.number);
    const day = dates.read(row.get('calendardate'), row.number)?.day;
    if (!day) return tally.skip('bad-date', row.number);
    const flag = readFlag(row.get('value'));
    const value = flag === null ? readNumber(row.get('value')) : Number(flag);
    if (value === null) return tally.skip('bad-value', row.number);

    const key = titleKey(title);
    let habit = habits.get(key);
    if (!habit) {
      habits.set(key, (habit = incomingHabit(key, title, {})));
      tally.adjust('assumed-daily');
      if (row.get('habitcategory')) tally.adjust('labels');
    }
    habit.note ||= row.get('habitdescription');
    if (value <= 0) return tally.skip('not-done');
    if (habit.days.has(day)) return tally.skip('repeated', row.number);
    habit.days.set(day, 'done');
    if (value !== 1) tally.adjust('amounts');
    if (row.get('commenttext')) tally.adjust('day-notes');
  });
  return { tasks: [...habits.values()], sessions: [] };
}

import type { Day } from '../calendar/day';
import type { TaskEntry } from './progress';

/** An entry keeps its identity until it changes, so a tick works a figure out for one task, not for all. */
export function remembered<T>(
  figure: (entry: TaskEntry, today: Day) => T,
): (entry: TaskEntry, today: Day) => T {
  const known = new WeakMap<TaskEntry, { today: Day; found: T }>();
  return (entry, today) => {
    const held = known.get(entry);
    if (held?.today === today) return held.found;
    const found = figure(entry, today);
    known.set(entry, { today, found });
    return found;
  };
}

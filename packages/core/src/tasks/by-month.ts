import type { Month } from '../calendar/day';

type Months<T> = Readonly<Record<Month, T>>;
type Packed = readonly [through: Month, text: string];

/**
 * A value for each month, made of numbers and dates. The latest months are plain fields. Those before
 * them are one text, so that start-up and a tick pass over ten years without parsing them.
 */
export interface ByMonth<T> {
  readonly earlier?: Packed;
  /** Never set: it carries the type of the months, which are read through this file alone. */
  readonly value?: T;
}

const PLAIN_MONTHS = 3;

const unpacked = new WeakMap<Packed, Months<unknown>>();

/** Adds later months, oldest first, without parsing what is packed already. */
function pack(packed: Packed | undefined, months: [Month, unknown][]): Packed {
  // Single quotes need no escapes inside a stored string, which keeps reading it a plain copy.
  const text = JSON.stringify(Object.fromEntries(months)).replaceAll('"', "'");
  return [months.at(-1)![0], packed ? `${packed[1].slice(0, -1)},${text.slice(1)}` : text];
}

function unpack<T>(packed: Packed): Months<T> {
  if (!unpacked.has(packed)) unpacked.set(packed, JSON.parse(packed[1].replaceAll("'", '"')));
  return unpacked.get(packed) as Months<T>;
}

const isPacked = ({ earlier }: ByMonth<unknown>, month: Month): boolean =>
  earlier !== undefined && month <= earlier[0];

export const inMonth = <T>(values: ByMonth<T>, month: Month): T | undefined =>
  (isPacked(values, month) ? unpack<T>(values.earlier!) : (values as Months<T>))[month];

function everyMonth<T>(values: ByMonth<T>): Months<T> {
  if (!values.earlier) return values as Months<T>;
  const { earlier, ...latest } = values;
  return { ...unpack<T>(earlier), ...latest };
}

/** The months that have a value, oldest first. */
export const monthsOf = (values: ByMonth<unknown>): Month[] =>
  Object.keys(everyMonth(values)).sort() as Month[];

/** In no order. */
export const valuesOf = <T>(values: ByMonth<T>): T[] => Object.values(everyMonth(values));

/** A month's new value. Undefined clears it. */
export type MonthChange<T> = readonly [Month, T | undefined];

/** Applies the changes, and packs all but the latest few months. */
export function withMonths<T>(values: ByMonth<T>, changes: readonly MonthChange<T>[]): ByMonth<T> {
  if (changes.length === 0) return values;
  const reachesBack = changes.some(([month]) => isPacked(values, month));
  const next = { ...(reachesBack ? everyMonth(values) : values) } as Record<Month, T> & ByMonth<T>;
  for (const [month, value] of changes) {
    if (value === undefined) delete next[month];
    else next[month] = value;
  }
  if (Object.keys(next).length <= PLAIN_MONTHS + (next.earlier ? 1 : 0)) return next;
  const { earlier, ...plain } = next;
  const months = Object.entries(plain).sort((a, b) => (a[0] < b[0] ? -1 : 1)) as [Month, T][];
  const latest = Object.fromEntries(months.splice(-PLAIN_MONTHS));
  return { earlier: pack(earlier, months), ...latest };
}

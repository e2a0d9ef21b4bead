/** Null where there is nothing to draw, such as a day that has not come. */
export type Value = number | null;

/** One mark in words, for a tap, a screen reader and the table. */
export interface Reading {
  name: string;
  value: string;
  /** The table leaves it out. */
  empty: boolean;
}

/** Everything about a chart but its size and colours, so that the screen and the report draw the same one. */
export interface ChartData {
  kind: 'bars' | 'lines';
  title: string;
  main: readonly Value[];
  /** Drawn behind `main`: paler bars, or a dashed line. */
  behind?: readonly Value[];
  /** The value at the top of the axis. */
  top: number;
  /** The labels of the top, middle and bottom lines. */
  axis: readonly string[];
  /** A short label under each mark. As many are shown as fit. */
  ticks: readonly string[];
  readings: readonly Reading[];
  /** The mark that is read out before any is tapped. */
  start: number;
  legend?: readonly [main: string, behind: string];
}

export interface GridData {
  title: string;
  rows: readonly { label: string; values: readonly number[] }[];
  /** One for each column. */
  ticks: readonly string[];
  /** Row by row. */
  readings: readonly Reading[];
  start: number;
}

/** Roughly: a hanzi is a square, and a digit or letter is narrower. */
export const widestLabel = (labels: readonly string[], fontSize: number): number =>
  fontSize *
  Math.max(
    ...labels.map((label) => 0.62 * label.length + 0.4 * label.replace(/[ -~]/g, '').length),
  );

/** The indices of the ticks that fit side by side. */
export function shownTicks(ticks: readonly string[], width: number, fontSize: number): number[] {
  const needed = (widestLabel(ticks, fontSize) + fontSize * 0.8) / (width / ticks.length);
  const every = Math.ceil(needed);
  return ticks.flatMap((_tick, index) => (index % every === 0 ? index : []));
}

export const barWidthFor = (count: number, width: number): number =>
  Math.min(28, (width / count) * 0.64);

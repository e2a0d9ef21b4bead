import { HEAT_LEVELS, heatScale } from '@focus/core/stats/heatmap';
import { blend, type Palette } from '../palette';
import type { GridData } from './chart-data';

export interface Shade {
  color: string;
  /** An SVG path of every cell with this shade. */
  path: string;
}

/** One path a shade, from none to most: a year is five shapes to draw, not 365. */
export function shadesOf({ rows }: GridData, cell: number, row: number, colors: Palette): Shade[] {
  const levelOf = heatScale(rows.flatMap(({ values }) => values));
  const paths = Array<string>(HEAT_LEVELS + 1).fill('');
  const round = (value: number): number => Number(value.toFixed(2));
  const [across, down] = [round(cell - 5.5), round(row - 5.5)];
  const corner = (x: number, y: number): string => `a2 2 0 0 1 ${x} ${y}`;
  const shape = `h${across}${corner(2, 2)}v${down}${corner(-2, 2)}h${-across}${corner(-2, -2)}v${-down}${corner(2, -2)}z`;
  rows.forEach(({ values }, y) =>
    values.forEach((value, x) => {
      paths[levelOf(value)] += `M${round(x * cell + 2.75)} ${round(y * row + 0.75)}${shape}`;
    }),
  );
  return paths.map((path, level) => ({
    path,
    color: level
      ? blend(colors.card, colors.accent, 0.06 + (0.94 * level) / HEAT_LEVELS)
      : colors.sunken,
  }));
}

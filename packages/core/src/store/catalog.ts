import type { Month } from '../calendar/day';
import type { MonthlyKind } from './pages';

export interface Catalog {
  /** The latest `updatedAt` that this device has made or seen. */
  stamp: number;
  /** Every page of records, with how many are not deleted and how many wait for sync. */
  pages: Readonly<Record<string, readonly [live: number, dirty: number]>>;
}

export const EMPTY_CATALOG: Catalog = { stamp: 0, pages: {} };

/** The `updatedAt` of what is put now. It never runs backward, and no two commits share one. */
export const nextStamp = (latest: number, now: number): number => Math.max(now, latest + 1);

export const pagesUnder = (catalog: Catalog, prefix: string): string[] =>
  Object.keys(catalog.pages)
    .filter((name) => name.startsWith(prefix))
    .sort();

/** The months that have a page of this kind, oldest first. */
export const monthsWith = (catalog: Catalog, kind: MonthlyKind): Month[] =>
  pagesUnder(catalog, `${kind}/`).map((name) => name.slice(-7) as Month);

export const liveCount = (catalog: Catalog, kind: MonthlyKind | 'shelf'): number =>
  pagesUnder(catalog, `${kind}/`).reduce((sum, name) => sum + catalog.pages[name]![0], 0);

export const dirtyCount = (catalog: Catalog): number =>
  Object.values(catalog.pages).reduce((sum, [, dirty]) => sum + dirty, 0);

import type { Month } from '../calendar/day';
import type { Session } from '../focus/schema';
import type { Interaction, Pet } from '../pet/schema';
import { isLive, type Stored } from '../records/record';
import { focusTimeOf, marksOf } from '../tasks/progress';
import type { Completion } from '../tasks/schema';
import { type Summaries, summarise } from '../wallet/month-summary';
import { type Catalog, EMPTY_CATALOG } from './catalog';
import type { Documents } from './documents';
import { groupBy } from './grouping';
import { isRecordPage, monthlyPage, recordsIn } from './pages';
import type { RowEdit } from './task-pages';

const taskIdOf = (record: Stored): string | null =>
  record.kind === 'completion' || record.kind === 'session' ? record.taskId : null;

function withMonth<T>(months: Readonly<Record<Month, T>>, month: Month, value?: T): typeof months {
  const next: Record<Month, T> = { ...months, [month]: value as T };
  if (value === undefined) delete next[month];
  return next;
}

/** How a changed page changes the progress of each task that `touched` names. */
export function progressEdits(
  name: string,
  page: readonly Stored[],
  touched: readonly Stored[],
): [taskId: string, RowEdit][] {
  const month = name.slice(-7) as Month;
  const taskIds = new Set(touched.flatMap((record) => taskIdOf(record) ?? []));
  const facts = groupBy(
    page.filter((record) => taskIds.has(taskIdOf(record)!) && isLive(record)),
    taskIdOf,
  );
  return [...taskIds].map((taskId) => {
    const own = facts.get(taskId);
    const edit: RowEdit = name.startsWith('session/')
      ? (row) => ({
          ...row,
          focus: withMonth(row.focus, month, own && focusTimeOf(own as Session[])),
        })
      : (row) => ({
          ...row,
          marks: withMonth(row.marks, month, own && marksOf(own as Completion[])),
        });
    return [taskId, edit];
  });
}

export const birthOf = async (documents: Documents): Promise<number> =>
  (await documents.get<Pet[]>('pet'))?.[0]?.bornAt ?? 0;

/** Summarises the months of these pages again. */
export async function updateSummaries(
  documents: Documents,
  pages: readonly string[],
  breathe: () => Promise<void>,
): Promise<void> {
  const summarised = pages.filter((name) => /^(session|interaction)\//.test(name));
  if (summarised.length === 0) return;
  const bornAt = await birthOf(documents);
  const summaries = { ...(await documents.get<Summaries>('summaries')) };
  for (const month of new Set(summarised.map((name) => name.slice(-7) as Month))) {
    const [sessions = [], interactions = []] = await documents.read<unknown[]>([
      monthlyPage('session', month),
      monthlyPage('interaction', month),
    ]);
    summaries[month] = summarise(bornAt, sessions as Session[], interactions as Interaction[]);
    await breathe();
  }
  documents.set('summaries', summaries);
}

/** Counts these pages again. `stamp` is where the stamp clock now stands. */
export async function updateCatalog(
  documents: Documents,
  names: readonly string[],
  stamp: number,
  breathe: () => Promise<void>,
): Promise<void> {
  const pages = { ...((await documents.get<Catalog>('catalog')) ?? EMPTY_CATALOG).pages };
  for (const name of names.filter(isRecordPage)) {
    let [live, dirty] = [0, 0];
    for (const record of recordsIn(name, await documents.get(name))) {
      if (!record.deleted) live++;
      if (record.dirty) dirty++;
    }
    pages[name] = [live, dirty];
    await breathe();
  }
  documents.set('catalog', { stamp, pages } satisfies Catalog);
}

/** Makes the catalog and the summaries again from the pages alone. */
export async function rebuild(
  documents: Documents,
  names: readonly string[],
  breathe: () => Promise<void>,
): Promise<void> {
  const pages = names.filter(isRecordPage);
  let stamp = 0;
  for (const name of pages) {
    for (const record of recordsIn(name, await documents.get(name))) {
      stamp = Math.max(stamp, record.updatedAt);
    }
    await breathe();
  }
  await updateCatalog(documents, pages, stamp, breathe);
  await updateSummaries(documents, pages, breathe);
}

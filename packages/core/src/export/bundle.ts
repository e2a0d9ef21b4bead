import type { Clock } from '../calendar/zone';
import { createBackup } from '../backup/create';
import { type NamedFile, type Pace, stageOf } from '../files/file';
import { writeZip } from '../files/zip';
import type { Store } from '../store/store';
import { CSV_TABLES, exportCsv } from './csv';
import { exportName } from './schedule';

/** An automatic export: the three tables to read, and a backup to restore. */
export async function createBundle(store: Store, clock: Clock, pace: Pace): Promise<NamedFile> {
  const files = [await createBackup(store, stageOf(pace, 0, 0.4))];
  for (const [i, table] of CSV_TABLES.entries()) {
    files.push(await store.query(exportCsv(table, stageOf(pace, 0.4 + i / 10, 0.5 + i / 10))));
  }
  return {
    name: exportName(clock.now(), clock.zone),
    type: 'application/zip',
    bytes: await writeZip(files, stageOf(pace, 0.7, 1)),
  };
}

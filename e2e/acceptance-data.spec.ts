import { HOUR } from '@focus/core/calendar/day';
import { sessionDraft } from '@focus/core/testing/drafts';
import { parse } from 'csv-parse/sync';
import { expect, test } from './support/app';
import { download } from './support/files';

test('10. a CSV export of 2 sessions has a header and 2 rows', async ({ app }) => {
  await app.open('/data', {
    member: true,
    prepare: ({ store, clock }) =>
      store.run(() => ({
        put: [25, 40].map((actualMin, i) =>
          sessionDraft(`s${i}`, clock.now() - (2 - i) * HOUR, clock.zone, { actualMin }),
        ),
      })),
  });
  const { name, bytes } = await download(app, 'export-sessions');
  expect(name).toBe('focus-timer-habit-sessions-2027-03-17.csv');
  expect(parse(bytes, { bom: true }).map((row) => row.slice(0, 3))).toEqual([
    ['day', 'start_time', 'minutes'],
    ['2027-03-17', '07:00', '25'],
    ['2027-03-17', '08:00', '40'],
  ]);
});

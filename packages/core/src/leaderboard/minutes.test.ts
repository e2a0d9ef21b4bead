import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../calendar/day';
import { localTime, zoneNamed } from '../testing/device';
import { sessionDraft } from '../testing/drafts';
import { isRanked, tallyMinutes } from './minutes';

const START = localTime('2027-03-17 09:00');
const NOW = START + 12 * HOUR;
const session = (startedAt, fields = {}) =>
  sessionDraft('s', startedAt, zoneNamed('Asia/Shanghai'), fields);
const minutes = (...sessions) => Object.fromEntries(tallyMinutes(sessions, NOW).minutesByWeek);

test.each([
  { source: 'manual' },
  { source: 'import' },
  { xp: 0 },
  { deleted: true },
  { day: '2027-03-21' },
])('a session with %j does not count', (fields) =>
  expect([session(START), session(START, fields)].map(isRanked)).toEqual([true, false]),
);

test('a session counts no more than it paid, lasted, or was shortened to', () => {
  expect(minutes(session(START, { xp: 10 }))).toEqual({ '2027-W11': 10 });
  expect(minutes(session(START, { actualMin: 9000, endedAt: START + 30 * MINUTE }))).toEqual({
    '2027-W11': 30,
  });
  expect(minutes(session(START, { actualMin: 12, xp: 25, endedAt: START + HOUR }))).toEqual({
    '2027-W11': 12,
  });
});

test('a session across Sunday midnight belongs to the week in which it started', () => {
  expect(minutes(session(localTime('2027-03-14 23:50')))).toEqual({ '2027-W10': 25 });
});

test('a session that has not ended yet counts from its end', () => {
  expect(tallyMinutes([session(NOW - MINUTE)], NOW)).toEqual({
    minutesByWeek: new Map(),
    changesAt: NOW + 24 * MINUTE,
  });
});

test('overlapping sessions count each minute once', () => {
  const spans = fc.array(fc.tuple(fc.nat(400), fc.integer({ min: 5, max: 180 })), { minLength: 1 });
  fc.assert(
    fc.property(spans, (all) => {
      const covered = new Set(
        all.flatMap(([from, length]) => Array.from({ length }, (_, i) => from + i)),
      );
      const sessions = all.map(([from, actualMin]) =>
        session(START + from * MINUTE, { actualMin }),
      );
      expect(minutes(...sessions)).toEqual({ '2027-W11': covered.size });
    }),
  );
});

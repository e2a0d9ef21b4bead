import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths } from '../calendar/day';
import { inMonth, monthsOf, valuesOf, withMonths } from './by-month';

const MONTHS = Array.from({ length: 14 }, (_, i) => addMonths('2026-06', i));
const change = fc.tuple(
  fc.constantFrom(...MONTHS),
  fc.option(fc.tuple(fc.nat(), fc.constant('2026-06-01')), { nil: undefined }),
);

test('stored months read like a map, however they were changed', () =>
  fc.assert(
    fc.property(fc.array(fc.array(change)), (commits) => {
      const expected = new Map(commits.flat());
      const values = commits.reduce(
        (held, changes) => JSON.parse(JSON.stringify(withMonths(held, changes))),
        {},
      );
      const filled = MONTHS.filter((month) => expected.get(month));
      expect(MONTHS.map((month) => inMonth(values, month))).toEqual(
        MONTHS.map((month) => expected.get(month)),
      );
      expect(monthsOf(values)).toEqual(filled);
      expect(valuesOf(values)).toHaveLength(filled.length);
    }),
  ));

test('months that 0.1.0 stored as plain fields are read, and packed by the next change', () => {
  const plain = Object.fromEntries(MONTHS.map((month, i) => [month, [i]]));
  const changed = withMonths(plain, [['2027-07', [99]]]);
  expect(Object.keys(changed)).toEqual(['earlier', '2027-05', '2027-06', '2027-07']);
  expect([inMonth(plain, '2026-08'), inMonth(changed, '2026-08')]).toEqual([[2], [2]]);
});

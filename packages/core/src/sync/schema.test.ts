import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateHistory, HISTORIES } from '../testing/histories';
import { compileIsSound, isSound } from './schema';

const records = generateHistory(HISTORIES.light, { seed: 1, now: 1.8e12, zone: () => 0 }).map(
  (draft) => ({ ...draft, updatedAt: 1, deviceId: 'a' }),
);
const compiled = compileIsSound();

test('the server’s check accepts a whole history', () => {
  expect(records.filter((record) => !compiled(record))).toEqual([]);
});

test('the server’s check agrees with the app’s about a record with one field changed', () => {
  const oddities = fc.constantFrom(undefined, -1, 0.5, 2 ** 53, '2027-02-30', 'x'.repeat(161));
  fc.assert(
    fc.property(
      fc.constantFrom(...records),
      fc.nat(),
      fc.oneof(oddities, fc.jsonValue({ maxDepth: 2 })),
      (record, position, value) => {
        const fields = Object.keys(record);
        const changed = { ...record, [fields[position % fields.length]!]: value };
        expect(compiled(changed)).toBe(isSound(changed));
      },
    ),
    { numRuns: 2000 },
  );
});

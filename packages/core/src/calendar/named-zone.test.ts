import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { namedZone } from './named-zone';

const NAMES = ['UTC', 'Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Chatham'];

test('a named zone has the offset that @date-fns/tz finds', () => {
  const instants = fc.integer({ min: 0, max: Date.UTC(2040, 0) });
  for (const name of NAMES) {
    const zone = namedZone(name)!;
    fc.assert(fc.property(instants, (at) => zone(at) === tzOffset(name, new Date(at))));
  }
});

test('the offset changes at the very minute at which summer time begins', () => {
  const zone = namedZone('Europe/Berlin')!;
  const change = Date.parse('2027-03-28T01:00Z');
  expect([change - 1, change, change + 86_400_000].map(zone)).toEqual([60, 120, 120]);
});

test('an unknown or empty name is no zone', () => {
  expect([namedZone('Mars/Olympus'), namedZone('')]).toEqual([null, null]);
});

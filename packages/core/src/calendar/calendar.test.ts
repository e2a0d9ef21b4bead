import { expect, test } from 'vitest';
import { zoneNamed } from '../testing/device';
import { addDays, addMonths, daysInMonth, isDay, isoWeekOf } from './day';
import { dayAt, instantAt } from './zone';

test('weeks belong to their ISO week-year', () => {
  expect(['2027-01-03', '2027-01-04', '2024-12-30'].map(isoWeekOf)).toEqual([
    '2026-W53',
    '2027-W01',
    '2025-W01',
  ]);
});

test('days and months follow the calendar', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addMonths('2027-01', -1)).toBe('2026-12');
  expect(['2027-02', '2028-02'].map(daysInMonth)).toEqual([28, 29]);
  expect(['2027-02-28', '2027-02-30', '2027-2-3'].map(isDay)).toEqual([true, false, false]);
});

test('a day that starts at 03:00 still holds 01:30 of the next date', () => {
  expect(dayAt(Date.parse('2027-03-02T01:30+08:00'), zoneNamed('Asia/Shanghai'), 180)).toBe(
    '2027-03-01',
  );
});

test('a skipped time falls just after the change, and a repeated time falls the first time', () => {
  const sydney = zoneNamed('Australia/Sydney');
  expect(instantAt('2027-10-03', 150, sydney)).toBe(Date.parse('2027-10-03T03:30+11:00'));
  expect(instantAt('2027-04-04', 150, sydney)).toBe(Date.parse('2027-04-04T02:30+11:00'));
});

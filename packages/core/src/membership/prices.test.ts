import { expect, test } from 'vitest';
import { formatPrice, savingOf } from './prices';

test('a price is written from the currency’s smallest unit', () => {
  expect(formatPrice({ amount: 299, currency: 'usd' }, 'en')).toBe('$2.99');
  expect(formatPrice({ amount: 1200, currency: 'cny' }, 'zh')).toBe('¥12.00');
  expect(formatPrice({ amount: 450, currency: 'jpy' }, 'en')).toBe('¥450');
});

test('a saving is measured against the dearest day, and never rounded up', () => {
  const plans = [
    { days: 30, amount: 300 },
    { days: 90, amount: 600 },
    { days: 365, amount: 1826 },
  ];
  expect(plans.map((plan) => savingOf(plan, plans))).toEqual([0, 33, 49]);
});

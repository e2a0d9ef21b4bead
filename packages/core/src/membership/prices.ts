import type { Language } from '../settings/settings';
import type { Price } from './schema';

export function formatPrice(
  { amount, currency }: Pick<Price, 'amount' | 'currency'>,
  language: Language,
): string {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: currency.toUpperCase(),
  });
  return format.format(amount / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2));
}

/** How much cheaper a day is than on the dearest plan, in whole percent, rounded down. */
export function savingOf(price: Price, all: readonly Price[]): number {
  const dearest = all.reduce((a, b) => (b.amount * a.days > a.amount * b.days ? b : a), price);
  const full = dearest.amount * price.days;
  return Math.floor((100 * (full - price.amount * dearest.days)) / full);
}

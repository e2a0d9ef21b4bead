import { type Day, weekdayOf } from '@focus/core/calendar/day';
import type { Efficiency } from '@focus/core/stats/efficiency';
import type { Language } from '@focus/core/settings/settings';
import { dateText } from '../../i18n/dates';
import { efficiencyText } from './text';

/** More than this a day is no advice to give a tired person. */
const SENSIBLE_DAILY_MINUTES = 150;

/** How to lift the weakest part of the score. */
export function suggestionFor(
  { score, parts, weakest }: Efficiency,
  today: Day,
  language: Language,
): string {
  const t = efficiencyText[language];
  if (score === null) return t.noData;
  if (weakest === null) return t.full;
  const { value, outOf } = parts[weakest];
  const left = outOf - value;
  if (weakest === 'tasks') return outOf === 0 ? t.plan : t.finish(left);
  if (weakest === 'sessions') return outOf === 0 ? t.begin : t.shorten(left);
  const { duration } = dateText[language];
  const daily = Math.ceil(left / (8 - weekdayOf(today)));
  return daily > SENSIBLE_DAILY_MINUTES ? t.addOne : t.add(duration(left), duration(daily));
}

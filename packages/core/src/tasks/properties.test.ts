import * as fc from 'fast-check';
import rrule from 'rrule';
import { describe, expect, test } from 'vitest';
import { addDays, daysIn, HOUR, mondayOf, monthOf } from '../calendar/day';
import { dayAt } from '../calendar/zone';
import { zoneNamed } from '../testing/device';
import { entryOf } from '../testing/task-entries';
import { fieldsOf, formOf } from './form';
import { completionRate, countOccurrences, occurrencesIn } from './occurrences';
import { edited, withArchived } from './revision';
import { isScheduled, latestRepeat, nextRepeat } from './schedule';
import { taskSchema } from './schema';
import { standingOf } from './standing';
import { bestStreak, currentStreak } from './streak';

const { RRule, RRuleSet } = rrule;

const anyDay = fc.integer({ min: 0, max: 900 }).map((count) => addDays('2026-11-01', count));
const someOf = (max) =>
  fc
    .uniqueArray(fc.integer({ min: 1, max }), { minLength: 1, maxLength: 5 })
    .map((list) => list.sort((a, b) => a - b));
const fixedRule = fc.oneof(
  fc.constant({ rule: 'daily' }),
  someOf(7).map((weekdays) => ({ rule: 'weekly', weekdays })),
  someOf(31).map((monthDays) => ({ rule: 'monthly', monthDays })),
  fc.constant({ rule: 'monthly', monthDays: [30, 31] }),
);
const anyRule = fc.oneof(
  fixedRule,
  fc.integer({ min: 1, max: 7 }).map((times) => ({ rule: 'timesPerWeek', times })),
);

/** The days of a rule by the rrule package. "The 31st, or else the last day" is a set position there. */
function oracleDays(repeat, from, to) {
  const span = { dtstart: new Date(from), until: new Date(to) };
  const set = new RRuleSet();
  if (repeat.rule === 'weekly') {
    set.rrule(
      new RRule({ ...span, freq: RRule.WEEKLY, byweekday: repeat.weekdays.map((n) => n - 1) }),
    );
  } else if (repeat.rule === 'monthly') {
    for (const date of repeat.monthDays) {
      const bymonthday = date < 28 ? [date] : [28, 29, 30, 31].filter((each) => each <= date);
      set.rrule(new RRule({ ...span, freq: RRule.MONTHLY, bymonthday, bysetpos: -1 }));
    }
  } else set.rrule(new RRule({ ...span, freq: RRule.DAILY }));
  return [...new Set(set.all().map((date) => date.toISOString().slice(0, 10)))];
}

describe('repeats agree with rrule', () => {
  test('on every day of two years, forward and backward', () => {
    fc.assert(
      fc.property(fixedRule, anyDay, fc.nat(600), (repeat, start, offset) => {
        const { task } = entryOf(start, { repeat });
        const end = addDays(start, 730);
        const expected = oracleDays(repeat, start, end);
        const days = daysIn({ from: addDays(start, -40), to: end });
        expect(days.filter((day) => isScheduled(task, day))).toEqual(expected);
        const day = days[offset];
        expect(nextRepeat(task, day)).toBe(expected.find((each) => each > day));
        expect(latestRepeat(task, day)).toBe(expected.findLast((each) => each <= day) ?? null);
      }),
      { numRuns: 60 },
    );
  });

  test.each([
    ['Europe/Berlin', '2027-03-20'],
    ['America/New_York', '2027-10-30'],
    ['Australia/Lord_Howe', '2027-09-25'],
    ['America/Santiago', '2027-08-28'],
  ])('hour by hour through the clock change in %s', (timeZone, start) => {
    const format = new Intl.DateTimeFormat('en-CA', { timeZone });
    const hours = Array.from({ length: 16 * 24 }, (_, i) => Date.parse(start) + i * HOUR);
    const days = hours.map((at) => [format.format(at), dayAt(at, zoneNamed(timeZone))]);
    fc.assert(
      fc.property(fixedRule, (repeat) => {
        const entry = entryOf(start, { type: 'habit', repeat });
        const expected = oracleDays(repeat, start, addDays(start, 20));
        expect(days.map(([, day]) => standingOf(entry, day).group === 'today')).toEqual(
          days.map(([date]) => expected.includes(date)),
        );
      }),
      { numRuns: 25 },
    );
  });
});

/** A start, a day's ticks for each day from a week before it, and a today somewhere among them. */
const historyOf = (tick) =>
  fc
    .tuple(anyDay, fc.array(tick, { minLength: 20, maxLength: 140, size: 'max' }), fc.nat(12))
    .map(([start, list, back]) => ({
      start,
      today: addDays(start, list.length - 8 - back),
      ticks: Object.fromEntries(
        list.flatMap((count, i) => (count === null ? [] : [[addDays(start, i - 7), count]])),
      ),
    }));
const habitHistory = historyOf(fc.constantFrom(1, 1, 1, 1, 1, 1, 0, null, null));
const goalHistory = historyOf(fc.constantFrom(1, 1, 2, 3, 0, null, null, null));

/** The figures for a list of wins and losses, oldest first. */
function figuresOf(results) {
  const runs = results
    .map(Number)
    .join('')
    .split('0')
    .map((run) => run.length);
  return { current: runs.at(-1), best: Math.max(...runs) };
}

function expectFigures(entry, today, results) {
  expect(completionRate(entry, today)).toMatchObject({
    done: results.filter(Boolean).length,
    due: results.length,
  });
  expect({ current: currentStreak(entry, today), best: bestStreak(entry, today) }).toEqual(
    figuresOf(results),
  );
}

describe('rates and streaks agree with a day-by-day count', () => {
  test('for a habit whose schedule changed', () => {
    fc.assert(
      fc.property(
        habitHistory,
        fixedRule,
        fixedRule,
        fc.integer({ min: 1, max: 90 }),
        ({ start, today, ticks }, first, second, after) => {
          const changed = addDays(start, after);
          const schedules = [
            { from: start, repeat: first },
            { from: changed, repeat: second },
          ];
          const results = [
            ...oracleDays(first, start, addDays(changed, -1)),
            ...oracleDays(second, changed, today),
          ]
            .filter((day) => ticks[day] !== 0 && (day < today || (day === today && ticks[day])))
            .map((day) => ticks[day] > 0);
          expectFigures(entryOf(start, { type: 'habit', schedules }, ticks), today, results);
        },
      ),
      { numRuns: 200 },
    );
  });

  test('for a repeating goal or task, whose ticks count until its next day', () => {
    fc.assert(
      fc.property(
        goalHistory,
        fixedRule,
        fc.option(fc.integer({ min: 1, max: 6 }), { freq: 2 }),
        ({ start, today, ticks }, repeat, targetCount) => {
          const type = targetCount === null ? 'normal' : 'goal';
          const days = oracleDays(repeat, start, addDays(today, 70));
          const results = days.flatMap((day, i) => {
            if (day > today || ticks[day] === 0) return [];
            const sum = daysIn({ from: day, to: addDays(days[i + 1], -1) })
              .filter((each) => each <= today)
              .reduce((total, each) => total + (ticks[each] ?? 0), 0);
            if (sum >= (targetCount ?? 1)) return [true];
            return (type === 'goal' ? days[i + 1] <= today : day < today) ? [false] : [];
          });
          expectFigures(entryOf(start, { type, repeat, targetCount }, ticks), today, results);
        },
      ),
      { numRuns: 200 },
    );
  });

  test('for a habit that is done N times a week', () => {
    fc.assert(
      fc.property(
        habitHistory,
        fc.integer({ min: 1, max: 7 }),
        ({ start, today, ticks }, times) => {
          let [done, due] = [0, 0];
          const weeks = [];
          for (let monday = mondayOf(start); monday <= today; monday = addDays(monday, 7)) {
            const free = daysIn({ from: monday, to: addDays(monday, 6) }).filter(
              (day) => day >= start && ticks[day] !== 0,
            );
            const quota = Math.ceil((times * free.length) / 7);
            const made = Math.min(quota, free.filter((day) => day <= today && ticks[day]).length);
            const chances = free.filter(
              (day) => day > today || (day === today && !ticks[day]),
            ).length;
            done += made;
            due += Math.max(made, quota - chances);
            if (quota > 0 && (made === quota || monday < mondayOf(today)))
              weeks.push(made === quota);
          }
          const entry = entryOf(
            start,
            { type: 'habit', repeat: { rule: 'timesPerWeek', times } },
            ticks,
          );
          expect(completionRate(entry, today)).toMatchObject({ done, due });
          expect({ current: currentStreak(entry, today), best: bestStreak(entry, today) }).toEqual(
            figuresOf(weeks),
          );
        },
      ),
      { numRuns: 300 },
    );
  });
});

test('the months of a history add up to the whole, listed or counted', () => {
  fc.assert(
    fc.property(habitHistory, anyRule, ({ start, today, ticks }, repeat) => {
      const entry = entryOf(start, { type: 'habit', repeat }, ticks);
      const whole = countOccurrences(entry, { from: start, to: today }, today);
      const parts = [...new Set(daysIn({ from: start, to: today }).map(monthOf))].flatMap(
        (month) => [
          ...occurrencesIn(entry, { from: `${month}-01`, to: `${month}-10` }, today),
          ...occurrencesIn(entry, { from: `${month}-11`, to: `${month}-31` }, today),
        ],
      );
      for (const state of ['done', 'missed', 'open']) {
        expect(parts.filter((each) => each.state === state)).toHaveLength(whole[state]);
      }
    }),
  );
});

test('no run of edits, archiving and bringing back rewrites a habit’s past', () => {
  const step = fc.tuple(
    fc.nat(15),
    fc.oneof(
      anyRule.map((repeat) => ({ type: 'habit', repeat })),
      fixedRule.map((repeat) => ({ type: 'goal', targetCount: '3', repeat })),
      fc.constant({ type: 'normal', repeat: { rule: 'none' } }),
      fc.constant('archive'),
    ),
  );
  fc.assert(
    fc.property(
      habitHistory,
      anyRule,
      fc.array(step, { maxLength: 8 }),
      ({ start, ticks }, repeat, steps) => {
        let entry = entryOf(start, { type: 'habit', repeat }, ticks);
        let today = addDays(start, 1);
        const habitDays = ({ task }, day) =>
          (task.schedules.findLast(({ from }) => from <= day)?.was?.type ?? task.type) === 'habit';
        for (const [wait, edit] of steps) {
          today = addDays(today, wait);
          const past = (each) =>
            occurrencesIn(each, { from: start, to: addDays(today, -1) }, today)
              .filter(({ day }) => habitDays(each, day))
              .sort((a, b) => a.day.localeCompare(b.day));
          const before = past(entry);
          const form = { ...formOf(entry.task), ...edit };
          if (form.repeat.rule === 'none') form.startDate = today;
          const task =
            edit === 'archive'
              ? withArchived(entry, !entry.task.archived, today)
              : edited(entry.task, fieldsOf(form), today);
          entry = { ...entry, task };
          expect(past(entry)).toEqual(before);
          taskSchema.parse({ ...task, updatedAt: 0, deviceId: 'a' });
        }
      },
    ),
    { numRuns: 400 },
  );
});

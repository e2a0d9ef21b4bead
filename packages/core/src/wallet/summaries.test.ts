import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, HOUR } from '../calendar/day';
import { focusStreak } from '../focus/streak';
import { ACTIONS, INTERACTIONS } from '../pet/interactions';
import { petStatus } from '../pet/status';
import { createDevice } from '../testing/device';
import { sessionDraft } from '../testing/drafts';
import { coinsOf } from './wallet';

const timeOf = (fact) => fact.at ?? fact.startedAt;

/** The rules of the pet, one step at a time. */
function replay(facts, bornAt, now) {
  const bars = {
    health: 80,
    happiness: 80,
    energy: 80,
    cleanliness: 80,
    intelligence: 10,
    loyalty: 10,
  };
  const steps = [...facts];
  for (let at = bornAt + 6 * HOUR; at <= now; at += 6 * HOUR) {
    steps.push({ id: '', at, effect: { health: -3, happiness: -3, cleanliness: -3 } });
  }
  const due = steps.filter((step) => timeOf(step) <= now);
  due.sort((a, b) => timeOf(a) - timeOf(b) || (a.id < b.id ? -1 : 1));
  for (const { effect } of due) {
    for (const [bar, add] of Object.entries(effect))
      bars[bar] = Math.min(100, Math.max(0, bars[bar] + add));
  }
  return { attributes: bars, xp: due.reduce((sum, step) => sum + (step.xp ?? 0), 0) };
}

// Most facts fall in the days around the end of March, where pages, zones and months disagree.
const hour = fc.oneof(
  fc.integer({ min: 24 * 27, max: 24 * 35 }),
  fc.integer({ min: -24 * 100, max: 24 * 160 }),
);
const fact = fc.record({
  hour,
  what: fc.oneof(fc.constantFrom(...ACTIONS), fc.integer({ min: 1, max: 90 })),
});
const zone = fc.constantFrom(
  'Asia/Shanghai',
  'Pacific/Kiritimati',
  'America/Los_Angeles',
  'Europe/Berlin',
);

test('summaries kept up step by step equal a replay, with late and future-dated facts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fact, { maxLength: 60, size: 'max' }),
      hour,
      hour,
      zone,
      fc.option(hour),
      async (plan, writtenHour, nowHour, zone, rebirth) => {
        const device = await createDevice({ at: '2027-03-01 00:00', zone });
        const start = device.clock.now();
        const facts = plan.map(({ hour, what }, i) =>
          typeof what === 'number'
            ? sessionDraft(`s${i}`, start + hour * HOUR, device.clock.zone, { actualMin: what })
            : {
                kind: 'interaction',
                id: `i${i}`,
                action: what,
                at: start + hour * HOUR,
                ...INTERACTIONS[what],
              },
        );
        // Old months are folded as the facts arrive, and the clock may then go back among them.
        device.setTime(start + writtenHour * HOUR);
        for (const each of facts) await device.store.run(() => ({ put: [each] }));
        const bornAt = start + (rebirth ?? 0) * HOUR;
        await device.store.run(({ pet }) => ({ put: [{ ...pet, bornAt }] }));
        device.setTime(start + nowHour * HOUR);
        await device.restart();

        const state = device.store.getState();
        expect(petStatus(state, device.clock.now())).toMatchObject(
          replay(facts, bornAt, device.clock.now()),
        );
        expect(coinsOf(state)).toBe(
          Math.max(
            0,
            facts.reduce((sum, each) => sum + (each.coins ?? -each.cost), 0),
          ),
        );
        const days = new Set(facts.filter((each) => each.xp > 0).map((each) => each.day));
        const last = days.has(device.today()) ? device.today() : addDays(device.today(), -1);
        let streak = 0;
        while (days.has(addDays(last, -streak))) streak++;
        expect(focusStreak(state.summaries, device.today())).toBe(streak);
      },
    ),
    { numRuns: 150 },
  ));

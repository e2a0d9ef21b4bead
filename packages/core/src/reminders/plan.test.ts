import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, daysBetween, MINUTE } from '../calendar/day';
import { dayAt, minuteOfDay } from '../calendar/zone';
import { changeSettings } from '../settings/settings';
import { deleteTask, setArchived } from '../tasks/commands';
import { blankForm } from '../tasks/form';
import { isScheduled } from '../tasks/schedule';
import { reopen, setRest } from '../tasks/ticks';
import { zoneNamed } from '../testing/device';
import { sessionDraft, taskDraft } from '../testing/drafts';
import { entryOf } from '../testing/task-entries';
import { createTaskUser } from '../testing/task-user';
import { planReminders, stillWanted } from './plan';
import { previewReminder } from './preview';
import { snoozeReminder } from './snooze';

const planOf = ({ store, clock }) => planReminders(store.getState(), clock.now(), clock.zone);

/** The first reminders, as that zone's wall clock shows them. */
const timesIn = (user, count, timeZone = 'Asia/Shanghai') =>
  planOf(user)
    .slice(0, count)
    .map(({ at }) => new Date(at).toLocaleString('sv', { timeZone }).slice(5, 16));

test('in Sydney, 02:30 rings once on the day that lacks it, and at 02:30 the next', async () => {
  const user = await createTaskUser({ zone: 'Australia/Sydney', at: '2027-10-02 09:00' });
  await user.add({ reminderTime: 150 });
  expect(timesIn(user, 2, 'Australia/Sydney')).toEqual(['10-03 03:30', '10-04 02:30']);
});

test('after a move to London, 15:00 is London’s, once a day', async () => {
  const user = await createTaskUser();
  await user.add({ reminderTime: 900 });
  const [before] = planOf(user);
  user.travelTo('Europe/London');
  expect(timesIn(user, 2, 'Europe/London')).toEqual(['03-01 15:00', '03-02 15:00']);
  expect(planOf(user)[0].id).toBe(before.id);
});

test('a restore brings its reminders, with no task edited', async () => {
  const user = await createTaskUser();
  const task = taskDraft('a', '2027-01-01', { type: 'habit', reminderTime: 1200 });
  await user.store.replace((add) => add({ write: [{ ...task, updatedAt: 1, deviceId: 'old' }] }));
  expect(timesIn(user, 1)).toEqual(['03-01 20:00']);
});

test('14 habits on 5 weekdays make 60 reminders, soonest first, that last for weeks', async () => {
  const user = await createTaskUser({ at: '2027-03-01 06:00' });
  const repeat = { rule: 'weekly', weekdays: [1, 2, 3, 4, 5] };
  await user.store.run(() => ({
    put: Array.from({ length: 14 }, (_, i) =>
      taskDraft(`h${i}`, '2027-03-01', { type: 'habit', repeat, reminderTime: 1200 - i * 30 }),
    ),
  }));
  const plan = planOf(user);
  expect(plan).toHaveLength(60);
  expect(plan.map(({ at }) => at)).toEqual(plan.map(({ at }) => at).sort((a, b) => a - b));
  expect(plan.slice(0, 14).map(({ tasks }) => tasks.map(({ id }) => id).join())).toEqual(
    Array.from({ length: 14 }, (_, i) => `h${13 - i}`),
  );
  expect(plan.at(-1)).toMatchObject({ last: true, tasks: { length: 14 } });
  expect(daysBetween('2027-03-01', plan.at(-1).day)).toBeGreaterThan(35);
});

test('ticked at 08:00, a 20:00 reminder waits for tomorrow, and returns with an untick', async () => {
  const user = await createTaskUser({ at: '2027-03-01 08:00' });
  const id = await user.add({ reminderTime: 1200 });
  await user.tick(id);
  expect(timesIn(user, 1)).toEqual(['03-02 20:00']);
  await user.store.run(reopen(id));
  expect(timesIn(user, 1)).toEqual(['03-01 20:00']);
});

test('nothing rings for what is done, resting, archived or deleted', async () => {
  const user = await createTaskUser();
  const reminderTime = 1200;
  await user.tick(await user.add({ type: 'normal', startDate: '2027-03-09', reminderTime }));
  await user.store.run(setArchived(await user.add({ reminderTime }), true));
  await user.store.run(deleteTask(await user.add({ reminderTime })));
  expect(planOf(user)).toEqual([]);
  await user.store.run(setRest(await user.add({ reminderTime }), '2027-03-02', true));
  expect(timesIn(user, 2)).toEqual(['03-01 20:00', '03-03 20:00']);
});

test('a one-off task rings once, on its due date, however far off', async () => {
  const user = await createTaskUser();
  await user.add({ type: 'normal', startDate: '2029-06-07', reminderTime: 480 });
  expect(timesIn(user, 60)).toEqual(['06-07 08:00']);
});

test('a goal rings daily until its deadline, and not on a day whose share is done', async () => {
  const user = await createTaskUser();
  const taskId = await user.add({
    type: 'goal',
    measure: 'time',
    targetHours: '1',
    deadline: '2027-03-03',
    reminderTime: 1200,
  });
  expect(timesIn(user, 60)).toEqual(['03-01 20:00', '03-02 20:00', '03-03 20:00']);
  await user.store.run((_, { now, zone }) => ({ put: [sessionDraft('s', now, zone, { taskId })] }));
  expect(timesIn(user, 60)).toEqual(['03-02 20:00', '03-03 20:00']);
});

test('twice a week falls silent until Monday once it is done twice', async () => {
  const user = await createTaskUser();
  const id = await user.add({ repeat: { rule: 'timesPerWeek', times: 2 }, reminderTime: 1200 });
  await user.tickOn(id, '2027-03-01', '2027-03-02');
  expect(timesIn(user, 1)).toEqual(['03-08 20:00']);
});

test('with the day starting at 03:00, 01:00 rings in the night that ends the day', async () => {
  const user = await createTaskUser();
  await user.store.run(changeSettings({ dayStart: 180 }));
  await user.add({ repeat: { rule: 'weekly', weekdays: [1] }, reminderTime: 60 });
  expect([timesIn(user, 1), planOf(user)[0].day]).toEqual([['03-02 01:00'], '2027-03-01']);
});

test('a snooze rings ten minutes on for the same day, past midnight too, unless that day is ticked', async () => {
  const user = await createTaskUser({ at: '2027-03-01 23:55' });
  const id = await user.add({ reminderTime: 1435 });
  await user.store.run(snoozeReminder(id, '2027-03-01'));
  user.setTime('2027-03-02 00:01');
  expect([timesIn(user, 1), planOf(user)[0].day]).toEqual([['03-02 00:05'], '2027-03-01']);
  await user.tick(id, '2027-03-01');
  expect(timesIn(user, 1)).toEqual(['03-02 23:55']);
});

test('a repeating task that was ticked late no longer needs its reminder', async () => {
  const user = await createTaskUser();
  const id = await user.add({
    type: 'normal',
    repeat: { rule: 'weekly', weekdays: [1] },
    reminderTime: 600,
  });
  const wanted = () => stillWanted(user.store.getState(), id, '2027-03-01', '2027-03-03');
  expect(wanted()).toBe(true);
  await user.tickOn(id, '2027-03-02');
  expect(wanted()).toBe(false);
});

test('the editor can tell that a reminder’s time has passed', async () => {
  const { store, clock } = await createTaskUser();
  const preview = (answers) =>
    previewReminder(
      { ...blankForm('2027-03-01'), ...answers },
      undefined,
      store.getState(),
      clock.now(),
      clock.zone,
    );
  expect(preview({ reminderTime: 480 })).toBe('never');
  expect(preview({ reminderTime: 541 })).toBe(clock.now() + MINUTE);
});

test('any plan is short, sorted and ahead, on local time, and leaves out nothing before its end', async () => {
  const state = (await createTaskUser()).store.getState();
  const habit = fc.record({
    reminderTime: fc.nat(1439),
    repeat: fc
      .uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1 })
      .map((weekdays) => ({ rule: 'weekly', weekdays })),
  });
  const zones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Australia/Sydney');
  fc.assert(
    fc.property(
      fc.array(habit, { minLength: 1, maxLength: 40 }),
      zones,
      fc.nat(365 * 24),
      (habits, name, hours) => {
        const [zone, now] = [zoneNamed(name), Date.UTC(2027, 0, 5, hours)];
        const entries = habits.map((fields, i) =>
          entryOf('2027-01-01', { ...fields, type: 'habit', id: `h${i}` }),
        );
        const plan = planReminders(
          { ...state, tasks: new Map(entries.map((each) => [each.task.id, each])) },
          now,
          zone,
        );
        expect(new Set(plan.map(({ id }) => id)).size).toBe(60);
        expect(plan).toHaveLength(60);
        expect(plan.at(-1).at - now).toBeGreaterThan(26 * DAY);
        plan.forEach(({ at, day, tasks }, i) => {
          expect(at).toBeGreaterThanOrEqual(plan[i - 1]?.at ?? now + 1);
          expect(dayAt(at, zone)).toBe(day);
          const skipped = zone(at) - zone(at - 61 * MINUTE);
          expect([0, skipped]).toContain(minuteOfDay(at, zone) - tasks[0].reminderTime);
          if (day === dayAt(now, zone)) return;
          const told = plan.filter((each) => each.day === day).flatMap((each) => each.tasks);
          expect(told).toHaveLength(entries.filter(({ task }) => isScheduled(task, day)).length);
        });
      },
    ),
    { numRuns: 30 },
  );
});

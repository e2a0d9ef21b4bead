import { expect, test } from 'vitest';
import { petStatus } from '../pet/status';
import { createTimerDevice } from '../testing/timer-device';
import { coinsOf } from '../wallet/wallet';
import { giveUp, setPaused, stopSession } from './commands';
import { deleteSession } from './corrections';
import { giveUpsLeft } from './give-ups';
import { focusStreak } from './streak';
import { runningSession, unseenResult } from './timer';

const LOCKED = { mode: 'countdown', minutes: 25, locked: true };

async function locked(options = {}, choices = LOCKED) {
  const phone = await createTimerDevice(options);
  await phone.start(choices);
  return {
    ...phone,
    run: (command, ...args) => phone.device.store.run(command(phone.read, ...args)),
    left: (date = phone.device.today()) => giveUpsLeft(phone.state(), date),
    happiness: () => petStatus(phone.state(), phone.device.clock.now()).attributes.happiness,
    async awayFor(seconds) {
      phone.record('background');
      phone.passSeconds(seconds);
      await phone.reopen();
    },
  };
}

test('it cannot be paused or stopped, and a count-up needs a target', async () => {
  const phone = await locked();
  expect((await phone.run(setPaused, true)).refused).toBe('locked');
  expect((await phone.run(stopSession)).refused).toBe('locked');
  const other = await createTimerDevice();
  expect((await other.start({ mode: 'countup', locked: true })).refused).toBe('needs-target');
});

test('giving up earns nothing, keeps no streak and costs 10 happiness', async () => {
  const phone = await locked();
  phone.passMinutes(20);
  await phone.run(giveUp);
  expect(phone.sessions()).toMatchObject([{ state: 'abandoned', actualMin: 20, coins: 0, xp: 0 }]);
  expect([phone.left(), phone.happiness()]).toEqual([1, 70]);
  expect(focusStreak(phone.state().summaries, phone.device.today())).toBe(0);
});

test('the ledger stops at two, a delete gives none back, and leaving still costs', async () => {
  const phone = await locked();
  await phone.run(giveUp);
  await phone.start();
  await phone.run(giveUp);
  await phone.device.store.run(deleteSession(phone.sessions()[0]));
  await phone.start();
  expect((await phone.run(giveUp)).refused).toBe('no-give-ups');
  await phone.awayFor(11);
  expect([phone.left(), phone.happiness()]).toEqual([0, 50]);
  expect([phone.left('2027-03-07'), phone.left('2027-03-08')]).toEqual([0, 2]);
});

test('a give-up is charged to the week in which it happens', async () => {
  const given = await locked({ at: '2027-01-03 23:50' });
  given.passMinutes(15);
  await given.run(giveUp);
  expect(given.sessions()).toMatchObject([{ day: '2027-01-03', giveUpWeek: '2027-W01' }]);

  const left = await locked({ at: '2027-01-03 23:50' });
  await left.awayFor(9 * 3600);
  expect(left.sessions()).toMatchObject([{ giveUpWeek: '2026-W53' }]);
});

test('9 and 10 seconds in another app go on; 11 abandon it, once', async () => {
  const phone = await locked();
  await phone.awayFor(9);
  await phone.awayFor(10);
  expect(runningSession.get(phone.state())).not.toBeNull();
  phone.passMinutes(7);
  await phone.awayFor(11);
  await phone.awayFor(11);
  expect(phone.sessions()).toMatchObject([{ state: 'abandoned', actualMin: 7 }]);
  expect(unseenResult.get(phone.state()).ending).toBe('left');
  expect(phone.left()).toBe(1);
});

test('staying away until the countdown is over does not complete it, whatever the date says', async () => {
  const phone = await locked();
  phone.record('background');
  phone.passMinutes(30);
  phone.moveDate(-30);
  await phone.reopen();
  expect(phone.sessions()).toMatchObject([{ state: 'abandoned', actualMin: 0 }]);
});

test('leaving in the last ten seconds completes it', async () => {
  const phone = await locked();
  phone.passSeconds(25 * 60 - 10);
  await phone.awayFor(600);
  expect(phone.sessions()).toMatchObject([{ state: 'completed' }]);
});

test.each([
  ['before the app is told', 0, ['screen-locked', 'background'], 0, []],
  ['just after', 0, ['background'], 1, ['screen-locked']],
  ['twelve seconds late, as on iOS', 5000, ['background'], 12, ['screen-locked']],
])(
  'a screen turned off and reported %s uses no give-up',
  async (_, lockLagMs, first, wait, then) => {
    const phone = await locked({ lockLagMs });
    phone.passMinutes(1);
    phone.record(...first);
    phone.passSeconds(wait);
    await phone.settle();
    phone.record(...then);
    phone.passMinutes(25);
    phone.record('screen-unlocked');
    await phone.reopen();
    expect(phone.sessions()).toMatchObject([{ state: 'completed', coins: 5 }]);
    expect(phone.left()).toBe(2);
  },
);

test('the wait for a late report does not stretch the grace of someone who comes back', async () => {
  const phone = await locked({ lockLagMs: 5000 });
  await phone.awayFor(11);
  expect(phone.left()).toBe(1);
});

test('unlocking into another app is leaving, and locking afterwards does not undo it', async () => {
  const phone = await locked();
  phone.record('screen-locked', 'background');
  phone.passMinutes(5);
  phone.record('screen-unlocked');
  phone.passSeconds(30);
  phone.record('screen-locked');
  phone.passMinutes(30);
  await phone.reopen();
  expect(phone.sessions()).toMatchObject([{ state: 'abandoned', actualMin: 5 }]);
});

test('what happened before the start does not count', async () => {
  const phone = await createTimerDevice();
  phone.record('background');
  phone.passMinutes(5);
  phone.record('foreground');
  await phone.start(LOCKED);
  phone.passMinutes(25);
  await phone.settle();
  expect(phone.sessions()).toMatchObject([{ state: 'completed' }]);
});

test('a count-up lets go at its target', async () => {
  const phone = await locked({}, { mode: 'countup', targetMin: 30, locked: true });
  phone.passMinutes(29);
  expect((await phone.run(stopSession)).refused).toBe('locked');
  phone.passMinutes(1);
  await phone.awayFor(600);
  expect((await phone.run(giveUp)).refused).toBe('not-held');
  await phone.run(stopSession);
  expect(phone.sessions()).toMatchObject([{ state: 'completed', actualMin: 40 }]);
  expect([phone.left(), coinsOf(phone.state())]).toEqual([2, 8]);
});

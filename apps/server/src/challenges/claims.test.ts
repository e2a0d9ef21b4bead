import { DAY, MINUTE } from '@focus/core/calendar/day';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { ENGINES } from '../testing/test-database';
import { PASSWORD, startTestServer } from '../testing/test-server';

/** 09:00 on 1 March in Shanghai. */
const START = Date.UTC(2027, 2, 1, 1);
const DAY_21 = Date.parse('2027-03-21T00:00+08:00');

describe.each(ENGINES)('claims on %s', (engine) => {
  let server, user;
  beforeAll(async () => void (server = await startTestServer({ engine })));
  afterAll(() => server.close());
  beforeEach(async () => {
    server.setTime(START);
    user = await server.register();
  });

  const ask = (fields) =>
    server.call('POST', '/challenges/tickets', { days: 21, utcOffset: 480, ...fields });
  const join = async (fields) => (await ask(fields)).body;
  const claim = (ticket, { token } = user, to = server) =>
    to.call(
      'POST',
      '/challenges/claims',
      { ticket, earnedAt: DAY_21 },
      { authorization: `Bearer ${token}` },
    );
  const memberUntil = async () => (await user.call('GET', '/membership')).body.memberUntil;

  test('a claim is too early until the last day begins where the run was joined', async () => {
    const ticket = await join();
    expect(ticket).toMatchObject({ startDate: '2027-03-01', lastDayAt: DAY_21 });
    server.setTime(DAY_21 - MINUTE);
    expect(await claim(ticket)).toMatchObject({ status: 409, body: { code: 'too-early' } });
    server.setTime(DAY_21);
    expect((await claim(ticket)).body).toMatchObject({
      isMember: true,
      memberUntil: DAY_21 + 30 * DAY,
      memberSource: 'challenge',
    });
  });

  test('the same claim on two instances at once pays once, and overlapping runs pay for one', async () => {
    const twin = await startTestServer({ engine, env: server.context.env });
    onTestFinished(twin.close);
    const [first, second] = [await join(), await join()];
    for (const each of [server, twin]) each.setTime(DAY_21);
    const answers = await Promise.all(
      [first, second].flatMap((ticket) => [server, twin].map((to) => claim(ticket, user, to))),
    );
    expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([
      200,
      200,
      'overlapping-run',
      'overlapping-run',
    ]);
    expect(await memberUntil()).toBe(DAY_21 + 30 * DAY);
  });

  test('a ticket pays one account, even after that account is deleted', async () => {
    const ticket = await join();
    server.setTime(DAY_21);
    await claim(ticket);
    const other = await server.register();
    expect((await claim(ticket, other)).body.code).toBe('claimed-elsewhere');
    expect((await user.call('POST', '/account/deletion', { password: PASSWORD })).status).toBe(204);
    expect((await claim(ticket, other)).body.code).toBe('claimed-elsewhere');
  });

  test('a ticket with any term changed is refused', async () => {
    const ticket = await join({ days: 7 });
    server.setTime(DAY_21);
    for (const edit of [
      { id: 'another' },
      { days: 66 },
      { startDate: '2027-01-01' },
      { joinedAt: 1 },
      { lastDayAt: 1 },
      { signature: 'x' },
    ]) {
      expect((await claim({ ...ticket, ...edit })).body.code).toBe('invalid-ticket');
    }
    expect(await memberUntil()).toBeNull();
  });

  test('no other length, and no zone that the world lacks, can be joined', async () => {
    for (const fields of [
      { days: 1 },
      { utcOffset: 30_000 },
      { offsetChange: 1440 },
      { dayStart: -1440 },
    ]) {
      expect((await ask(fields)).status).toBe(400);
    }
  });
});

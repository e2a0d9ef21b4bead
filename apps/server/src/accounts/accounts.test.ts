import { DAY } from '@focus/core/calendar/day';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ENGINES } from '../testing/test-database';
import { PASSWORD, startTestServer } from '../testing/test-server';

describe.each(ENGINES)('on %s', (engine) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ engine, env: { TRUST_PROXY: '127.0.0.1' } });
  });
  afterAll(() => server.close());

  const register = (displayName, password = PASSWORD) =>
    server.call('POST', '/accounts', { displayName, password });
  const signIn = (displayName, password = PASSWORD, from = '192.0.2.1') =>
    server.call('POST', '/tokens', { displayName, password }, { 'x-forwarded-for': from });
  const isSignedIn = async (token) =>
    (await server.call('GET', '/account', undefined, { authorization: `Bearer ${token}` }))
      .status === 200;

  test('signing in gives the same id, however the name is typed', async () => {
    const { userId } = await server.register({ displayName: ' Straße 小明 ' });
    const { body } = await signIn('ＳＴＲＡＳＳＥ  小明');
    expect(body).toMatchObject({ userId, displayName: 'Straße 小明' });
    expect(await isSignedIn(body.token)).toBe(true);
    expect((await register('stra\u200bsse 小明')).body.code).toBe('name-taken');
  });

  test.each([
    [' ', PASSWORD, 'name-empty'],
    ['\u200b\u3164\u2800', PASSWORD, 'name-empty'],
    ['x'.repeat(33), PASSWORD, 'name-too-long'],
    ['a\0b', PASSWORD, 'name-not-allowed'],
    ['a\ud800', PASSWORD, 'name-not-allowed'],
    ['a\u202eb', PASSWORD, 'name-not-allowed'],
    ['short', '1234567', 'password-too-short'],
    ['long', 'x'.repeat(129), 'password-too-long'],
  ])('registering %j is refused with its cause', async (name, password, code) => {
    expect(await register(name, password)).toMatchObject({ status: 400, body: { code } });
    expect((await signIn(name, password)).body.code).toBe('wrong-credentials');
  });

  test('of two who register one name at once, one gets it', async () => {
    const answers = await Promise.all([register('twin'), register('TWIN')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('neither the database nor the log holds a secret', async () => {
    const { token, recoveryCode, displayName } = await server.register();
    await signIn(displayName, 'a mistyped secret');
    const { db } = server.context;
    const accounts = await db.selectFrom('accounts').selectAll().execute();
    const tokens = await db.selectFrom('tokens').selectAll().execute();
    const kept = JSON.stringify([accounts, tokens, server.log]);
    for (const secret of [token, recoveryCode, PASSWORD, 'mistyped'])
      expect(kept).not.toContain(secret);
    expect(accounts[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  test('signing out ends this token, and signing others out ends the rest', async () => {
    const account = await server.register();
    const other = (await signIn(account.displayName)).body.token;
    await account.call('DELETE', '/tokens/others');
    expect([await isSignedIn(account.token), await isSignedIn(other)]).toEqual([true, false]);
    await account.call('DELETE', '/tokens/current');
    expect(await isSignedIn(account.token)).toBe(false);
  });

  test('a new password needs the old one, and signs the other devices out', async () => {
    const account = await server.register();
    const other = (await signIn(account.displayName)).body.token;
    const change = (password) =>
      account.call('PUT', '/account/password', { password, newPassword: 'another one' });
    expect((await change('not the password')).body.code).toBe('wrong-password');
    expect((await change(PASSWORD)).status).toBe(204);
    expect([await isSignedIn(account.token), await isSignedIn(other)]).toEqual([true, false]);
    expect((await signIn(account.displayName)).status).toBe(401);
    expect((await signIn(account.displayName, 'another one')).status).toBe(200);
  });

  test('a recovery code works once, in any case and spacing', async () => {
    const { displayName, recoveryCode, token, userId } = await server.register();
    const recover = (code) =>
      server.call('POST', '/recoveries', {
        displayName,
        recoveryCode: code,
        password: 'found again',
      });
    const { body } = await recover(recoveryCode.toLowerCase().replaceAll('-', ' '));
    expect(body.userId).toBe(userId);
    expect([await isSignedIn(token), await isSignedIn(body.token)]).toEqual([false, true]);
    expect((await recover(recoveryCode)).body.code).toBe('wrong-recovery-code');
    expect((await recover(body.recoveryCode)).status).toBe(200);
  });

  test('a stranger’s guesses stop the stranger, and not the owner', async () => {
    const { displayName } = await server.register();
    const guess = (from) => signIn(displayName, 'a wrong guess', from);
    const burst = await Promise.all(Array.from({ length: 60 }, () => guess('198.51.100.1')));
    expect(burst.filter(({ status }) => status === 401).length).toBeLessThanOrEqual(10);
    const refused = await signIn(displayName, PASSWORD, '198.51.100.1');
    expect(refused).toMatchObject({ status: 429, body: { code: 'too-many-requests' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

    const next = [];
    for (let i = 0; i < 3; i++) next.push((await guess('198.51.100.2')).status);
    expect(next).toEqual([401, 401, 429]);
    for (let i = 0; i < 3; i++)
      expect((await signIn(displayName, PASSWORD, '203.0.113.9')).status).toBe(200);
  });

  test('a token lives on while it is used, and expires after 180 idle days', async () => {
    const [used, idle] = [await server.register(), await server.register()];
    server.setTime(Date.now() + 179 * DAY);
    expect(await isSignedIn(used.token)).toBe(true);
    server.setTime(Date.now() + 181 * DAY);
    expect([await isSignedIn(used.token), await isSignedIn(idle.token)]).toEqual([true, false]);
  });
});

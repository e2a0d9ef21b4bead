import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@focus/core/calendar/day';
import { localTime, zoneNamed } from '@focus/core/testing/device';
import { sessionDraft } from '@focus/core/testing/drafts';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { listReports, setListed } from '../commands/operator';
import { pushTo, stamped } from '../testing/records';
import { ENGINES } from '../testing/test-database';
import { PASSWORD, startTestServer } from '../testing/test-server';

/** A Wednesday. */
const NOW = localTime('2027-03-17 20:00');
const session = (id, startedAt, fields = {}, at = 1) =>
  stamped(sessionDraft(id, startedAt, zoneNamed('Asia/Shanghai'), fields), at);
const board = (account, query = '') =>
  account.api.request('GET', `/leaderboard?offset=480${query}`);
const listing = async (account, query) =>
  (await board(account, query)).entries.map((e) => `${e.rank} ${e.displayName} ${e.minutes}`);

describe.each(ENGINES)('on %s', (engine) => {
  let server;
  beforeEach(async () => {
    server = await startTestServer({ engine });
    server.setTime(NOW);
  });
  afterEach(() => server.close());

  async function member(displayName, actualMin = 0) {
    const account = await server.register({ displayName, memberDays: 30 });
    if (actualMin) await pushTo(account, [session('s', NOW - 10 * HOUR, { actualMin })]);
    return account;
  }

  test('minutes follow the synced sessions: late, shortened, deleted and replaced', async () => {
    const ann = await member('Ann', 60);
    await pushTo(ann, [
      session('soon', NOW - 20 * MINUTE),
      session('old', NOW - 7 * DAY, { actualMin: 40 }),
    ]);
    expect([await listing(ann), await listing(ann, '&week=last')]).toEqual([
      ['1 Ann 60'],
      ['1 Ann 40'],
    ]);
    server.setTime(NOW + 6 * MINUTE);
    expect(await listing(ann)).toEqual(['1 Ann 85']);
    await pushTo(ann, [session('s', NOW - 10 * HOUR, { actualMin: 30 }, 2)]);
    expect(await listing(ann)).toEqual(['1 Ann 55']);
    await pushTo(ann, [session('soon', NOW - 20 * MINUTE, { deleted: true }, 2)]);
    expect(await listing(ann)).toEqual(['1 Ann 30']);
    await ann.call('POST', '/sync/epochs', await ann.api.request('GET', '/sync'));
    expect((await board(ann)).me).toMatchObject({ minutes: 0, rank: null });
  });

  test('the week turns at the user’s own Monday', async () => {
    const ann = await member('Ann', 25);
    server.setTime(localTime('2027-03-22 00:30'));
    expect(await board(ann)).toMatchObject({ isoWeek: '2027-W12', entries: [] });
    expect((await ann.call('GET', '/leaderboard')).body).toMatchObject({
      isoWeek: '2027-W11',
      me: { rank: 1 },
    });
  });

  test('it lists 50, equal minutes share a rank, and a user below them still has theirs', async () => {
    const { db } = server.context;
    for (let i = 0; i < 70; i++) {
      const id = randomUUID();
      await db
        .insertInto('accounts')
        .values({
          id,
          display_name: id,
          name_key: id,
          password_hash: '',
          recovery_hash: '',
          created_at: 0,
        })
        .execute();
      await db
        .insertInto('standings')
        .values({ account_id: id, week: '2027-W11', minutes: 100 - Math.floor(i / 2), listed: 1 })
        .execute();
    }
    const { entries, me } = await board(await member('Ann', 70));
    expect([entries.length, entries.slice(0, 4).map(({ rank }) => rank)]).toEqual([
      50,
      [1, 1, 3, 3],
    ]);
    expect(me).toMatchObject({ minutes: 70, rank: 61 });
    expect((await board(await member('Bob', 76))).me.rank).toBe(49);
  });

  test('hiding takes a user off everyone’s list, through later sessions and a lapse', async () => {
    const [ann, bob] = [await member('Ann', 60), await member('Bob', 30)];
    await ann.call('PUT', '/leaderboard/visibility', { hidden: true });
    await pushTo(ann, [session('more', NOW - HOUR)]);
    expect(await listing(bob)).toEqual(['1 Bob 30']);
    expect((await board(ann)).me).toMatchObject({ hidden: true, rank: null, minutes: 85 });
    await ann.call('PUT', '/leaderboard/visibility', { hidden: false });
    expect(await listing(bob)).toEqual(['1 Ann 85', '2 Bob 30']);
    server.setTime(NOW + 31 * DAY);
    expect((await ann.call('PUT', '/leaderboard/visibility', { hidden: true })).status).toBe(204);
  });

  test('a block is one user’s own, and a report waits for the operator', async () => {
    const [ann, bob, rude] = [
      await member('Ann', 30),
      await member('Bob'),
      await member('Rude', 60),
    ];
    for (let twice = 0; twice < 2; twice++)
      await ann.call('PUT', `/leaderboard/reports/${rude.userId}`);
    expect([await listing(ann), await listing(bob)]).toEqual([
      ['2 Ann 30'],
      ['1 Rude 60', '2 Ann 30'],
    ]);
    expect((await board(ann)).blocked).toEqual([{ userId: rude.userId, displayName: 'Rude' }]);
    await ann.call('DELETE', `/leaderboard/blocks/${rude.userId}`);
    expect(await listing(ann)).toHaveLength(2);
    expect((await ann.call('PUT', `/leaderboard/blocks/${randomUUID()}`)).status).toBe(404);

    expect(await listReports(server.context)).toBe('1\tRude');
    await setListed(server.context, 'rude', false);
    await rude.call('PUT', '/leaderboard/visibility', { hidden: false });
    expect([await listing(bob), await listReports(server.context)]).toEqual([
      ['1 Ann 30'],
      'No name is reported.',
    ]);
  });

  test('deleting an account leaves no row that names it, and frees the name', async () => {
    const [ann, bob] = [await member('Ann', 60), await member('Bob', 30)];
    await ann.call('PUT', `/leaderboard/reports/${bob.userId}`);
    await bob.call('PUT', `/leaderboard/reports/${ann.userId}`);
    await ann.call('PUT', '/leaderboard/visibility', { hidden: true });
    expect((await ann.call('POST', '/account/deletion', { password: 'a wrong one' })).status).toBe(
      403,
    );
    expect((await ann.call('POST', '/account/deletion', { password: PASSWORD })).status).toBe(204);
    const { db } = server.context;
    for (const { name } of await db.introspection.getTables()) {
      expect(JSON.stringify(await db.selectFrom(name).selectAll().execute()), name).not.toContain(
        ann.userId,
      );
    }
    await member('Ann');
    expect(await listing(bob)).toEqual(['1 Bob 30']);
  });
});

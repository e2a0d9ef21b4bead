import { DAY } from '@focus/core/calendar/day';
import { openSignedIn } from './support/accounts';
import { expect, test } from './support/app';
import { passDays, tickHabit, withHabit } from './support/challenges';

async function completeChallenge(app, server) {
  await app.tap('challenge-join-21', 'confirm');
  await expect(app.id('challenge-day')).toHaveText('Day 1 of 21');
  await app.tap('back');
  for (let day = 1; day <= 21; day++) {
    if (day > 1) await passDays(app, server, 1);
    await expect(app.id('challenge-finish')).toBeHidden();
    await tickHabit(app);
  }
  await expect(app.id('challenge-finish')).toContainText('30 days of membership');
  await app.tap('finish-membership');
  await expect(app.id('member-detail')).toHaveText('Until 6 May 2027 · 30 days left');
  await expect(app.id('member-source')).toHaveText('From a challenge');
}

test('9. a 21-day challenge grants 30 days from the source “challenge”, signed in', async ({
  app,
  server,
}) => {
  const account = await openSignedIn(app, server, '/challenges', { prepare: withHabit() });
  await completeChallenge(app, server);
  await expect(app.id('reward-unclaimed')).toBeHidden();
  const { body } = await account.call('GET', '/membership');
  expect(body).toMatchObject({ isMember: true, memberSource: 'challenge' });
  expect((body.memberUntil - server.context.now()) / DAY).toBeCloseTo(30, 1);
});

test('9. a 21-day challenge grants 30 days from the source “challenge”, signed out', async ({
  app,
  server,
}) => {
  await app.open('/challenges', { prepare: withHabit() });
  await completeChallenge(app, server);
  await app.page.reload();
  await expect(app.id('member-source')).toHaveText('From a challenge');
  await expect(app.id('reward-unclaimed')).toContainText('Sign in');
});

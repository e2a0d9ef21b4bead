import { expect, test } from './support/app';

test('11. with sync off, the leaderboard shows the prompt to turn it on', async ({ app }) => {
  await app.open('/leaderboard');
  await expect(app.id('leaderboard-prompt')).toContainText('Turn on sync');
  await app.tap('leaderboard-turn-on');
  await expect(app.id('paywall')).toBeVisible();
});

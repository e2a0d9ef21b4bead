import { PASSWORD, register } from '../support/accounts';
import { expect } from '../support/app';
import { tour } from '../support/shots';
import { openSyncing, registerRival } from '../support/sync';

const RIVALS = {
  早起的鸟: 612,
  'Night owl': 540,
  考研上岸: 455,
  'A rather long name here': 300,
  Teapot: 45,
};

tour('accounts, sync and the leaderboard', async ({ app, page, server, open, shot }) => {
  const accounts = [];
  for (const [name, minutes] of Object.entries(RIVALS))
    accounts.push(await registerRival(server, name, minutes));
  async function enter(name, button) {
    await app.id('account-name').fill(name);
    await app.id('account-password').fill(PASSWORD);
    await app.tap(button);
  }

  await open('/leaderboard', { history: 'light' });
  await app.id('leaderboard-prompt').waitFor();
  await shot('leaderboard-prompt');
  await app.goto('/account');
  await app.id('account-name').waitFor();
  await shot('account-signed-out');
  await enter('Acorn', 'account-register');
  await app.id('recovery-code').waitFor();
  await shot('account-recovery-code');
  await app.tap('recovery-saved', 'account-sign-out', 'confirm');

  await enter(accounts.at(-1).displayName, 'account-sign-in');
  await app.tap('sync-switch');
  await app.id('sync-join').waitFor();
  await shot('sync-choice');
  await app.tap('confirm');
  await expect(app.id('sync-state')).toContainText(/Synced|已同步/);
  await shot('account-synced');
  await app.tap('account-change-password', 'confirm');
  await shot('account-password');
  await app.tap('sheet-close');
  await page.route('**/api/v1/sync/**', (route) => route.abort());
  await app.tap('sync-now');
  await expect(app.id('sync-state')).toContainText(/Not synced|未完成/);
  await shot('sync-failed');

  await app.goto('/leaderboard');
  await app.id('leaderboard-row').first().waitFor();
  await shot('leaderboard');
});

tour('data whose account is gone', async ({ app, server, open, shot }) => {
  const gone = await openSyncing({ ...app, open }, server, '/account', { history: 'light' });
  await expect(app.id('sync-state')).toContainText(/Synced|已同步/);
  await gone.call('POST', '/account/deletion', { password: PASSWORD });
  const { displayName } = await register(server, { member: true });
  await app.goto('/account');
  await app.id('account-name').fill(displayName);
  await app.id('account-password').fill(PASSWORD);
  await app.tap('account-sign-in', 'sync-switch');
  await app.id('sync-join').waitFor();
  await shot('sync-account-gone');
});

import { openSignedIn } from '../support/accounts';
import { test } from '../support/app';
import { passDays, withHabit, withRun } from '../support/challenges';
import { tour } from '../support/shots';

test.use({ serverOptions: { env: { PAYMENT_SANDBOX: 'on' } } });

const TITLES = { en: 'Read 20 pages', zh: '背 50 个单词' };

tour('membership', async ({ app, page, server, open, shot }) => {
  await openSignedIn({ ...app, open }, server, '/settings');
  await app.tap('theme-custom');
  await app.id('paywall').waitFor();
  await shot('paywall');
  await app.tap('paywall-plans');
  await app.id('plan-buy').waitFor();
  await shot('membership-free');
  await app.tap('plan-buy');
  await app.id('sandbox-paid').waitFor();
  await shot('membership-sandbox');
  await app.goto('/membership');
  await app.id('order-resume').waitFor();
  await shot('membership-unpaid');
  await app.tap('order-resume', 'sandbox-paid');
  await app.id('member-member').waitFor();
  await shot('membership-member');
  await app.id('order-row').scrollIntoViewIfNeeded();
  await shot('membership-benefits');
  await page.route('**/api/v1/**', (route) => route.abort());
  await passDays(app, server, 31);
  await app.goto('/membership');
  await app.id('member-lapsed').waitFor();
  await app.id('plans-unreachable').waitFor();
  await shot('membership-lapsed');
});

tour('joining a challenge', async ({ app, language, open, shot }) => {
  await open('/challenges', { prepare: withHabit({ title: TITLES[language] }) });
  await app.id('challenge-join-21').waitFor();
  await shot('challenges');
  await app.tap('challenge-join-66');
  await shot('challenge-join');
  await app.tap('confirm');
  await app.id('challenge-due').waitFor();
  await shot('challenge-66');
});

tour('finishing a challenge', async ({ app, server, language, open, shot }) => {
  await open('/challenges', { prepare: withRun(server, { daysAgo: 20, title: TITLES[language] }) });
  await app.id('challenge-due').waitFor();
  await shot('challenge-due');
  await app.tap('challenge-check-in');
  await app.id('challenge-finish').waitFor();
  await shot('challenge-finish');
  await app.tap('sheet-close');
  await app.id('run-completed').scrollIntoViewIfNeeded();
  await shot('challenge-past');
});

tour('missing a day', async ({ app, server, language, open, shot }) => {
  const title = TITLES[language];
  await open('/challenges', { prepare: withRun(server, { daysAgo: 11, done: 9, title }) });
  await app.id('challenge-missed').waitFor();
  await shot('challenge-missed');
});

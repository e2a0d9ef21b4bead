import { openSignedIn, register, makeMember } from './support/accounts';
import { expect, test } from './support/app';
import { passDays } from './support/challenges';

test.describe('with the sandbox', () => {
  test.use({ serverOptions: { env: { PAYMENT_SANDBOX: 'on' } } });

  test('failing and cancelling grant nothing, and paying grants the pass', async ({
    app,
    server,
  }) => {
    await openSignedIn(app, server, '/membership');
    await expect(app.id('sandbox-note')).toBeVisible();
    for (const outcome of ['failed', 'cancelled']) {
      await app.tap('plan-buy', `sandbox-${outcome}`);
      await expect(app.id(`order-${outcome}`)).toBeVisible();
      await expect(app.id('member-free')).toBeVisible();
    }
    await app.tap('plan-days-90', 'plan-buy', 'sandbox-paid');
    await expect(app.id('member-detail')).toHaveText('Until 15 Jun 2027 · 90 days left');
    await expect(app.id('member-source')).toHaveText('From a purchase');
    await expect(app.id('order-row')).toHaveText([
      /90 days · \$6\.99.*Paid/,
      /Cancelled/,
      /Failed/,
    ]);
  });

  test('an order left open when the app closed is offered again, and its late payment is noticed', async ({
    app,
    page,
    server,
  }) => {
    await openSignedIn(app, server, '/membership');
    await app.tap('plan-buy');
    await expect(app.id('sandbox-paid')).toBeVisible();
    const checkout = page.url();
    await app.goto('/membership');
    await expect(app.id('order-resume')).toBeVisible();
    await fetch(`${checkout}/paid`, { method: 'POST', redirect: 'manual' });
    await page.clock.fastForward(3000);
    await expect(app.id('member-member')).toBeVisible();
  });
});

test('with no provider, the prices show and purchase is unavailable', async ({ app }) => {
  await app.open('/membership');
  await expect(app.id('plan-days-365')).toContainText('$19.99');
  await expect(app.id('purchase-unavailable')).toBeVisible();
  await expect(app.id('plan-buy')).toBeHidden();
});

test('after 72 hours without contact the paywall asks to reconnect, and reconnecting lifts it', async ({
  app,
  page,
  server,
}) => {
  const account = await register(server);
  await makeMember(server, account);
  await openSignedIn(app, server, '/membership', { account });
  await expect(app.id('member-member')).toBeVisible();
  await app.tap('back', 'tab-me', 'me-settings');
  await app.id('theme-custom').waitFor();
  await page.route('**/api/v1/**', (route) => route.abort());
  await passDays(app, server, 3);
  await app.tap('theme-custom', 'member-verify');
  await expect(app.id('paywall')).toContainText(/Reconnect to verify.*cannot be reached/);
  await page.unroute('**/api/v1/**');
  await app.tap('member-verify');
  await expect(app.id('paywall')).toBeHidden();
});

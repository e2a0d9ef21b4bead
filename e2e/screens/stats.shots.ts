import { tour } from '../support/shots';

const scrollTo = (locator) => locator.evaluate((node) => node.scrollIntoView());

tour('statistics', async ({ app, page, open, shot }) => {
  await open('/stats', { at: '2027-03-20 21:00', history: 'light', member: true });
  await app.id('chart-completion').locator('canvas').waitFor();
  await shot('stats-week');
  for (const card of ['efficiency', 'running-total', 'completion', 'hours']) {
    await scrollTo(app.id(`stats-${card}`));
    await shot(`stats-${card}`);
  }
  await app.tap('period-month', 'period-earlier');
  await page.locator('[data-testid="chart-focus"][aria-valuemax="27"]').waitFor();
  await shot('stats-month');
  await app.tap('period-day', 'period-earlier', 'chart-focus-table');
  await shot('stats-day');
  await app.tap('period-ranges');
  await shot('stats-ranges');
});

tour('statistics with no data', async ({ app, open, shot }) => {
  await open('/stats');
  await app.id('stats-locked').waitFor();
  await shot('stats-empty');
  await scrollTo(app.id('stats-locked'));
  await shot('stats-locked');
});

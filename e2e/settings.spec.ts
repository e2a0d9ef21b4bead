import { expect, test } from './support/app';
import { landscapePng } from './support/photo';

const accentOf = (page) =>
  page.evaluate(() => document.documentElement.style.getPropertyValue('--accent'));

test('a free user’s choices apply at once and are kept', async ({ app, page }) => {
  await app.open('/settings');
  await app.tap('theme-plum', 'appearance-dark', 'day-start-more', 'first-weekday-7', 'haptics');
  await app.id('font-size').fill('22');
  await app.id('line-spacing').fill('20');
  await expect(app.id('preview-text')).toHaveCSS('line-height', '44px');
  await expect(page.getByText('Short break', { exact: true })).toHaveCSS('font-size', '22px');

  await page.reload();
  await expect(app.id('theme-plum')).toBeChecked();
  await expect(app.id('settings')).toHaveCSS('background-color', 'rgb(20, 23, 29)');
  await expect(app.id('day-start')).toHaveText('00:30');
  await expect(app.id('first-weekday-7')).toBeChecked();
  await expect(app.id('haptics')).not.toBeChecked();
  await expect(app.id('preview-text')).toHaveCSS('line-height', '44px');

  for (const locked of ['theme-sakura', 'theme-custom']) {
    await app.tap(locked);
    await expect(app.id('paywall')).toBeVisible();
    await page.keyboard.press('Escape');
  }
  await expect(app.id('theme-plum')).toBeChecked();
});

test('a member’s own colour is checked, used, and set aside on a lapse', async ({ app, page }) => {
  await app.open('/settings', { member: true });
  await app.tap('theme-custom');
  const standard = await accentOf(page);
  await app.id('color-hex').fill('blue');
  await app.tap('confirm');
  await expect(page.getByText('Enter six hex digits')).toBeVisible();
  await app.id('color-hex').fill('#224488');
  await app.tap('confirm');
  await expect.poll(() => accentOf(page)).toBe('#224488');

  await app.passMinutes(16 * 1440);
  await app.passMinutes(16 * 1440);
  await expect.poll(() => accentOf(page)).toBe(standard);
  await expect(page.getByText('It comes back when your membership does.')).toBeVisible();
});

test('a photo is scaled down and kept behind Tasks, and a broken one changes nothing', async ({
  app,
  page,
}) => {
  async function choose(buffer) {
    const chooser = page.waitForEvent('filechooser');
    await app.tap('photo-choose');
    await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  }
  const photo = app.id('background-photo').filter({ visible: true }).locator('img');
  await app.open('/settings');
  await choose(landscapePng(2880, 300));
  await expect(photo).toHaveJSProperty('naturalWidth', 1440);
  await choose(Buffer.from('not a picture'));
  await expect(app.id('photo-problem')).toContainText('could not be read');

  await app.goto('/tasks');
  await expect(photo).toHaveJSProperty('naturalHeight', 150);
  await app.tap('tab-me', 'me-settings', 'photo-remove');
  await expect(app.id('background-photo')).toHaveCount(0);
});

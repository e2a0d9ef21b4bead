import { landscapePng } from '../support/photo';
import { tour } from '../support/shots';

tour('settings', async ({ app, page, open, shot }) => {
  await open('/settings', { history: 'light', member: true });
  await app.tap('theme-custom');
  await app.id('color-hex').fill('#e8799f');
  await shot('settings-custom-color');
  const chooser = page.waitForEvent('filechooser');
  await app.tap('confirm', 'photo-choose');
  await (
    await chooser
  ).setFiles({ name: 'hills.png', mimeType: 'image/png', buffer: landscapePng(600, 900) });
  await app.id('background-photo').filter({ visible: true }).waitFor();
  await app.id('photo-choose').evaluate((node) => node.scrollIntoView());
  await shot('settings-text');
  await app.id('settings-membership').scrollIntoViewIfNeeded();
  await shot('settings-end');
  await app.tap('back');
  await app.id('background-photo').filter({ visible: true }).waitFor();
  await shot('tasks-photo');
});

tour('settings for a free user', async ({ app, open, shot }) => {
  await open('/settings');
  await app.id('theme-custom').waitFor();
  await shot('settings');
});

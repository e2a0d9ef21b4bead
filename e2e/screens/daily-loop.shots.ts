import { tour } from '../support/shots';

tour('the daily loop', async ({ app, open, shot }) => {
  await open('/tasks', { history: 'light', at: '2027-03-20 09:00' });
  await app.id('pet-line').waitFor();
  await app.id('task-row').first().waitFor();
  await shot('tasks');
  await app.focusFor(25);
  await shot('result');
  await app.tap('result-done', 'tab-pet', 'pet-action-bathe', 'pet-action-bathe');
  await app.passMinutes(1);
  await app.page.reload();
  await app.id('wallet-coins').waitFor();
  await shot('pet');
  await app.tap('tab-me');
  await app.id('me-settings').waitFor();
  await shot('me');
});

import { tour } from '../support/shots';

tour('the daily loop', async ({ app, open, shot }) => {
  await open('/tasks', { history: 'light' });
  await app.id('task-row').first().waitFor();
  await shot('tasks');
  await app.focusFor(25);
  await shot('result');
  await app.tap('result-done', 'tab-pet');
  await app.id('wallet-coins').waitFor();
  await shot('pet');
  await app.tap('tab-me');
  await app.id('me-settings').waitFor();
  await shot('me');
});

import { expect, test } from './support/app';

test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

test('8. a daily habit’s reminder arrives a minute later', async ({ app, page }) => {
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title, actions }) => [
        title,
        ...actions.map((action) => action.title),
      ]),
    );
  await app.open();
  await app.tap('task-add');
  await app.id('task-title').fill('Read');
  await app.tap('task-type-habit', 'task-reminder');
  await app.id('task-reminder-time').fill('09:01');
  await expect(page.getByText('only while this app is open')).toBeVisible();
  await app.tap('task-save');
  await expect(app.id('task-row')).toContainText('09:01');
  expect(await shown()).toEqual([]);

  await app.passMinutes(1);
  await expect.poll(shown).toEqual([['Read', 'Done', 'Snooze 10 min']]);

  // What the system does when the notification's Done is pressed.
  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(
        new NotificationEvent('notificationclick', { notification, action: 'done' }),
      );
    });
  await expect(app.id('task-tick')).toBeChecked();
  await expect.poll(shown).toEqual([]);
});

import { expect, test } from './support/app';
import { everyKindOfTask } from './support/tasks';

test('a list that shrinks just after its rows were measured throws no error', async ({
  app,
  page,
}) => {
  await app.open('/tasks', { member: true, prepare: everyKindOfTask() });
  await app.tap('tasks-search');
  await app.id('task-row').first().waitFor();
  // Sizes are reported from a timer, which the paused clock holds back.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await page.setViewportSize({ width: 340, height: 844 });
  await page.evaluate(
    () => new Promise((resolve) => new ResizeObserver(() => resolve(null)).observe(document.body)),
  );
  await app.id('tasks-search-field').fill('essay');
  await expect(app.id('task-row')).toHaveCount(1);
  await page.clock.runFor(100);
  await expect(app.id('task-row')).toContainText('Outline the essay');
});

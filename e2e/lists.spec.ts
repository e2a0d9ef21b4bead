import { taskDraft } from '@focus/core/testing/drafts';
import { expect, test } from './support/app';

const COUNT = 2000;
const titleOf = (n) =>
  `Task ${n}${n % 7 ? '' : ', with a title long enough to take a second line'}`;

const manyTasks = ({ store, clock, today }) =>
  store.run(() => ({
    put: Array.from({ length: COUNT }, (_, n) =>
      taskDraft(`t${n}`, today(), { title: titleOf(n), createdAt: clock.now() - COUNT + n }),
    ),
  }));

/** Runs in the page: the space between each row in view and the next. */
function gapsInView(list) {
  const view = list.getBoundingClientRect();
  const boxes = [...list.querySelectorAll('[data-testid="task-row"]')]
    .map((row) => row.getBoundingClientRect())
    .filter(({ top, bottom }) => bottom > view.top && top < view.bottom);
  return boxes.slice(1).map(({ top }, i) => Math.round(top - boxes[i].bottom));
}

test('a long list draws few rows, evenly and in order, wherever it is scrolled', async ({
  app,
  page,
}) => {
  await app.open('/tasks', { prepare: manyTasks });
  const list = app.id('task-list');
  for (const share of [0.5, 0.3, 1]) {
    await expect(async () => {
      await list.evaluate((view, to) => (view.scrollTop = view.scrollHeight * to), share);
      await page.waitForTimeout(100);
      expect(await list.evaluate((view) => view.scrollTop / view.scrollHeight)).toBeCloseTo(
        share,
        1,
      );
      const gaps = await list.evaluate(gapsInView);
      expect(gaps.length).toBeGreaterThan(6);
      expect(new Set(gaps)).toEqual(new Set([8]));
    }).toPass();
    expect(await app.id('task-row').count()).toBeLessThan(25);
  }
  await expect(page.getByText(titleOf(COUNT - 1))).toBeInViewport();

  await app.tap('tab-me', 'tab-tasks');
  await expect(page.getByText(titleOf(COUNT - 1))).toBeInViewport();
  await app.tap('tasks-search');
  await app.id('tasks-search-field').fill('Task 1234');
  await expect(app.id('task-row')).toHaveCount(1);
  await expect(app.id('task-row')).toBeInViewport();
});

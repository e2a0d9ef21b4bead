import { completionOf } from '@focus/core/tasks/ticks';
import { taskDraft } from '@focus/core/testing/drafts';
import { createRandom } from '@focus/core/testing/random';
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

/** Sixty tasks finished in February, and one two years before. */
function finishedTasks({ store }) {
  const finished = (title, day, n) => {
    const id = createRandom(n).idAt(Date.parse(day));
    return [taskDraft(id, day, { title }), completionOf(id, day)];
  };
  const recent = Array.from({ length: 60 }, (_, n) => finished(`Essay ${n}`, '2027-02-10', n));
  const latest = finished('Latest', '2027-03-05', 60);
  return store.run(() => ({
    put: [...recent.flat(), ...latest, ...finished('Thesis', '2025-02-10', 61)],
  }));
}

/** Runs in the page: notes which shelves are read. */
function watchShelves() {
  const { get } = IDBObjectStore.prototype;
  window.shelves = new Set();
  IDBObjectStore.prototype.get = function (key) {
    if (String(key).includes('/shelf/')) window.shelves.add(key);
    return get.call(this, key);
  };
}

test('the archive reads its older tasks only for a search, or at the end of the list', async ({
  app,
  page,
}) => {
  const shelvesRead = () => page.evaluate(() => window.shelves.size);
  await page.addInitScript(watchShelves);
  await app.open('/tasks/archive', { prepare: finishedTasks });
  await expect(app.id('archive-row').first()).toHaveText(/Latest/);
  const atFirst = await shelvesRead();
  await app.id('archive-list').evaluate((view) => (view.scrollTop = 1500));
  await expect(page.getByText('Latest')).toHaveCount(0);
  await app.id('archive-search').fill('s');
  await expect.poll(shelvesRead).toBe(atFirst + 1);
  await app.id('archive-search').fill('thesis');
  await expect(app.id('archive-row')).toHaveText([/Thesis/]);
  await expect(app.id('archive-older')).toBeHidden();

  await page.reload();
  await expect(async () => {
    await app.id('archive-list').evaluate((view) => (view.scrollTop = view.scrollHeight));
    await expect(page.getByText('Thesis')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

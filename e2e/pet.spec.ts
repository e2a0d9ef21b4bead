import { HOUR } from '@focus/core/calendar/day';
import { ACTIONS } from '@focus/core/pet/interactions';
import { completionOf } from '@focus/core/tasks/ticks';
import { sessionDraft, taskDraft } from '@focus/core/testing/drafts';
import { expect, test } from './support/app';
import { readProfile } from './support/recount';
import { everyKindOfTask } from './support/tasks';

const focused = (fields) => ({
  prepare: ({ store, clock }) =>
    store.run(() => ({ put: [sessionDraft('s', clock.now() - 20 * HOUR, clock.zone, fields)] })),
});

const loopsIn = (page) =>
  page.evaluate(
    () =>
      document
        .getAnimations()
        .filter(
          (each) => each.playState === 'running' && each.effect.getTiming().iterations === Infinity,
        ).length,
  );

test('the species and name chosen in onboarding are the pet’s, and it can be renamed', async ({
  app,
  page,
}) => {
  await app.open('/', { fresh: true });
  await app.tap('language-en', 'onboarding-next');
  await expect(page.getByRole('radio')).toHaveCount(12);
  await app.tap('species-axolotl', 'onboarding-next');
  await page.getByRole('button', { name: 'Pip' }).click();
  await app.tap('onboarding-next', 'tab-pet');
  await expect(app.id('pet-poke')).toHaveAccessibleName(/^Pip, Axolotl/);

  await app.tap('pet-rename');
  await app.id('pet-name').fill('x'.repeat(21));
  await app.tap('confirm');
  await expect(page.getByRole('alert')).toContainText('20 characters');
  await app.id('pet-name').fill('<b>豆豆</b>');
  await app.tap('sheet-close', 'pet-rename', 'confirm');
  await expect(page.getByRole('heading', { name: '<b>豆豆</b>' })).toBeVisible();
});

test('each of the ten interactions is paid for and answered, with the pet in view', async ({
  app,
}) => {
  await app.open('/pet', focused({ coins: 70 }));
  await expect(app.id('pet-action-feed')).toHaveAccessibleName(/Feed.*1.*Health \+25.*Energy \+5/);
  for (const action of ACTIONS) {
    await app.tap(`pet-action-${action}`);
    await expect(app.id(`pet-stage-${action}`)).toBeInViewport({ ratio: 0.9 });
  }
  await expect(app.id('wallet-coins')).toHaveText('7');
  await expect(app.id('pet-loyalty')).toHaveAttribute('aria-valuenow', '22');
  await app.passMinutes(6 * 24 * 60);
  await expect(app.id('pet-stage-grubby')).toBeVisible();
});

test('an evolution is announced without blocking a tap, and plays once on the stage', async ({
  app,
  page,
}) => {
  await app.open('/focus', focused({ actualMin: 790 }));
  await expect(app.id('celebration')).toContainText('level 4');
  await app.tap('focus-start');
  await expect(app.id('focus-clock')).toBeVisible();
  await expect(app.id('celebration')).toBeHidden();
  await app.passMinutes(25);
  await expect(app.id('celebration')).toContainText('Mochi has grown up');
  const takesTaps = await app.id('celebration').evaluate((card) => {
    const { x, y, width, height } = card.getBoundingClientRect();
    return [0.1, 0.5].some((along) =>
      card.contains(document.elementFromPoint(x + width * along, y + height / 2)),
    );
  });
  expect(takesTaps).toBe(false);

  await app.tap('result-done', 'tab-pet');
  await expect(app.id('pet-evolution')).toBeVisible();
  await app.passMinutes(1);
  await expect(app.id('celebration')).toBeHidden();
  await page.reload();
  await expect(app.id('pet-level')).toHaveText('Youth · Level 5');
  await expect(app.id('pet-stage-happy')).toBeVisible();
});

test('many badges make one moment, and the grid shows what is left', async ({ app }) => {
  await app.open('/achievements', focused({ actualMin: 120, locked: true }));
  await expect(app.id('celebration')).toContainText('4 new badges');
  await expect(app.id('achievements-tally')).toContainText(/^4 of/);
  await expect(app.id('badge-first-session')).toContainText('17 Mar 2027');
  await expect(app.id('badge-hours-10')).toContainText('2 / 10');
});

test('news waits until the chat is left, whose newest reply it would cover', async ({
  app,
  page,
}) => {
  await app.open('/pet/chat', focused({ actualMin: 120, locked: true }));
  await app.id('chat-input').waitFor();
  const stored = async () => new Map(await page.evaluate(readProfile)).has('unlock');
  await expect.poll(stored).toBe(true);
  await page.waitForLoadState('networkidle');
  await page.clock.runFor(1000);
  expect(await app.id('celebration').count()).toBe(0);
  await page.clock.runFor(5000);
  await app.tap('back');
  await expect(app.id('celebration')).toContainText('4 new badges');
});

test('a goal finished on a day long past earns its badge, clear of the screen’s header', async ({
  app,
}) => {
  await app.open('/tasks/detail/old', {
    prepare: ({ store }) =>
      store.run(() => ({
        put: [
          taskDraft('old', '2027-03-01', { type: 'goal', targetCount: 1 }),
          taskDraft('habit', '2027-03-01', { type: 'habit' }),
          ...['2027-03-01', '2027-03-02', '2027-03-03'].map((day) => completionOf('habit', day)),
        ],
      })),
  });
  await expect(app.id('celebration')).toContainText('Off the mark');
  await app.tap('calendar-2027-03-02', 'calendar-count-more');
  await expect(app.id('celebration')).toContainText('Bullseye');
  const [banner, back] = [
    await app.id('celebration').boundingBox(),
    await app.id('back').boundingBox(),
  ];
  expect(banner.y).toBeGreaterThan(back.y + back.height);
});

test('an item is tried on for free, bought once and kept', async ({ app, page }) => {
  await app.open('/pet/wardrobe', focused({ coins: 40 }));
  await app.tap('item-crown', 'wardrobe-buy');
  await expect(app.id('toast')).toContainText('1460 more coins');
  await app.tap('item-sprout', 'wardrobe-buy');
  await expect(app.id('wardrobe-coins')).toHaveText('10');
  await page.reload();
  await expect(app.id('item-sprout')).toContainText('In use');
  await expect(app.id('item-crown')).not.toBeChecked();
  await app.tap('item-sprout');
  await expect(app.id('item-sprout')).toContainText('Owned');
  await expect(app.id('wardrobe-coins')).toHaveText('10');
});

test('idling renders nothing, and stops off screen and with reduced motion', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  await app.open('/pet');
  await expect(app.id('pet-speech')).toBeVisible();
  await expect.poll(() => loopsIn(page)).toBe(4);
  await page.clock.runFor(2000);
  await page.waitForLoadState('networkidle');
  await expect(async () => {
    const before = await page.evaluate(() => window.commits);
    expect(before).toBeGreaterThan(0);
    await page.clock.runFor(15_000);
    await page.waitForTimeout(500);
    expect(await page.evaluate(() => window.commits)).toBe(before);
  }).toPass({ timeout: 10_000 });

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => loopsIn(page)).toBe(0);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(() => loopsIn(page)).toBe(4);
  await app.tap('pet-wardrobe');
  await app.id('item-sprout').waitFor();
  await expect.poll(() => loopsIn(page)).toBe(4);
  await app.goto('/tasks');
  await expect.poll(() => loopsIn(page)).toBe(4);
  await app.tap('tab-me', 'me-settings');
  await expect.poll(() => loopsIn(page)).toBe(0);
});

test('the greeting stands still while it is scrolled out of the list', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open('/tasks', { member: true, prepare: everyKindOfTask() });
  await expect.poll(() => loopsIn(page)).toBe(4);
  await app.id('task-list').evaluate((list) => (list.scrollTop = 200));
  await expect.poll(() => loopsIn(page)).toBe(0);
  await app.id('task-list').evaluate((list) => (list.scrollTop = 60));
  await expect.poll(() => loopsIn(page)).toBe(4);
});

test('the greeting loads one species and one language, and the list does not move', async ({
  app,
  page,
}) => {
  const loaded = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(
    /\/(cat|dog|owl|english|chinese|rooms|soundscapes|SceneView)-[^/]*\.js$/,
    async (route) => {
      loaded.push(/(\w+)-[^/]*$/.exec(route.request().url())[1]);
      await held;
      await route.continue();
    },
  );
  // The services would go on to load other screens, with their scenes.
  await page.route(/\/Services-[^/]*\.js$/, (route) => route.abort());
  await app.open('/tasks', { history: 'light', settings: { fontSize: 20 } });
  const row = app.id('task-row').first();
  await row.waitFor();
  const before = await row.boundingBox();
  release();
  await expect(app.id('pet-line')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(await row.boundingBox()).toEqual(before);
  expect(loaded.sort()).toEqual(['cat', 'english']);
});

test('a sheet leaves with its screen, and comes back with what was typed', async ({
  app,
  page,
}) => {
  await app.open('/tasks');
  await app.tap('tab-pet', 'pet-rename');
  await app.id('pet-name').fill('Half a na');
  await page.goBack();
  await expect(app.id('pet-name')).toBeHidden();
  await app.tap('tab-pet');
  await expect(app.id('pet-name')).toHaveValue('Half a na');
});

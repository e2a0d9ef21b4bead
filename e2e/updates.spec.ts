import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test as base, expect } from './support/app';

const test = base.extend({
  async serverOptions({ browserName: _ }, use, testInfo) {
    const webRoot = testInfo.outputPath('web');
    cpSync('dist/web', webRoot, { recursive: true, filter: (file) => !file.endsWith('.gz') });
    await use({ webRoot });
    rmSync(webRoot, { recursive: true });
  },
});

test.use({ serviceWorkers: 'allow' });

/** Turns the served build into a next one, in which every script has a new name and the old are gone. */
function release(webRoot) {
  const assets = path.join(webRoot, 'assets');
  const scripts = readdirSync(assets).filter((name) => name.endsWith('.js'));
  const anyScript = new RegExp(scripts.join('|').replaceAll('.', '\\.'), 'g');
  for (const file of ['index.html', 'sw.js', ...scripts.map((name) => `assets/${name}`)]) {
    const text = readFileSync(path.join(webRoot, file), 'utf8')
      .replace(anyScript, 'next-$&')
      .replace(/(url:"index\.html",revision:")/, '$1next-');
    writeFileSync(path.join(webRoot, file), text);
  }
  for (const name of scripts)
    renameSync(path.join(assets, name), path.join(assets, `next-${name}`));
}

const NEW_VERSION = 'script[src*="/next-"]';

/** Opens the app, releases a new version, and lets the hourly check find it. */
async function openBeforeRelease(app, webRoot) {
  await app.open();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });
  release(webRoot);
  await app.passMinutes(60);
  const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  await expect.poll(() => app.page.evaluate(isWaiting), { timeout: 60_000 }).toBe(true);
}

/** Headless Chromium never hides a tab by itself. */
async function leaveForAnHour(app) {
  await app.page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }));
  // Not `passMinutes`, which reads from a page that may by then be reloading.
  await app.page.clock.fastForward('01:00:00');
}

/** Runs in the page: as on a slow device, files are still loading when the new version agrees to take over. */
function loadDuringTakeOver() {
  const { postMessage } = ServiceWorker.prototype;
  ServiceWorker.prototype.postMessage = async function (...args) {
    postMessage.apply(this, args);
    for (const end = Date.now() + 1500; Date.now() < end;) {
      void fetch('/icon.svg').catch(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  };
}

test('a new version waits for an edit and a session, then arrives in the unattended tab', async ({
  app,
  page,
  serverOptions,
}) => {
  await openBeforeRelease(app, serverOptions.webRoot);
  let loads = 0;
  page.on('load', () => loads++);

  await app.tap('task-add');
  await app.id('task-title').fill('Half a thought');
  await leaveForAnHour(app);
  await app.tap('task-save');
  await expect(app.id('task-row')).toContainText('Half a thought');

  await app.tap('tab-focus', 'focus-mode-free', 'focus-start');
  await app.id('focus-clock').waitFor();
  await leaveForAnHour(app);
  expect(loads).toBe(0);
  await page.reload();
  await app.tap('focus-stop', 'result-done', 'tab-tasks');
  expect(loads).toBe(1);
  await expect(page.locator(NEW_VERSION)).toHaveCount(0);

  await leaveForAnHour(app);
  await expect(page.locator(NEW_VERSION)).toHaveCount(1);
  await expect(app.id('task-row')).toContainText('Half a thought');
});

test('an old tab keeps its screens while another is open, and a reload of the last one updates', async ({
  app,
  page,
  context,
  serverOptions,
}) => {
  await openBeforeRelease(app, serverOptions.webRoot);
  const second = await context.newPage();
  await second.goto(page.url());
  await second.getByTestId('tab-me').click();
  await second.getByTestId('me-settings').click();

  await app.tap('tab-pet');
  await expect(app.id('wallet-coins')).toBeVisible();
  await expect(page.locator(NEW_VERSION)).toHaveCount(0);

  await second.close();
  await context.setOffline(true);
  await page.addInitScript(loadDuringTakeOver);
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator(NEW_VERSION)).toHaveCount(1);
  await app.tap('tab-me', 'me-settings');
  await expect(app.id('theme-custom')).toBeVisible();
});

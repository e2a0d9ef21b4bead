import { axeFindings } from './access';
import { expect, test } from './app';

const LOOKS = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'en-dark': { language: 'en', colorScheme: 'dark' },
  'zh-light': { language: 'zh', colorScheme: 'light' },
  'zh-dark': { language: 'zh', colorScheme: 'dark' },
  'en-largest': {
    language: 'en',
    colorScheme: 'light',
    width: 320,
    settings: { fontSize: 24, lineSpacing: 2 },
  },
};

/**
 * Walks through screens once in each look. `shot(name)` saves screenshots/LOOK/NAME.png,
 * and fails on a serious accessibility finding. `open` is `app.open` in that look.
 */
export function tour(title, walk) {
  for (const [look, { language, colorScheme, width = 390, settings }] of Object.entries(LOOKS)) {
    test.describe(look, () => {
      test.use({
        colorScheme,
        viewport: { width, height: 844 },
        locale: language,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      });
      test(title, async ({ app, page, server }) => {
        const open = (path, data = {}) =>
          app.open(path, { language, ...data, settings: { ...settings, ...data.settings } });
        async function shot(name) {
          await page.screenshot({ path: `screenshots/${look}/${name}.png` });
          expect.soft(await axeFindings(page), name).toEqual([]);
        }
        await walk({ app, page, server, language, open, shot });
      });
    });
  }
}

// Draws the phones' icons from apps/mobile/public/icon.svg: node --import tsx scripts/icons.ts
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import { launchOptions } from './browser.js';
import { ROOT } from './shell.js';

const MOBILE = path.join(ROOT, 'apps/mobile');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/FocusTimerHabit/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const art = readFileSync(path.join(MOBILE, 'public/icon.svg'), 'utf8').replace(/<\/?svg.*?>/g, '');

interface Look {
  viewBox: string;
  css?: string;
  /** Android tints these itself and reads only their alpha. */
  stencil?: boolean;
  opaque?: boolean;
}

const WHOLE = '0 0 512 512';
/** A launcher may crop all but the middle 66 of 108 parts, and the ring stays inside that. */
const ADAPTIVE = '-90 -90 692 692';
const NO_GROUND = '#art > rect { display: none }';
const STENCIL = `${NO_GROUND} #art > circle { display: none }
  #art [fill]:not([fill="none"]) { fill: #fff } #art [stroke] { stroke: #fff }
  #art#art [fill="#47302a"] { fill: #000 } #art#art [stroke="#47302a"] { stroke: #000; stroke-width: 6 }`;

const LOOKS = {
  // The App Store refuses an icon with an alpha channel.
  store: { viewBox: WHOLE, opaque: true },
  rounded: { viewBox: WHOLE, css: '#art > rect { rx: 114px }' },
  round: { viewBox: WHOLE, css: '#art > rect { rx: 256px }' },
  foreground: { viewBox: ADAPTIVE, css: NO_GROUND },
  monochrome: { viewBox: ADAPTIVE, css: STENCIL, stencil: true },
  face: {
    viewBox: '130 123 252 252',
    css: `${STENCIL} #art > path { display: none }`,
    stencil: true,
  },
} satisfies Record<string, Look>;

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();

async function draw(file: string, side: number, look: Look): Promise<void> {
  const group = `<g id="art">${art}</g>`;
  const body = look.stencil
    ? `<mask id="cut">${group}</mask><rect width="512" height="512" fill="#fff" mask="url(#cut)"/>`
    : group;
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${look.css ?? ''}</style>
    <svg viewBox="${look.viewBox}" width="${side}" height="${side}">${body}</svg>`);
  const image = PNG.sync.read(await page.screenshot({ omitBackground: true }));
  const target = path.join(MOBILE, file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, PNG.sync.write(image, { colorType: look.opaque ? 2 : 6 }));
}

await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, LOOKS.store);
for (const scale of [2, 3]) {
  await draw(`${IOS}/LaunchIcon.imageset/icon@${scale}x.png`, 120 * scale, LOOKS.rounded);
}
for (const [density, scale] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID}/mipmap-${density}`;
  await draw(`${mipmap}/ic_launcher.png`, 48 * scale, LOOKS.rounded);
  await draw(`${mipmap}/ic_launcher_round.png`, 48 * scale, LOOKS.round);
  await draw(`${mipmap}/ic_launcher_foreground.png`, 108 * scale, LOOKS.foreground);
  await draw(`${mipmap}/ic_launcher_monochrome.png`, 108 * scale, LOOKS.monochrome);
  await draw(`${ANDROID}/drawable-${density}/ic_notification.png`, 24 * scale, LOOKS.face);
}
await browser.close();

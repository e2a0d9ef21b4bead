import { readdirSync, statSync } from 'node:fs';
import { SOUND_IDS } from '@focus/core/focus/sounds';
import { expect, test } from './support/app';
import { watchSounds } from './support/sounds';

/** Runs in the page, on the very buffer that the app is looping. */
async function measureLoop() {
  const { buffer } = window.sources.at(-1);
  const { sampleRate, length } = buffer;
  // The weighting of ITU-R BS.1770, without its gate.
  const context = new OfflineAudioContext(2, length, sampleRate);
  const source = new AudioBufferSourceNode(context, { buffer });
  source
    .connect(new BiquadFilterNode(context, { type: 'highshelf', frequency: 1500, gain: 4 }))
    .connect(new BiquadFilterNode(context, { type: 'highpass', frequency: 38, Q: -6 }))
    .connect(context.destination);
  source.start();
  const weighted = await context.startRendering();
  const channels = [0, 1].map((channel) => weighted.getChannelData(channel));

  function loudness(from, seconds) {
    const [start, count] = [from, seconds].map((time) => Math.round(time * sampleRate));
    let energy = 0;
    for (const samples of channels) {
      for (let i = start; i < start + count; i++) energy += samples[(i + length) % length] ** 2;
    }
    return -0.691 + 10 * Math.log10(energy / count);
  }

  const samples = buffer.getChannelData(0);
  const step = (i) => Math.abs(samples.at(i) - samples.at(i - 1));
  const nearbySteps = Array.from({ length: 2000 }, (_, i) => (i === 1000 ? 0 : step(i - 1000)));
  // The file's two ends overlap in the loop's first two seconds.
  const slices = (from, count) =>
    Array.from({ length: count }, (_, i) => loudness(from + i / 20, 1 / 20));
  return {
    seconds: buffer.duration,
    lufs: loudness(0, buffer.duration),
    peak: samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0),
    click: step(0) / Math.max(...nearbySteps),
    seamLevel: loudness(0, 2) - (loudness(-1, 1) + loudness(2, 1)) / 2,
    seamDip: Math.min(...slices(-0.1, 44)) - Math.min(...slices(2.1, 900)),
  };
}

test('every sound loops without a seam, level with the others, and loads only when asked for', async ({
  app,
  page,
  context,
}) => {
  const fetched = [];
  page.on('request', (request) => request.url().endsWith('.mp3') && fetched.push(request.url()));
  await watchSounds(context);
  await app.open('/focus');
  await app.tap('focus-sound');
  expect(fetched).toEqual([]);

  for (const [index, id] of SOUND_IDS.entries()) {
    await app.tap(`sound-${id}`);
    await expect.poll(() => page.evaluate('sources.length')).toBe(index + 1);
    const loop = await page.evaluate(measureLoop);
    expect.soft(loop.seconds, id).toBeGreaterThanOrEqual(30);
    expect.soft(Math.abs(loop.lufs + 23.5), `${id} loudness`).toBeLessThan(1);
    expect.soft(loop.peak, `${id} peak`).toBeLessThan(0.8);
    expect.soft(loop.click, `${id} click`).toBeLessThan(1);
    expect.soft(Math.abs(loop.seamLevel), `${id} level at the seam`).toBeLessThan(2);
    expect.soft(loop.seamDip, `${id} gap`).toBeGreaterThan(-1);
  }
});

test('the sounds are under 6 MB together', () => {
  const folder = 'apps/mobile/sounds';
  const sizes = readdirSync(folder).map((file) => statSync(`${folder}/${file}`).size);
  expect(sizes).toHaveLength(SOUND_IDS.length + 1);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(6_000_000);
});

test.describe('in the installed app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a sound that was never played works offline', async ({ app, page, context }) => {
    await watchSounds(context);
    await app.open('/focus');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await page.reload();
    await app.tap('focus-sound', 'sound-stream');
    await expect.poll(() => page.evaluate('sources.length')).toBe(1);
  });
});

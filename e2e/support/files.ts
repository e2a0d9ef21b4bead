import { readFile } from 'node:fs/promises';

/** Taps something that opens a file chooser, and chooses these contents. */
export async function pick(app, testId, contents) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(testId)]);
  const file = { name: 'file', mimeType: 'application/octet-stream' };
  await chooser.setFiles({ ...file, buffer: Buffer.from(contents) });
}

/** Taps something that downloads a file, and returns it. */
export async function download(app, testId) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.tap(testId)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

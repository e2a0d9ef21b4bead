/* global self */
// Runs in a new version's service worker while it waits. Taking over removes the old version's
// files, so it agrees only when the tab that asks, which then reloads, is the only one.

async function takeOver(refusal) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const isAlone = windows.filter(({ frameType }) => frameType !== 'nested').length === 1;
  if (isAlone) await self.skipWaiting();
  else refusal.postMessage(null);
}

self.addEventListener('message', (event) => {
  if (event.data === 'take-over') event.waitUntil(takeOver(event.ports[0]));
});

/* global self */
// Runs in the service worker, which is the only place that hears a tap on its notifications.

/** Resolves when a window that has just opened is ready for messages. */
const listening = () =>
  new Promise((resolve) => {
    self.addEventListener('message', ({ data }) => data === 'listening' && resolve());
  });

async function passOn({ notification, action }) {
  notification.close();
  let [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) [client] = await Promise.all([self.clients.openWindow('/tasks'), listening()]);
  const type = action ? 'action' : 'press';
  client?.postMessage({ notice: { ...notification.data, type, actionId: action } });
  if (!action) await client?.focus();
}

self.addEventListener('notificationclick', (event) => event.waitUntil(passOn(event)));

import { MINUTE } from '@focus/core/calendar/day';
import {
  dataOf,
  type Notice,
  type NoticeEvent,
  type NoticeRef,
  type NotificationAccess,
  route,
  type Topic,
} from './notification-events';

export { subscribe as onNoticeEvent } from './notification-events';

export const NOTIFIES_WHEN_CLOSED: boolean = false;

export const openNotificationSettings = null;

const waiting = new Map<string, { notice: Notice; at: number }>();
const showing = new Map<string, { notice: Notice; close(): unknown }>();
let timer: ReturnType<typeof setTimeout> | undefined;

const refOf = (notice: Notice): NoticeRef => ({ id: notice.id, data: dataOf(notice) });

/** Hears the taps that public/notification-clicks.js passes on from the service worker. */
export async function watchNotices(): Promise<void> {
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers) return;
  workers.onmessage = ({ data }: MessageEvent<{ notice?: NoticeEvent }>) =>
    void (data.notice && route(data.notice));
  workers.controller?.postMessage('listening');
}

export async function readNotificationAccess(): Promise<NotificationAccess> {
  if (!('Notification' in window)) return { permission: 'unsupported', exact: true };
  const { permission } = Notification;
  return { permission: permission === 'default' ? 'unasked' : permission, exact: true };
}

export async function askForNotifications(): Promise<NotificationAccess> {
  if ('Notification' in window && Notification.permission === 'default') {
    await Notification.requestPermission();
  }
  return readNotificationAccess();
}

/** Returns how to close it. Only a service worker's notification can have buttons. */
async function display(notice: Notice): Promise<() => unknown> {
  const { id: tag, title, body, channel, actions = [] } = notice;
  const options = { tag, body, icon: '/icon-192.png', silent: channel.silent, data: refOf(notice) };
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) {
    const buttons = actions.map(({ id, label }) => ({ action: id, title: label }));
    await registration.showNotification(title, { ...options, ...{ actions: buttons } });
    return async () => (await registration.getNotifications({ tag }))[0]?.close();
  }
  const shown = new Notification(title, options);
  shown.onclick = () => {
    window.focus();
    shown.close();
    void route({ ...refOf(notice), type: 'press' });
  };
  return () => shown.close();
}

/** Subscribers hear `delivered` even without permission, so that they can say it in the page. */
export async function showNotice(notice: Notice): Promise<void> {
  try {
    if ((await readNotificationAccess()).permission !== 'granted') return;
    showing.set(notice.id, { notice, close: await display(notice) });
  } finally {
    await route({ ...refOf(notice), type: 'delivered' });
  }
}

function deliverDue(): void {
  clearTimeout(timer);
  let soonest = Infinity;
  for (const [id, { notice, at }] of waiting) {
    if (at > Date.now()) soonest = Math.min(soonest, at);
    else if (waiting.delete(id)) void showNotice(notice);
  }
  // A timer stands still while the computer sleeps, so look at the clock every minute.
  if (soonest < Infinity) timer = setTimeout(deliverDue, Math.min(soonest - Date.now(), MINUTE));
}

export async function scheduleNotice(notice: Notice, at: number): Promise<void> {
  waiting.set(notice.id, { notice, at });
  deliverDue();
}

export async function cancelNotice(id: string): Promise<void> {
  const shown = showing.get(id);
  waiting.delete(id);
  showing.delete(id);
  await shown?.close();
}

const refsOf = (topic: Topic, found: Iterable<{ notice: Notice }>): NoticeRef[] =>
  [...found].flatMap(({ notice }) => (notice.topic === topic ? [refOf(notice)] : []));

export const pendingNotices = async (topic: Topic): Promise<NoticeRef[]> =>
  refsOf(topic, waiting.values());

export const shownNotices = async (topic: Topic): Promise<NoticeRef[]> =>
  refsOf(topic, showing.values());

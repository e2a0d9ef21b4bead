import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import {
  dataOf,
  type Notice,
  type NoticeAction,
  type NoticeEvent,
  type NoticeRef,
  type NotificationAccess,
  route,
  subscribe,
  type Topic,
} from './notification-events';

/** `android` is passed on as given: a chronometer, `ongoing`, a foreground service. */
export type PhoneNotice = Notice & { android?: NotificationAndroid };

/** Whether a scheduled notification arrives while the app is closed. */
export const NOTIFIES_WHEN_CLOSED: boolean = true;

const EVENT_TYPES: Partial<Record<EventType, NoticeEvent['type']>> = {
  [EventType.DELIVERED]: 'delivered',
  [EventType.PRESS]: 'press',
  [EventType.ACTION_PRESS]: 'action',
};

const refOf = ({ id = '', data = {} }: Notification): NoticeRef => ({
  id,
  data: data as NoticeRef['data'],
});

async function relay({ type, detail }: Event): Promise<void> {
  const known = EVENT_TYPES[type];
  if (!known || !detail.notification) return;
  await route({ ...refOf(detail.notification), type: known, actionId: detail.pressAction?.id });
}

let listening = false;

// The library's first native call releases the events that were waiting, so a listener comes first.
function system(): typeof notifee {
  if (!listening) notifee.onForegroundEvent((event) => void relay(event));
  listening = true;
  return notifee;
}

/** Subscribe from a `background.ts` to hear events that start the app with no screen. */
export function onNoticeEvent(topic: Topic, handler: Parameters<typeof subscribe>[1]): () => void {
  notifee.onBackgroundEvent(relay);
  // With no screen, nothing else would make that first call, and iOS would keep a pressed button.
  if (Platform.OS === 'ios') void system().getNotificationSettings();
  return subscribe(topic, handler);
}

/** Call once the screens are up. Also reports the tap that launched the app. */
export async function watchNotices(): Promise<void> {
  system();
  // iOS reports that tap as an ordinary event.
  const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  if (initial) await route({ ...refOf(initial.notification), type: 'press' });
}

function accessOf({ authorizationStatus, android }: NotificationSettings): NotificationAccess {
  const exact = Platform.OS !== 'android' || android.alarm !== AndroidNotificationSetting.DISABLED;
  if (authorizationStatus === AuthorizationStatus.DENIED) return { permission: 'denied', exact };
  const asked = authorizationStatus !== AuthorizationStatus.NOT_DETERMINED;
  return { permission: asked ? 'granted' : 'unasked', exact };
}

export const readNotificationAccess = async (): Promise<NotificationAccess> =>
  accessOf(await system().getNotificationSettings());

/** Shows the system's question, unless it has been answered. */
export async function askForNotifications(): Promise<NotificationAccess> {
  const access = await readNotificationAccess();
  return access.permission === 'unasked' ? accessOf(await notifee.requestPermission()) : access;
}

/** Null where the app cannot open the system's settings. */
export const openNotificationSettings: ((page: 'permission' | 'exact') => Promise<void>) | null = (
  page,
) => {
  if (Platform.OS !== 'android') return Linking.openSettings();
  return page === 'exact'
    ? system().openAlarmPermissionSettings()
    : system().openNotificationSettings();
};

const channelNames = new Map<string, string>();
const categories = new Map<string, IOSNotificationCategory>();

/** Declares a channel once, and again when its language changes. */
async function declareChannel({ id, name, silent }: Notice['channel']): Promise<void> {
  if (channelNames.get(id) === name) return;
  await system().createChannel({
    id,
    name,
    importance: silent ? AndroidImportance.LOW : AndroidImportance.HIGH,
    ...(silent ? { vibration: false } : { sound: 'default' }),
  });
  channelNames.set(id, name);
}

/** iOS knows a set of buttons as a category. Returns its id. */
async function declareButtons(buttons: readonly NoticeAction[]): Promise<string> {
  const actions = buttons.map(({ id, label }) => ({ id, title: label }));
  const category = { id: actions.map(({ id }) => id).join('+'), actions };
  if (JSON.stringify(categories.get(category.id)) !== JSON.stringify(category)) {
    // Setting replaces them all, and waiting notifications still use those of earlier launches.
    const others = (await system().getNotificationCategories())
      .filter(({ id }) => id !== category.id)
      .map((held) => ({
        id: held.id,
        actions: held.actions?.map(({ id, title }) => ({ id, title })) ?? [],
      }));
    await notifee.setNotificationCategories([...others, category]);
    categories.set(category.id, category);
  }
  return category.id;
}

// Android reads a notification's text as HTML.
const plain = (text: string): string =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

async function prepare(notice: PhoneNotice): Promise<Notification> {
  const { id, channel, actions } = notice;
  await declareChannel(channel);
  const categoryId = actions && (await declareButtons(actions));
  return {
    id,
    title: plain(notice.title),
    body: plain(notice.body),
    data: dataOf(notice),
    android: {
      channelId: channel.id,
      // The default is the launcher's icon, which the status bar shows as a blank shape.
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(actions && {
        actions: actions.map((action) => ({ title: action.label, pressAction: { id: action.id } })),
      }),
      ...notice.android,
    },
    ios: {
      ...(categoryId && { categoryId }),
      ...(!channel.silent && { sound: 'default' }),
    },
  };
}

export async function showNotice(notice: PhoneNotice): Promise<void> {
  await system().displayNotification(await prepare(notice));
}

export async function scheduleNotice(notice: PhoneNotice, at: number): Promise<void> {
  const notification = await prepare(notice);
  // The library refuses a time that has passed, and iOS drops the part of a second.
  const timestamp = Math.max(at, Date.now() + 2000);
  await system().createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
  });
}

/** Removes a notification, whether it is waiting or showing. */
export const cancelNotice = (id: string): Promise<void> => system().cancelNotification(id);

const refsOf = (topic: Topic, found: { notification?: Notification }[]): NoticeRef[] =>
  found.flatMap(({ notification }) =>
    notification?.data?.topic === topic ? [refOf(notification)] : [],
  );

export const pendingNotices = async (topic: Topic): Promise<NoticeRef[]> =>
  refsOf(topic, await system().getTriggerNotifications());

export const shownNotices = async (topic: Topic): Promise<NoticeRef[]> =>
  refsOf(topic, await system().getDisplayedNotifications());

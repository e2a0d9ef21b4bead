// Fakes the native module only: the library's own JavaScript, validators included, runs in tests.
// `global.notificationCentre` is the phone's side, for a test to read and drive.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type {
  AndroidChannel,
  EventDetail,
  EventType,
  InitialNotification,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from 'react-native-notify-kit';
import type { Spec } from 'react-native-notify-kit/dist/specs/NativeNotifeeModule.js';

const FOREGROUND = 'app.notifee.notification-event';
const BACKGROUND = 'app.notifee.notification-event-background';
const PRESS: EventType.PRESS = 1;
const ACTION_PRESS: EventType.ACTION_PRESS = 2;
const DELIVERED: EventType.DELIVERED = 3;

const headlessTasks = new Map<string, Parameters<typeof registerHeadlessTask>[1]>();
const { registerHeadlessTask } = AppRegistry;
const keepTask: typeof registerHeadlessTask = (name, provider) => {
  headlessTasks.set(name, provider);
  registerHeadlessTask(name, provider);
};
Object.assign(AppRegistry, { registerHeadlessTask: keepTask });

type Identified = Notification & { id: string };

const untouched = () => ({
  /** -1 not asked, 0 denied, 1 granted. */
  permission: -1,
  answer: 1,
  timesAsked: 0,
  exactAlarms: true,
  /** True sends events the way that a phone does when no screen is up. */
  background: false,
  launchedBy: null as InitialNotification | null,
  opened: [] as string[],
  pending: new Map<string, { notification: Identified; trigger: TimestampTrigger }>(),
  shown: new Map<string, Identified>(),
});

const centre = {
  ...untouched(),
  reset(): void {
    Object.assign(centre, untouched());
  },
  channels: new Map<string, AndroidChannel>(),
  categories: [] as IOSNotificationCategory[],
  async emit(type: EventType, detail: EventDetail) {
    if (centre.background && Platform.OS === 'android') {
      await headlessTasks.get(FOREGROUND)!()({ type, detail });
    } else DeviceEventEmitter.emit(centre.background ? BACKGROUND : FOREGROUND, { type, detail });
  },
  /** Shows whatever has come due by the clock. */
  async deliverDue() {
    for (const [id, { notification, trigger }] of [...centre.pending]) {
      if (trigger.timestamp > Date.now() || !centre.pending.delete(id)) continue;
      if (centre.permission !== 1) continue;
      centre.shown.set(id, notification);
      await centre.emit(DELIVERED, { notification });
    }
  },
  async press(id: string, actionId?: string) {
    const notification = centre.shown.get(id);
    centre.shown.delete(id);
    const pressAction = { id: actionId ?? 'default' };
    await centre.emit(actionId ? ACTION_PRESS : PRESS, { notification, pressAction });
  },
};
Object.assign(globalThis, { notificationCentre: centre });

const settings = async () => ({
  authorizationStatus: centre.permission,
  android: { alarm: Number(centre.exactAlarms) },
  ios: {},
});

function cancel(id: string) {
  centre.pending.delete(id);
  centre.shown.delete(id);
}

const native: Partial<Spec> = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    centre.timesAsked++;
    if (centre.permission === -1) centre.permission = centre.answer;
    return settings();
  },
  getInitialNotification: async () => centre.launchedBy,
  createChannel: async (channel: AndroidChannel) => void centre.channels.set(channel.id, channel),
  getNotificationCategories: async () => centre.categories,
  setNotificationCategories: async (categories: IOSNotificationCategory[]) =>
    void (centre.categories = categories),
  async displayNotification(notification: Identified) {
    if (centre.permission === 1) centre.shown.set(notification.id, notification);
  },
  async createTriggerNotification(notification: Identified, trigger: TimestampTrigger) {
    centre.pending.set(notification.id, { notification, trigger });
  },
  getTriggerNotifications: async () => [...centre.pending.values()],
  getDisplayedNotifications: async () =>
    [...centre.shown].map(([id, notification]) => ({ id, notification })),
  cancelNotification: async (id) => cancel(id),
  cancelAllNotificationsWithIds: async (ids) => ids.forEach(cancel),
  openNotificationSettings: async () => void centre.opened.push('notifications'),
  openAlarmPermissionSettings: async () => void centre.opened.push('alarms'),
  stopForegroundService: async () => undefined,
};
NativeModules.NotifeeApiModule = native;

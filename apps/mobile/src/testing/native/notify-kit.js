// Fakes the native module only: the library's own JavaScript, validators included, runs in tests.
// `global.notificationCentre` is the phone's side, for a test to read and drive.
const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');

const FOREGROUND = 'app.notifee.notification-event';
const BACKGROUND = 'app.notifee.notification-event-background';
const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];

const headlessTasks = new Map();
const registerHeadlessTask = AppRegistry.registerHeadlessTask;
AppRegistry.registerHeadlessTask = (name, provider) => {
  headlessTasks.set(name, provider);
  registerHeadlessTask(name, provider);
};

const centre = {
  reset() {
    Object.assign(centre, {
      /** -1 not asked, 0 denied, 1 granted. */
      permission: -1,
      answer: 1,
      timesAsked: 0,
      exactAlarms: true,
      /** True sends events the way that a phone does when no screen is up. */
      background: false,
      launchedBy: null,
      opened: [],
      pending: new Map(),
      shown: new Map(),
    });
  },
  channels: new Map(),
  categories: [],
  async emit(type, detail) {
    if (centre.background && Platform.OS === 'android') {
      await headlessTasks.get(FOREGROUND)()({ type, detail });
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
  async press(id, actionId) {
    const notification = centre.shown.get(id);
    centre.shown.delete(id);
    const pressAction = { id: actionId ?? 'default' };
    await centre.emit(actionId ? ACTION_PRESS : PRESS, { notification, pressAction });
  },
};
centre.reset();
global.notificationCentre = centre;

const settings = async () => ({
  authorizationStatus: centre.permission,
  android: { alarm: Number(centre.exactAlarms) },
  ios: {},
});

function cancel(id) {
  centre.pending.delete(id);
  centre.shown.delete(id);
}

NativeModules.NotifeeApiModule = {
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
  createChannel: async (channel) => void centre.channels.set(channel.id, channel),
  getNotificationCategories: async () => centre.categories,
  setNotificationCategories: async (categories) => void (centre.categories = categories),
  async displayNotification(notification) {
    if (centre.permission === 1) centre.shown.set(notification.id, notification);
  },
  async createTriggerNotification(notification, trigger) {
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

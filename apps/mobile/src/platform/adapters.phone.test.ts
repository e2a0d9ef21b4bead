import { NativeModules, Platform } from 'react-native';
import { onNoticeEvent, showNotice } from './notifications';
import { startLoop } from './sound';
import { readToken } from './token';

const android = Platform.OS === 'android';

test('a token that cannot be read is gone on Android, and only locked away on iOS', async () => {
  const keychain = require('react-native-keychain');
  jest.spyOn(keychain, 'getGenericPassword').mockRejectedValueOnce(new Error('Unreadable'));
  expect(await readToken().catch(({ message }) => message)).toBe(android ? null : 'Unreadable');
});

test('a notification has Android’s status icon, or iOS’s sound', async () => {
  global.notificationCentre.permission = 1;
  const channel = { id: 'focus', name: 'Focus' };
  await showNotice({ id: 'done', topic: 'focus', title: 'Done', body: 'Take a break', channel });
  expect(global.notificationCentre.shown.get('done')).toMatchObject(
    android ? { android: { smallIcon: 'ic_notification' } } : { ios: { sound: 'default' } },
  );
});

test('subscribing makes the native call that iOS waits for before it hands over a pressed button', () => {
  const call = jest.spyOn(NativeModules.NotifeeApiModule, 'getNotificationSettings');
  const unsubscribe = onNoticeEvent('reminder', async () => {});
  expect(call).toHaveBeenCalledTimes(android ? 0 : 1);
  unsubscribe();
});

test('a player that breaks is reported, and not started again without end', async () => {
  jest.useFakeTimers();
  global.speaker.broken = true;
  const report = jest.fn();
  const loop = startLoop('rain', 1, report);
  await jest.advanceTimersByTimeAsync(500);
  expect(report.mock.calls).toEqual([['playing'], ['failed']]);
  expect(global.speaker.playing()).toEqual([]);
  loop.stop();
  await jest.advanceTimersByTimeAsync(1000);
});

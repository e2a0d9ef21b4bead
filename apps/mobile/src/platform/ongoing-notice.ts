import { AppState, Platform } from 'react-native';
import notifee, { AndroidCategory, AndroidForegroundServiceType } from 'react-native-notify-kit';
import type { Notice } from './notification-events';
import { showNotice } from './notifications';
import { FADE_MS } from './sound-loop';

export interface OngoingNotice extends Notice {
  /** Counts down to this time or up from it. Null while the timer stands still. */
  chronometer: { at: number; direction: 'up' | 'down' } | null;
  playsSound: boolean;
}

let showing = false;
let endTask: (() => void) | undefined;

/** Android runs JavaScript timers in the background only while a task like this one is unfinished. */
export function registerOngoingNotice(): void {
  notifee.registerForegroundService(
    () => new Promise((resolve) => (showing ? (endTask = resolve) : resolve())),
  );
}

/** Android's running timer. Its foreground service keeps the process and its sound alive. */
export async function showOngoingNotice(ongoing: OngoingNotice): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { chronometer, playsSound, ...notice } = ongoing;
  showing = true;
  await showNotice({
    ...notice,
    android: {
      asForegroundService: true,
      // A timer fits none of the named types, and `shortService` ends after three minutes.
      foregroundServiceTypes: [
        playsSound
          ? AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK
          : AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
      category: AndroidCategory.PROGRESS,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(chronometer && {
        showChronometer: true,
        chronometerDirection: chronometer.direction,
        timestamp: chronometer.at,
      }),
    },
  });
}

export async function hideOngoingNotice(): Promise<void> {
  if (!showing) return;
  showing = false;
  // Timers stop with the service, and the sound needs them to fade out.
  if (AppState.currentState === 'background') {
    await new Promise<void>((resolve) => setTimeout(resolve, 2 * FADE_MS));
  }
  await notifee.stopForegroundService();
  endTask?.();
}

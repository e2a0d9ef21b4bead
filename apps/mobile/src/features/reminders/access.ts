import { create } from 'zustand';
import type { NotificationAccess } from '../../platform/notification-events';
import { askForNotifications, readNotificationAccess } from '../../platform/notifications';

/** Empty until it has been read. */
export const useAccess = create<Partial<NotificationAccess>>(() => ({}));

/** The user can change it in the system's settings at any time. */
export const refreshAccess = async (): Promise<void> =>
  useAccess.setState(await readNotificationAccess());

export const requestAccess = async (): Promise<void> =>
  useAccess.setState(await askForNotifications());

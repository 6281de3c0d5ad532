import type { Subscribe } from './system';

export interface ScheduledNotification {
  id: string;
  fireAt: string;
  title: string;
  body: string;
  /** The sidestage:// link that a tap opens. */
  url: string;
}

export type DeniedReminderPermission = 'notificationsDenied' | 'exactAlarmsDenied';
export type ReminderPermission = 'granted' | DeniedReminderPermission;

export interface ReminderScheduler {
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<ReminderPermission>;
  /** Opens the system settings page on which `permission` can be granted. */
  openSettings: (permission: DeniedReminderPermission) => Promise<void>;
  /** Includes notifications that are due but not yet delivered. */
  getScheduledNotifications: () => Promise<ScheduledNotification[]>;
  /** Replaces any scheduled notification with the same id. Does nothing if `fireAt` has passed. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Reports the `url` of each tapped notification, including one that launched the app. */
  onNotificationPress: Subscribe<string>;
}

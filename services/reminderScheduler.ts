import type { Subscribe } from './system';

export interface ScheduledNotification {
  id: string;
  fireAt: string;
  title: string;
  body: string;
  /** The sidestage:// link that a tap opens. */
  url: string;
}

export type ReminderPermission = 'granted' | 'notificationsDenied' | 'exactAlarmsDenied';

export interface ReminderScheduler {
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<ReminderPermission>;
  getScheduledNotifications: () => Promise<ScheduledNotification[]>;
  /** Replaces any scheduled notification with the same id. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Reports the `url` of each tapped notification, including one that launched the app. */
  onNotificationPress: Subscribe<string>;
}

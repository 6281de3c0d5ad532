import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type {
  ReminderPermission,
  ReminderScheduler,
  ScheduledNotification,
} from '../reminderScheduler';
import type { Subscribe } from '../system';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const notificationDataSchema = z.object({
  id: z.string(),
  fireAt: z.string(),
  title: z.string(),
  body: z.string(),
  url: z.string(),
});

function areExactAlarmsDenied(settings: NotificationSettings): boolean {
  return settings.android.alarm === AndroidNotificationSetting.DISABLED;
}

async function resolvePermission(settings: NotificationSettings): Promise<ReminderPermission> {
  const isAuthorized = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (!isAuthorized || (await notifee.isChannelBlocked(CHANNEL.id))) {
    return 'notificationsDenied';
  }
  return areExactAlarmsDenied(settings) ? 'exactAlarmsDenied' : 'granted';
}

/** On Android, notifee parses a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function buildNativeNotification(notification: ScheduledNotification): Notification {
  const body = escapeText(notification.body);
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: { ...notification },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      pressAction: { id: 'default' },
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  await notifee.createChannel(CHANNEL);
  // Without the permission, Android accepts an exact alarm and never sets it.
  const alarmType = areExactAlarmsDenied(await notifee.getNotificationSettings())
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  const timestamp = Date.parse(notification.fireAt);
  if (timestamp > Date.now()) {
    await notifee.createTriggerNotification(buildNativeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    });
  }
}

/** Listens at once, and holds a press that arrives before the app has subscribed. */
function createPressSubscription(): Subscribe<string> {
  const listeners = new Set<(url: string) => void>();
  let pendingNotification: Notification | undefined;

  function reportPress(notification?: Notification): void {
    const url = notification?.data?.url;
    pendingNotification = listeners.size === 0 ? notification : undefined;
    if (typeof url === 'string') {
      listeners.forEach(listener => listener(url));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return listener => {
    listeners.add(listener);
    if (pendingNotification) {
      reportPress(pendingNotification);
    } else if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
    }
    return () => void listeners.delete(listener);
  };
}

/** Call once, outside any component: notifee keeps a single background event handler. */
export function createReminderScheduler(): ReminderScheduler {
  return {
    getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),
    requestPermission: async () => resolvePermission(await notifee.requestPermission()),
    openSettings(permission) {
      if (permission === 'exactAlarmsDenied') {
        return notifee.openAlarmPermissionSettings();
      }
      return Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    },
    async getScheduledNotifications() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification }) => notificationDataSchema.parse(notification.data));
    },
    scheduleNotification,
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    onNotificationPress: createPressSubscription(),
  };
}

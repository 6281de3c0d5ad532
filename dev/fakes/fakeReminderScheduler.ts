import { partition } from 'es-toolkit';
import type { ReminderScheduler, ScheduledNotification } from '../../services/reminderScheduler';
import type { Clock } from '../../services/system';
import type { FakeDevice } from './fakeDevice';
import { recordOpenedUrl } from './fakeSystem';
import { wrapInPromise } from './wrapInPromise';

/** Delivers each scheduled notification when `clock` reaches its time. */
export function createFakeReminderScheduler(device: FakeDevice, clock: Clock): ReminderScheduler {
  function isDue({ fireAt }: ScheduledNotification): boolean {
    return Date.parse(fireAt) <= clock.getNow();
  }

  function getOtherNotifications(id: string): ScheduledNotification[] {
    return device.getState().scheduledNotifications.filter(notification => notification.id !== id);
  }

  function deliverDueNotifications(): void {
    const state = device.getState();
    const [dueNotifications, scheduledNotifications] = partition(
      state.scheduledNotifications,
      isDue,
    );
    if (dueNotifications.length > 0) {
      const isDenied = state.reminderPermission === 'notificationsDenied';
      device.setState({
        scheduledNotifications,
        deliveredNotifications: state.deliveredNotifications.concat(
          isDenied ? [] : dueNotifications,
        ),
      });
    }
  }

  deliverDueNotifications();
  clock.onTick(deliverDueNotifications);

  const getPermission = wrapInPromise(() => device.getState().reminderPermission);
  return {
    getPermission,
    requestPermission: getPermission,
    openSettings: wrapInPromise(permission =>
      recordOpenedUrl(device, `app-settings:${permission}`),
    ),
    getScheduledNotifications: wrapInPromise(() => device.getState().scheduledNotifications),
    scheduleNotification: wrapInPromise(notification => {
      if (!isDue(notification)) {
        device.setState({
          scheduledNotifications: [...getOtherNotifications(notification.id), notification],
        });
      }
    }),
    cancelNotification: wrapInPromise(id =>
      device.setState({ scheduledNotifications: getOtherNotifications(id) }),
    ),
    onNotificationPress: device.notificationPresses.subscribe,
  };
}

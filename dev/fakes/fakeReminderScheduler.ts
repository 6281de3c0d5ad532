import { partition } from 'es-toolkit';
import type { ReminderScheduler, ScheduledNotification } from '../../services/reminderScheduler';
import type { Clock } from '../../services/system';
import type { FakeDevice } from './fakeDevice';
import { toAsync } from './fakeSystem';

/** Delivers each scheduled notification when `clock` reaches its time. */
export function createFakeReminderScheduler(device: FakeDevice, clock: Clock): ReminderScheduler {
  clock.onTick(() => {
    const state = device.getState();
    const [due, scheduledNotifications] = partition(
      state.scheduledNotifications,
      ({ fireAt }) => Date.parse(fireAt) <= clock.getNow(),
    );
    if (due.length > 0) {
      device.setState({
        scheduledNotifications,
        deliveredNotifications: [...state.deliveredNotifications, ...due],
      });
    }
  });

  function getOtherNotifications(id: string): ScheduledNotification[] {
    return device.getState().scheduledNotifications.filter(notification => notification.id !== id);
  }

  const getPermission = toAsync(() => device.getState().reminderPermission);
  return {
    getPermission,
    requestPermission: getPermission,
    getScheduledNotifications: toAsync(() => device.getState().scheduledNotifications),
    scheduleNotification: toAsync(notification =>
      device.setState({
        scheduledNotifications: [...getOtherNotifications(notification.id), notification],
      }),
    ),
    cancelNotification: toAsync(id =>
      device.setState({ scheduledNotifications: getOtherNotifications(id) }),
    ),
    onNotificationPress: device.notificationPresses.subscribe,
  };
}

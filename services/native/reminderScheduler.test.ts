import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createReminderScheduler } from './reminderScheduler';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const { ENABLED, DISABLED } = AndroidNotificationSetting;

const notification = {
  id: 'slot-1',
  fireAt: '2027-05-21T18:50:00.000Z',
  title: 'Moss & <Marrow> starts at 19:00',
  body: 'Stage A',
  url: 'sidestage://timetable',
};
const pressEvent = { type: EventType.PRESS, detail: { notification: { data: notification } } };

let scheduler;

function setSettings(authorizationStatus, alarm) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

async function getTriggerArguments() {
  await scheduler.scheduleNotification(notification);
  const [nativeNotification, trigger] = notifee.createTriggerNotification.mock.calls[0];
  return { nativeNotification, trigger };
}

async function collectPressedUrls() {
  const urls = [];
  scheduler.onNotificationPress(url => urls.push(url));
  await jest.advanceTimersByTimeAsync(0);
  return urls;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setSettings(AUTHORIZED, ENABLED);
  notifee.getInitialNotification.mockResolvedValue(null);
  scheduler = createReminderScheduler();
});

describe('permission', () => {
  test.each([
    [AUTHORIZED, ENABLED, 'granted'],
    [AUTHORIZED, DISABLED, 'exactAlarmsDenied'],
    [DENIED, DISABLED, 'notificationsDenied'],
    [NOT_DETERMINED, ENABLED, 'notificationsDenied'],
  ])('maps status %d and alarm setting %d to %s', async (status, alarm, expectedPermission) => {
    setSettings(status, alarm);

    expect(await scheduler.getPermission()).toBe(expectedPermission);
    expect(await scheduler.requestPermission()).toBe(expectedPermission);
  });

  test('counts a blocked channel as denied', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await scheduler.getPermission()).toBe('notificationsDenied');
  });

  test.each([
    ['android', 'exactAlarmsDenied', notifee.openAlarmPermissionSettings],
    ['android', 'notificationsDenied', notifee.openNotificationSettings],
    ['ios', 'notificationsDenied', Linking.openSettings],
  ])('opens the %s settings page for %s', async (platform, permission, expectedFunction) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await scheduler.openSettings(permission);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  test.each([
    ['an exact', ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact', DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('sets %s alarm with alarm setting %d', async (_case, alarm, expectedType) => {
    setSettings(AUTHORIZED, alarm);

    expect((await getTriggerArguments()).trigger).toMatchObject({
      timestamp: Date.parse(notification.fireAt),
      alarmManager: { type: expectedType },
    });
  });

  test('creates an audible notification that opens the app', async () => {
    expect((await getTriggerArguments()).nativeNotification).toMatchObject({
      android: {
        channelId: notifee.createChannel.mock.calls[0][0].id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  });

  test.each([
    ['android', 'Moss &amp; &lt;Marrow&gt; starts at 19:00'],
    ['ios', notification.title],
  ])('keeps markup characters as text on %s', async (platform, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect((await getTriggerArguments()).nativeNotification.title).toBe(expectedTitle);
  });

  test('skips a notification whose time has passed', async () => {
    jest.setSystemTime(Date.parse(notification.fireAt));

    await scheduler.scheduleNotification(notification);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('rejects when notifee does', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Limit reached'));

    await expect(scheduler.scheduleNotification(notification)).rejects.toThrow('Limit reached');
  });

  test('reads a scheduled notification back unchanged', async () => {
    const { nativeNotification } = await getTriggerArguments();
    notifee.getTriggerNotifications.mockResolvedValueOnce([{ notification: nativeNotification }]);

    expect(await scheduler.getScheduledNotifications()).toEqual([notification]);
  });

  test('cancels the trigger and leaves a displayed notification', async () => {
    await scheduler.cancelNotification('slot-1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('slot-1');
    expect(notifee.cancelNotification).not.toHaveBeenCalled();
  });
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports one from %s', async method => {
    const urls = await collectPressedUrls();

    notifee[method].mock.calls[0][0](pressEvent);

    expect(urls).toEqual([notification.url]);
  });

  test('ignores a dismissal', async () => {
    const urls = await collectPressedUrls();

    notifee.onForegroundEvent.mock.calls[0][0]({ ...pressEvent, type: EventType.DISMISSED });

    expect(urls).toEqual([]);
  });

  test('reports the notification that launched the Android app', async () => {
    notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);

    expect(await collectPressedUrls()).toEqual([notification.url]);
  });

  test.each(['ios', 'android'])(
    'reports a press before subscription once on %s',
    async platform => {
      jest.replaceProperty(Platform, 'OS', platform);
      notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);

      notifee.onForegroundEvent.mock.calls[0][0](pressEvent);

      expect(await collectPressedUrls()).toEqual([notification.url]);
    },
  );
});

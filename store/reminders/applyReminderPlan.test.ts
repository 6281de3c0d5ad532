import { buildNamedSlot, getFestivalInstant } from '../../test/festivalBuilders';
import { launchWithPicks } from '../../test/festivalPhone';
import { togglePick } from '../member/memberThunks';

const gulls = buildNamedSlot('Gulls', '19:00-19:40');

function spyOnScheduling(phone) {
  return jest.spyOn(phone.services.reminderScheduler, 'scheduleNotification');
}

test('a sync without changes schedules nothing', async () => {
  const phone = await launchWithPicks([gulls]);
  const scheduleNotification = spyOnScheduling(phone);

  await phone.syncStore();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('a launch recreates notifications that look unchanged', async () => {
  const phone = await launchWithPicks([gulls]);
  const scheduleNotification = spyOnScheduling(phone);

  await phone.restartStore();

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

test('the clock time in a notification follows a time zone change', async () => {
  const phone = await launchWithPicks([gulls]);
  setTimeZone('Europe/Berlin');

  await phone.enterForeground();

  expect(phone.device.getState().scheduledNotifications).toMatchObject([
    { title: 'Gulls starts at 21:00', fireAt: getFestivalInstant('18:50') },
  ]);
});

test('reminders are scheduled once notifications have been allowed', async () => {
  const phone = await launchWithPicks([gulls], {
    deviceState: { reminderPermission: 'notificationsDenied' },
  });
  phone.device.setState({ reminderPermission: 'granted' });

  await phone.enterForeground();

  expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:50']);
});

test('a delivered reminder does not fire again after the clock is set back', async () => {
  const phone = await launchWithPicks([gulls]);

  for (const time of ['18:50', '18:45', '18:55']) {
    phone.setTime(getFestivalInstant(time));
    await phone.restartStore();
  }

  expect(phone.device.getState().deliveredNotifications).toHaveLength(1);
});

test('a pick removed while its reminder is being scheduled leaves no notification', async () => {
  const phone = await launchWithPicks([gulls]);
  await phone.dispatchAction(togglePick(gulls, 'festival-1'));
  const { scheduleNotification } = phone.services.reminderScheduler;
  spyOnScheduling(phone).mockImplementation(async notification => {
    await new Promise(resolve => setTimeout(resolve, 500));
    await scheduleNotification(notification);
  });

  await phone.dispatchAction(togglePick(gulls, 'festival-1'));
  await phone.dispatchAction(togglePick(gulls, 'festival-1'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.listScheduledNotifications()).toEqual([]);
});

describe('when scheduling fails', () => {
  async function launchWithFailure() {
    const phone = await launchWithPicks([gulls]);
    phone.device.setState({ scheduledNotifications: [] });
    const scheduleNotification = spyOnScheduling(phone).mockRejectedValue(new Error('Unavailable'));
    await phone.syncStore();
    scheduleNotification.mockRestore();
    return phone;
  }

  test('the member is told', async () => {
    const phone = await launchWithFailure();

    expect(phone.errorMessages).toEqual([expect.stringContaining('couldn’t set every reminder')]);
  });

  test('the next foreground retries', async () => {
    const phone = await launchWithFailure();

    await phone.enterForeground();

    expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:50']);
  });
});

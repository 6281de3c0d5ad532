import { screen } from '@testing-library/react-native';
import { buildNamedSlot, getFestivalInstant } from '../../test/festivalBuilders';
import { addServerPicks, createFestivalPhone } from '../../test/festivalPhone';
import { launchApp, pressControl, restartApp, settleApp } from '../../test/renderApp';

const gulls = buildNamedSlot('Gulls', '19:00-19:40');

async function openChooser(options) {
  const phone = await createFestivalPhone([gulls], options);
  addServerPicks(phone, [gulls]);
  await launchApp(phone, 'timetable');
  await pressControl('Remind me of Gulls');
  return phone;
}

test('starts on the default lead and shows its clock time', async () => {
  await openChooser({ user: { defaultLeadMin: 15 } });

  expect(screen.getByRole('radio', { name: /before/, checked: true })).toHaveTextContent(
    /15 minutes before18:45/,
  );
});

test('selects a shorter lead when the selected one passes while it is open', async () => {
  const phone = await openChooser();

  await settleApp(() => phone.setTime(getFestivalInstant('18:50')));

  expect(screen.getByRole('radio', { name: /^5 minutes before/ })).toBeChecked();
});

test('cannot set a reminder when every option has passed', async () => {
  const phone = await openChooser();

  await settleApp(() => phone.setTime(getFestivalInstant('18:56')));

  expect(screen.getByRole('button', { name: 'Too late for a reminder' })).toBeDisabled();
});

test('removes a reminder from the Reminders screen and keeps the pick', async () => {
  const phone = await openChooser();
  await pressControl('Set reminder');
  await restartApp(phone, 'reminders');

  await pressControl('Reminder 10 min before Gulls');
  await pressControl('Remove reminder');

  expect(phone.listScheduledNotifications()).toEqual([]);
  expect(phone.account.picks.size).toBe(1);
});

describe.each([
  ['notificationsDenied', 'Notifications are off'],
  ['exactAlarmsDenied', 'Reminders may be late'],
])('with %s', (reminderPermission, expectedTitle) => {
  test('explains instead of confirming', async () => {
    await openChooser({ deviceState: { reminderPermission } });

    await pressControl('Set reminder');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
    expect(screen.queryByText(/We’ll remind you/)).toBeNull();
  });

  test('the timetable links to the system settings', async () => {
    const phone = await openChooser({ deviceState: { reminderPermission } });
    await pressControl('Set reminder');
    await pressControl('Close');

    await pressControl('Open settings');

    expect(phone.device.getState().openedUrls).toEqual([`app-settings:${reminderPermission}`]);
  });

  test('the bell explains', async () => {
    await openChooser({ deviceState: { reminderPermission } });
    await pressControl('Set reminder');

    await pressControl('Close');

    expect(screen.getByLabelText(`Reminder 10 min before Gulls. ${expectedTitle}`)).toBeVisible();
  });
});

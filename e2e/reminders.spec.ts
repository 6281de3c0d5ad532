import { subMinutes } from 'date-fns';
import { getInstantInMinutes } from './support/backend';
import { expect, test } from './support/fixtures';

async function openChooser({ backend, phone }, performance) {
  await phone.launchApp(`performances/${performance.id}`, {
    account: await backend.createMember(),
  });
  await phone.getButton('Remind me').click();
}

async function listDeliveredAt(phone, instant) {
  await phone.setTime(instant);
  return (await phone.getDeviceState()).deliveredNotifications;
}

test('acceptance check 5: a past option is disabled and the chosen one fires', async ({
  page,
  backend,
  phone,
}) => {
  const startAt = getInstantInMinutes(20);
  await openChooser({ backend, phone }, await backend.createPerformance('Early Show', { startAt }));

  await expect(page.getByRole('radio', { name: '30 minutes before' })).toBeDisabled();
  await page.getByRole('radio', { name: '10 minutes before' }).click();
  await phone.getButton('Set reminder').click();
  await expect(phone.getButton('Reminder 10 min before Early Show')).toBeVisible();

  expect(await listDeliveredAt(phone, subMinutes(startAt, 11))).toEqual([]);
  expect(await listDeliveredAt(phone, subMinutes(startAt, 10))).toMatchObject([
    { title: `Early Show starts at ${startAt.slice(11, 16)}` },
  ]);
});

test('acceptance check 9: a denied calendar permission gives a toast and no event', async ({
  backend,
  phone,
}) => {
  const performance = await backend.createPerformance('Denied Show');
  await phone.launchApp(`performances/${performance.id}`, { device: { isCalendarAllowed: false } });

  await phone.getButton('Add to calendar').click();

  await expect(phone.getByText('Calendar access is off, so nothing was changed.')).toBeVisible();
  expect((await phone.getDeviceState()).calendarEvents).toEqual([]);
});

test('a guest saves a show to the calendar', async ({ backend, phone }) => {
  const { id, title, startAt, endAt } = await backend.createPerformance('Saved Show');
  await phone.launchApp(`performances/${id}`);

  await phone.getButton('Add to calendar').click();

  await expect(phone.getByText('Added to your calendar')).toBeVisible();
  expect((await phone.getDeviceState()).calendarEvents).toMatchObject([{ title, startAt, endAt }]);
});

test('a guest’s Remind me opens the chooser after sign-in', async ({ backend, phone }) => {
  const performance = await backend.createPerformance('Guest Show');
  await phone.launchApp(`performances/${performance.id}`);

  await phone.getButton('Remind me').click();
  await phone.signIn(await backend.createMember());
  await phone.getButton('Set reminder').click();

  await expect(phone.getButton('Reminder 10 min before Guest Show')).toBeVisible();
});

test('tapping a show’s notification opens the show', async ({ page, backend, phone }) => {
  const performance = await backend.createPerformance('Tapped Show');
  await openChooser({ backend, phone }, performance);
  await phone.getButton('Set reminder').click();
  await phone.launchApp('reminders');
  await expect(phone.getButton('Reminder 10 min before Tapped Show')).toBeVisible();
  const [notification] = await listDeliveredAt(phone, subMinutes(performance.startAt, 10));

  await phone.pressNotification(notification);

  await expect(page.getByRole('heading', { name: 'Tapped Show' }).first()).toBeVisible();
});

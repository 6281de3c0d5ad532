import { addMinutes, set } from 'date-fns';
import { expect, SCREENSHOT_TIME, test } from '../support/screenshotFixtures';
import { editCatalog, stallSync } from '../support/syncRoutes';

const LONG_NAME =
  'The Amalgamated Society of Lighthouse Keepers and Their Extended Families Play the Songs of the Northern Ferry Routes';

async function setAllReminders(phone) {
  await phone.getButton('Remind me of all').click();
  await expect(phone.getButton(/^Reminder \d+ min before/).first()).toBeVisible();
}

function findFestivalSlots({ artists, performances }, artistName) {
  const artistId = artists.find(artist => artist.name === artistName).id;
  return performances
    .filter(performance => performance.festivalId)
    .flatMap(day => day.lineup.filter(slot => slot.artistId === artistId));
}

test('My timetable', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('timetable', { account: backend.sampleMember });
  await expect(phone.getButton('Remind me of all')).toBeVisible();
  await captureScreen('timetable-second-phone');

  await setAllReminders(phone);
  await phone.launchApp('timetable');
  await captureScreen('timetable');

  await phone.setDeviceState({ isOnline: false });
  await phone.setTime(set(SCREENSHOT_TIME, { hours: 19, minutes: 10 }));
  await captureScreen('timetable-on-now-offline');

  await phone.getButton('Remove Concrete Lido from my timetable').click();
  await captureScreen('timetable-undo');
  await phone.getButton('Undo').click();

  await page.getByRole('radio').first().click();
  await captureScreen('timetable-empty-day');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('My timetable with a long name', async ({ page, backend, phone, captureScreen }) => {
    await editCatalog(page, ({ artists }) => {
      artists.find(artist => artist.name === 'Concrete Lido').name = LONG_NAME;
    });
    await phone.launchApp('timetable', { account: backend.sampleMember });
    await expect(phone.getButton('Remind me of all')).toBeVisible();
    await phone.scrollBy(200);
    await captureScreen('timetable-long-name');
  });
});

test('My timetable after a lineup change', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('timetable', { account: backend.sampleMember });
  await setAllReminders(phone);
  await editCatalog(page, changes => {
    for (const slot of findFestivalSlots(changes, 'Gravel Pit Prom')) {
      slot.startAt = addMinutes(slot.startAt, 10).toISOString();
    }
    for (const slot of findFestivalSlots(changes, 'Concrete Lido')) {
      slot.id = crypto.randomUUID();
    }
  });
  await phone.launchApp('timetable');
  await expect(phone.getByText('Gravel Pit Prom has moved')).toBeVisible();
  await captureScreen('timetable-notices');
});

test('My timetable with two festivals', async ({ backend, phone, findEntity, captureScreen }) => {
  const festival = await findEntity('festivals', ({ name }) => name !== 'Low Sun Festival');
  await phone.launchApp(`timetable?festivalId=${festival.id}`, { account: backend.sampleMember });
  await phone.getButton(/change festival/).click();
  await captureScreen('timetable-festival-chooser');
});

test('My timetable and Reminders when empty', async ({ page, backend, phone, captureScreen }) => {
  const account = await backend.createMember();
  await phone.launchApp('timetable', { account, device: { isOnline: false } });
  await expect(phone.getByText('Can’t load your timetable')).toBeVisible();
  await captureScreen('timetable-error');

  await stallSync(page, { times: 1 });
  await phone.setDeviceState({ isOnline: true });
  await captureScreen('timetable-loading');

  await phone.launchApp('timetable');
  await expect(phone.getByText('No picks yet')).toBeVisible();
  await captureScreen('timetable-empty');

  await phone.launchApp('reminders');
  await captureScreen('reminders-empty');
});

test('My timetable and Reminders for a guest', async ({ phone, captureScreen }) => {
  await phone.launchApp('timetable');
  await captureScreen('timetable-guest');

  await phone.launchApp('reminders');
  await captureScreen('reminders-guest');
});

test('Reminders and the chooser', async ({ backend, phone, captureScreen }) => {
  await phone.launchApp('timetable', { account: backend.sampleMember });
  await phone.getButton('Remind me of 푸른바다밴드').click();
  await captureScreen('reminder-chooser');
  await phone.getButton('Close').click();

  await setAllReminders(phone);
  await phone.launchApp('reminders');
  await captureScreen('reminders');

  await phone.setDeviceState({ reminderPermission: 'notificationsDenied' });
  await phone.returnToForeground();
  await captureScreen('reminders-denied');

  await phone.getButton(/before Concrete Lido/).click();
  await captureScreen('reminder-chooser-denied');

  await phone.setDeviceState({ reminderPermission: 'exactAlarmsDenied' });
  await phone.getButton('Set reminder').click();
  await captureScreen('reminder-exact-alarms');
});

test('A show with a reminder and a calendar event', async ({
  backend,
  phone,
  findEntity,
  captureScreen,
}) => {
  const performance = await findEntity(
    'performances',
    ({ type, status, startAt }) =>
      type === 'gig' &&
      status === 'scheduled' &&
      new Date(startAt) > addMinutes(SCREENSHOT_TIME, 30),
  );
  await phone.launchApp(`performances/${performance.id}`, { account: backend.sampleMember });
  await phone.getButton('Remind me').click();
  await phone.getButton('Set reminder').click();
  await phone.getButton('Add to calendar').click();
  await phone.scrollBy(300);
  await captureScreen('reminder-and-calendar-tiles');

  await phone.launchApp('you');
  await captureScreen('reminder-and-timetable-menu-rows');
});

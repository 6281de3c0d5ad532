import { expect, test } from './support/fixtures';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';

/** Imports Friday's `rows` into a new festival, picks each as a new member and opens My timetable. */
async function pickFridaySets({ page, backend, phone }, festivalName, rows) {
  const festival = await backend.createFestival(festivalName);
  await backend.importTimetable(festival, rows);
  const account = await backend.createMember();
  await phone.launchApp(`festivals/${festival.id}`, { account });
  for (const [artistName, stage] of rows.map(row => row.split(','))) {
    await page.getByRole('tab', { name: stage }).click();
    await phone.getButton(`Add ${artistName} to my timetable`).click();
  }
  await phone.getButton(/^My timetable/).click();
  const countServerPicks = async () => (await account.sendRequest('GET', '/picks')).items.length;
  await expect.poll(countServerPicks).toBe(rows.length);
  return { festival, countServerPicks };
}

async function listScheduledNotifications(phone) {
  const { scheduledNotifications } = await phone.getDeviceState();
  return scheduledNotifications
    .map(({ fireAt, title }) => `${fireAt.slice(11, 16)} ${title}`)
    .sort();
}

test('acceptance check 3: overlapping picks both show a badge', async ({
  page,
  backend,
  phone,
}) => {
  await pickFridaySets({ page, backend, phone }, 'Overlap Days', [
    'Amber Tide,Stage A,Friday,19:00,19:40',
    'Birch Signal,Stage B,Friday,19:30,20:10',
  ]);

  await expect(phone.getByText('Overlaps Birch Signal by 10 min')).toBeVisible();
  await expect(phone.getByText('Overlaps Amber Tide by 10 min')).toBeVisible();
});

test('acceptance check 4: a 5-minute move is highlighted', async ({ page, backend, phone }) => {
  await pickFridaySets({ page, backend, phone }, 'Move Days', [
    'Cedar Choir,Stage A,Friday,19:00,20:00',
    'Dune Radio,Stage B,Friday,20:05,21:00',
    'Elm Parade,Stage A,Friday,21:10,22:00',
  ]);

  const shortMove = page.getByLabel('Hurry: Move to Stage B, 5 min gap');
  const longerMove = page.getByLabel('Move to Stage A, 10 min gap', { exact: true });
  await expect(shortMove).toBeVisible();
  await expect(shortMove).not.toHaveCSS('background-color', TRANSPARENT);
  await expect(longerMove).toHaveCSS('background-color', TRANSPARENT);
});

test('picks and reminders follow a second import', async ({ page, backend, phone }) => {
  const { festival } = await pickFridaySets({ page, backend, phone }, 'Import Days', [
    'Fern Motel,Stage A,Friday,13:30,14:30',
    'Gale Union,Stage B,Friday,20:30,21:30',
  ]);

  await backend.importTimetable(festival, [
    'Fern Motel,Stage A,Friday,13:40,14:40',
    'Heron Club,Stage B,Friday,20:30,21:30',
  ]);
  await phone.returnToForeground();

  await expect(phone.getButton(/^Dismiss: /)).toHaveCount(2);
  await expect(phone.getByText('Fern Motel has moved')).toBeVisible();
  await expect(phone.getByText('Gale Union is off the lineup')).toBeVisible();
  await expect(phone.getButton(/from my timetable$/)).toHaveAccessibleName(/Fern Motel/);
  await expect
    .poll(() => listScheduledNotifications(phone))
    .toEqual(['13:30 Fern Motel starts at 13:40']);
});

test('picks and reminders return with a republished festival', async ({ page, backend, phone }) => {
  const { festival } = await pickFridaySets({ page, backend, phone }, 'Hidden Days', [
    'Iris Ferry,Stage A,Friday,18:00,19:00',
  ]);
  async function setPublished(published) {
    await backend.editor.sendRequest('PUT', `/editor/festivals/${festival.id}/published`, {
      published,
    });
    await phone.returnToForeground();
  }
  await setPublished(false);
  await expect(phone.getByText('Hidden Days is no longer listed')).toBeVisible();
  await expect.poll(() => listScheduledNotifications(phone)).toEqual([]);

  await setPublished(true);

  await expect(phone.getButton('Reminder 10 min before Iris Ferry')).toBeVisible();
  await expect
    .poll(() => listScheduledNotifications(phone))
    .toEqual(['17:50 Iris Ferry starts at 18:00']);
});

test('an offline edit survives a restart and syncs later', async ({ page, backend, phone }) => {
  const { festival, countServerPicks } = await pickFridaySets(
    { page, backend, phone },
    'Field Days',
    ['Jade Lantern,Stage A,Friday,18:00,19:00', 'Kelp Disco,Stage B,Friday,20:00,21:00'],
  );
  await phone.setDeviceState({ isOnline: false });
  await phone.getButton('Remove Jade Lantern from my timetable').click();
  await phone.setTime(`${festival.startDate}T19:30:05Z`);

  await phone.launchApp('timetable');

  await expect(phone.getButton(/Up next/)).toContainText('Kelp Disco, Stage B');
  await expect(phone.getButton(/from my timetable$/)).toHaveCount(1);
  expect(await listScheduledNotifications(phone)).toEqual(['19:50 Kelp Disco starts at 20:00']);
  await phone.setDeviceState({ isOnline: true });
  await expect.poll(countServerPicks).toBe(1);
});

test('tapping a set’s notification opens its day', async ({ page, backend, phone }) => {
  const { festival } = await pickFridaySets({ page, backend, phone }, 'Tap Days', [
    'Larch Echo,Stage A,Friday,18:00,19:00',
  ]);
  await page.getByRole('radio', { name: /^Sun/ }).click();
  await phone.setTime(`${festival.startDate}T17:50:05Z`);

  await phone.pressNotification((await phone.getDeviceState()).deliveredNotifications[0]);

  await expect(phone.getButton(/Up next/)).toContainText('Larch Echo, Stage A');
});

test('saving a day twice creates one calendar event per pick', async ({ page, backend, phone }) => {
  await pickFridaySets({ page, backend, phone }, 'Calendar Days', [
    'Maple Static,Stage A,Friday,18:00,19:00',
    'North Pier,Stage A,Friday,20:00,21:00',
  ]);

  await phone.getButton('Add this day to calendar').dblclick();

  await expect(phone.getByText('2 sets saved to your calendar')).toBeVisible();
  expect((await phone.getDeviceState()).calendarEvents).toMatchObject([
    { title: 'Maple Static' },
    { title: 'North Pier' },
  ]);
});

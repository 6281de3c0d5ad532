import { range } from 'es-toolkit';
import { test as baseTest, expect } from './support/fixtures';
import { getClockState } from './support/phone';

const TIMETABLE_ROWS = [
  ...range(8, 19).map(hour => `Warmup ${hour},Stage A,Friday,${hour}:00,${hour}:40`),
  'Reed Warbler,Stage A,Friday,19:00,19:40',
  'Copper Wire,Stage B,Friday,19:30,20:10',
  ...range(1, 21).map(number => `Field Act ${number},Field ${number},Friday,21:00,22:00`),
  'Sunday Driver,Stage B,Sunday,15:00,16:00',
];

const test = baseTest.extend({
  festival: [
    async ({ backend }, provide) => {
      const venue = await backend.createVenue('Marsh Meadow');
      const festival = await backend.createFestival('Marsh Lights', { venueId: venue.id });
      await backend.importTimetable(festival, TIMETABLE_ROWS);
      await provide(festival);
    },
    { scope: 'worker' },
  ],
});

function getDeviceAt(date, time) {
  return getClockState(`${date}T${time}Z`);
}

async function swipeLeft(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: 310, y: 450 }]);
  for (const x of range(280, 0, -30)) {
    await sendTouch('touchMove', [{ x, y: 450 }]);
  }
  await sendTouch('touchEnd', []);
}

async function findInFestival(page, query) {
  await page.getByRole('button', { name: 'Find a stage or artist' }).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByRole('button', { name: query }).click();
}

test('acceptance check 3: both overlapping picks show a badge on their stage', async ({
  page,
  backend,
  phone,
  festival,
}) => {
  await phone.launchApp(`festivals/${festival.id}`, { account: await backend.createMember() });
  await findInFestival(page, 'Reed Warbler');
  await phone.getButton('Add Reed Warbler to my timetable').click();
  await page.getByRole('tab', { name: 'Stage B' }).click();

  await phone.getButton('Add Copper Wire to my timetable').click();

  await expect(phone.getByText('Overlaps Reed Warbler')).toBeInViewport();
  await page.getByRole('tab', { name: 'Stage A' }).click();
  await expect(phone.getByText('Overlaps Copper Wire')).toBeInViewport();
});

test('a guest’s pick is completed after sign-in', async ({ backend, phone, festival }) => {
  await phone.launchApp(`festivals/${festival.id}?stage=Stage B`);

  await phone.getButton('Add Copper Wire to my timetable').click();
  await phone.signIn(await backend.createMember());

  await expect(phone.getButton('Remove Copper Wire from my timetable')).toBeVisible();
});

test('a set by a favorite artist is starred', async ({ page, backend, phone, festival }) => {
  const account = await backend.createMember();
  const { artists } = await account.sendRequest('GET', '/search?q=Copper Wire');
  await account.sendRequest('PUT', `/favorites/artist/${artists[0].id}`);

  await phone.launchApp(`festivals/${festival.id}?stage=Stage B`, { account });

  await expect(page.getByRole('link', { name: /^Copper Wire.*Favorite artist/ })).toBeVisible();
});

test('a swipe moves to the next stage', async ({ page, phone, festival }) => {
  await phone.launchApp(`festivals/${festival.id}`);
  await expect(page.getByRole('link', { name: 'Warmup 8' })).toBeVisible();

  await swipeLeft(page);

  await expect(page.getByRole('link', { name: 'Copper Wire' })).toBeInViewport();
});

test('the list opens on the running set, below the chips and tabs', async ({
  page,
  phone,
  festival,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await phone.launchApp(`festivals/${festival.id}`, {
    device: getDeviceAt(festival.startDate, '14:10'),
  });

  await expect(phone.getByText('On now')).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Warmup 18' })).toBeInViewport();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  await expect(page.getByRole('tab', { selected: true })).toBeInViewport();
});

test('the artwork stays collapsed on another stage and day', async ({ page, phone, festival }) => {
  const getTabsTop = async () => (await page.getByRole('tablist').boundingBox()).y;
  await phone.launchApp(`festivals/${festival.id}`);
  await expect(page.getByRole('link', { name: 'Warmup 8' })).toBeVisible();
  await phone.scrollBy(400);
  await expect.poll(getTabsTop).toBeLessThan(160);

  await page.getByRole('tab', { name: 'Stage B' }).click();
  await page.getByRole('radio', { name: 'Sun' }).click();

  const setRow = page.getByRole('link', { name: 'Sunday Driver' });
  await expect.poll(async () => (await setRow.boundingBox()).y).toBeLessThan(210);
  expect(await getTabsTop()).toBeLessThan(160);
});

test('a stage found by name comes into view with its tab', async ({ page, phone, festival }) => {
  await phone.launchApp(`festivals/${festival.id}`);

  await findInFestival(page, 'Field 17');

  await expect(page.getByRole('tab', { name: 'Field 17', selected: true })).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Field Act 17' })).toBeInViewport();
});

const LINKS = [
  { role: 'link', name: 'Warmup 8', url: /\/artists\// },
  { role: 'link', name: 'Marsh Meadow', url: /\/venues\// },
  { role: 'button', name: 'Details for Fri', url: /\/performances\// },
  { role: 'button', name: /^My timetable/, url: /\/timetable\?festivalId=.*&date=/ },
];

for (const { role, name, url } of LINKS) {
  test(`${name} opens its screen`, async ({ page, phone, festival }) => {
    await phone.launchApp(`festivals/${festival.id}`);

    await page.getByRole(role, { name }).click();

    await expect(page).toHaveURL(url);
  });
}

test('the grid opens on the now line', async ({ page, phone, festival }) => {
  await phone.launchApp(`festivals/${festival.id}/stages`, {
    device: getDeviceAt(festival.startDate, '19:10'),
  });

  await expect(page.getByLabel(/^Now, 19:/)).toBeInViewport();
});

test('the grid’s headers follow a jump to a distant set', async ({ page, phone, festival }) => {
  await phone.launchApp(`festivals/${festival.id}/stages`);

  await findInFestival(page, 'Field Act 12');

  await expect(phone.getButton('Add Field Act 12 to my timetable')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Field 12' })).toBeInViewport();
  await expect(phone.getByText('21:00', { exact: true })).toBeInViewport();
});

test('a pick made offline in the grid is in the list after a restart', async ({
  backend,
  phone,
  festival,
}) => {
  const path = `festivals/${festival.id}/stages?date=${festival.endDate}`;
  await phone.launchApp(path, { account: await backend.createMember() });
  await expect(phone.getButton('Add Sunday Driver to my timetable')).toBeVisible();
  await phone.setDeviceState({ isOnline: false });
  await phone.getButton('Add Sunday Driver to my timetable').click();
  await expect(phone.getButton('Remove Sunday Driver from my timetable')).toBeVisible();

  await phone.launchApp(path);
  await phone.getButton('One stage at a time').click();

  await expect(phone.getButton('My timetable · 1 pick')).toBeVisible();
  await expect(phone.getButton('Remove Sunday Driver from my timetable')).toBeVisible();
});

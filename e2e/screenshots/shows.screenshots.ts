import { addDaysToDate, getLocalDate } from '../../domain/dates';
import { expect, SCREENSHOT_TIME, test } from '../support/screenshotFixtures';
import { editCatalog, stallSync } from '../support/syncRoutes';

const NOW = SCREENSHOT_TIME.toISOString();
const TODAY = getLocalDate(SCREENSHOT_TIME);

/** Replaces the synced collections with those that `getCollections` returns. */
function replaceCollections(page, getCollections) {
  return editCatalog(page, changes => Object.assign(changes, getCollections(changes)));
}

test('Home', async ({ phone, captureScreen }) => {
  await phone.launchApp();
  await expect(phone.getByText('This week', { exact: true })).toBeVisible();
  await captureScreen('home');

  await phone.scrollBy(1040);
  await phone.setDeviceState({ isOnline: false });
  await captureScreen('home-scrolled-offline');
});

test('Home in one city', async ({ page, phone, captureScreen }) => {
  await replaceCollections(page, ({ performances }) => ({
    performances: performances.filter(show => !show.festivalId),
  }));
  await phone.launchApp();
  await phone.getButton('Choose a city').click();
  await captureScreen('home-city-sheet');

  await page.getByRole('radio', { name: 'Port Alder' }).click();
  await captureScreen('home-city');

  await phone.getButton(/^Ended/).hover();
  await page.mouse.wheel(-2000, 0);
  await captureScreen('home-ended-show');
});

test('Home and Calendar on a day without shows', async ({ page, phone, captureScreen }) => {
  await replaceCollections(page, ({ performances }) => ({
    performances: performances.filter(show => getLocalDate(show.startAt) !== TODAY),
    festivals: [],
  }));
  const notice = {
    id: 'notice',
    title: 'Tin Lantern is cancelled',
    message: 'We removed your reminder.',
  };
  await phone.launchApp('', { slices: { notices: { items: [notice] } } });
  await expect(phone.getByText('No shows today')).toBeVisible();
  await captureScreen('home-no-shows');

  await phone.launchApp('calendar');
  await expect(phone.getByText('No shows on this day.')).toBeVisible();
  await captureScreen('calendar-empty');

  await phone.launchApp('festivals');
  await expect(phone.getByText('No festivals coming up')).toBeVisible();
  await captureScreen('festivals-empty');
});

for (const [name, path] of Object.entries({
  home: '',
  calendar: 'calendar',
  festivals: 'festivals',
})) {
  test(`Before the first sync: ${name}`, async ({ page, phone, captureScreen }) => {
    await phone.launchApp(path, { device: { isOnline: false } });
    await expect(phone.getByText('Can’t load')).toBeVisible();
    await captureScreen(`${name}-error`);

    await stallSync(page);
    await phone.setDeviceState({ isOnline: true });
    await captureScreen(`${name}-loading`);
  });
}

test('Calendar', async ({ page, phone, captureScreen }) => {
  await phone.launchApp('calendar');
  await expect(phone.getByText(/^Today · \d+ show/)).toBeVisible();
  await captureScreen('calendar');

  await page.getByRole('button', { expanded: false }).click();
  await captureScreen('calendar-month');
});

test('Calendar on a past date', async ({ page, phone, captureScreen }) => {
  await page.route('**/performances?*', () => undefined);
  await phone.launchApp(`calendar?date=${addDaysToDate(TODAY, -110)}`, {
    slices: { preferences: { city: 'Port Alder' } },
  });
  await expect(page.getByRole('checkbox', { name: 'Only Port Alder' })).toBeVisible();
  await captureScreen('calendar-past-loading');

  await page.route('**/performances?*', route => route.abort());
  await page.reload();
  await expect(phone.getByText('Can’t load past shows')).toBeVisible();
  await captureScreen('calendar-past-error');

  await phone.setDeviceState({ isOnline: false });
  await captureScreen('calendar-past-offline');
});

test('Festivals', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('festivals', { account: backend.sampleMember });
  await expect(phone.getByText('of your artists').first()).toBeVisible();
  await captureScreen('festivals');

  await page.getByRole('radio', { name: 'Tours' }).click();
  await captureScreen('festivals-tours');

  await page.getByRole('radio', { name: 'Specials' }).click();
  await captureScreen('festivals-specials');
});

const PERFORMANCE_VARIANTS = {
  tonight: show => show.hasSetlist && show.type === 'gig' && show.startAt > NOW,
  changed: show => show.status === 'changed' && show.startAt > NOW,
  cancelled: show => show.status === 'cancelled' && show.startAt > NOW,
  'before-sale': show => show.ticketOpenAt > NOW,
  ended: show => show.hasSetlist && show.endAt < NOW,
};

for (const [variant, isVariant] of Object.entries(PERFORMANCE_VARIANTS)) {
  test(`Performance: ${variant}`, async ({ phone, findEntity, captureScreen }) => {
    await phone.launchApp(`performances/${(await findEntity('performances', isVariant)).id}`);
    await expect(phone.getByText(/^to \d/).first()).toBeVisible();
    await captureScreen(`performance-${variant}`);
  });
}

test('Performance with a long title and nothing else', async ({
  page,
  phone,
  findEntity,
  captureScreen,
}) => {
  const title =
    'An evening of songs about ferries, tram depots and the last bus home, with 푸른바다밴드 and very special guests';
  await replaceCollections(page, ({ performances }) => ({
    performances: performances.map(show => ({ ...show, title, posterUrl: null, lineup: [] })),
  }));
  const show = await findEntity('performances', PERFORMANCE_VARIANTS.tonight);
  await phone.launchApp(`performances/${show.id}`);
  await expect(phone.getByText('To be announced.')).toBeVisible();
  await captureScreen('performance-long-title');

  await phone.getButton('Back').click();
  await captureScreen('home-long-titles');
});

test('Performance not found', async ({ phone, captureScreen }) => {
  await phone.launchApp(`performances/${crypto.randomUUID()}`);
  await expect(phone.getByText('We can’t find this show')).toBeVisible();
  await captureScreen('performance-not-found');
});

test.describe('on a 12-hour clock in another time zone', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

  test('Performance: festival day', async ({ phone, findEntity, captureScreen }) => {
    const day = await findEntity('performances', show => show.festivalId && show.endAt > NOW);
    await phone.launchApp(`performances/${day.id}`);
    await expect(phone.getButton('Full timetable')).toBeVisible();
    await captureScreen('performance-festival-day');

    await phone.scrollBy(2000);
    await captureScreen('performance-festival-day-lineup');
  });
});

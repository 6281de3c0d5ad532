import { addMinutes } from 'date-fns';
import { expect, SCREENSHOT_TIME, test } from '../support/screenshotFixtures';
import { editCatalog, stallSync } from '../support/syncRoutes';

const FINDER = 'Find a stage or artist';

/** Passes the synced festival `festivalId`, its days and its venue to `editEntities`. */
function editSyncedFestival(page, festivalId, editEntities) {
  return editCatalog(page, changes => {
    const festival = changes.festivals.find(({ id }) => id === festivalId);
    if (festival) {
      editEntities({
        festival,
        days: changes.performances.filter(day => day.festivalId === festivalId),
        venue: changes.venues.find(({ id }) => id === festival.venueId),
      });
    }
  });
}

const festivalTest = test.extend({
  festival: async ({ findEntity }, provide) =>
    provide(await findEntity('festivals', 'Low Sun Festival')),
});

festivalTest('Festival', async ({ page, backend, phone, festival, captureScreen }) => {
  await phone.launchApp(`festivals/${festival.id}`, { account: backend.sampleMember });
  await expect(phone.getButton(/^My timetable · /)).toBeVisible();
  await captureScreen('festival');

  await page.getByRole('tab', { name: 'Boathouse' }).click();
  await phone.setDeviceState({ isOnline: false });
  await phone.scrollBy(-1000);
  await expect(page.getByRole('link', { name: 'Riverside Park' })).toBeInViewport();
  await captureScreen('festival-offline');

  await phone.getButton(FINDER).click();
  await captureScreen('festival-finder');
  await page.getByRole('tab', { name: 'Your artists' }).click();
  await captureScreen('festival-finder-favorites');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen('festival-finder-no-match');
});

festivalTest('All stages', async ({ backend, phone, festival, captureScreen }) => {
  await phone.launchApp(`festivals/${festival.id}/stages`, { account: backend.sampleMember });
  await expect(phone.getButton(/^Remove /).first()).toBeVisible();
  await captureScreen('all-stages');

  await phone.scrollBy(2000);
  await phone.scrollBy(0, 400);
  await captureScreen('all-stages-scrolled');
});

festivalTest('Cancelled day and empty stage', async ({ page, phone, festival, captureScreen }) => {
  await editSyncedFestival(page, festival.id, ({ days }) => {
    const lastDay = days.find(day => day.festivalDate === festival.endDate);
    lastDay.status = 'cancelled';
    lastDay.lineup = lastDay.lineup.filter(slot => slot.stage !== 'The Tent');
  });
  await phone.launchApp(`festivals/${festival.id}?date=${festival.endDate}`);
  await expect(phone.getByText('This day is cancelled')).toBeVisible();
  await captureScreen('festival-cancelled');

  await page.getByRole('tab', { name: 'The Tent' }).click();
  await captureScreen('festival-empty-stage');

  await phone.getButton('All stages').click();
  await captureScreen('all-stages-cancelled');
});

festivalTest.describe('on a 12-hour clock', () => {
  festivalTest.use({ locale: 'en-US' });

  festivalTest('Content extremes', async ({ page, backend, phone, festival, captureScreen }) => {
    await editSyncedFestival(page, festival.id, entities => {
      entities.festival.name =
        'The Twenty-Third International Gathering of Very Small Bands and Their Friends 푸른바다';
      entities.festival.posterUrl = null;
      entities.venue.timeZone = 'Atlantic/South_Georgia';
      for (const slot of entities.days.flatMap(day => day.lineup)) {
        if (slot.stage === 'Orchard') {
          slot.stage = 'River Stage';
          slot.endAt = addMinutes(slot.startAt, 5).toISOString();
        }
      }
    });
    await phone.launchApp(`festivals/${festival.id}?date=${festival.endDate}`, {
      account: backend.sampleMember,
    });
    await expect(phone.getByText(/^Times are in your time zone/)).toBeVisible();
    await captureScreen('festival-extremes');

    await page.getByRole('radio', { name: ` ${SCREENSHOT_TIME.getDate()}` }).click();
    await captureScreen('festival-extremes-now');

    await phone.getButton('All stages').click();
    await captureScreen('all-stages-extremes');
  });
});

test('Festival without a timetable', async ({ phone, findEntity, captureScreen }) => {
  await phone.launchApp(`festivals/${(await findEntity('festivals', 'Dark Sky Gathering')).id}`);
  await expect(phone.getByText('No timetable yet')).toBeVisible();
  await captureScreen('festival-no-timetable');
});

festivalTest('Festival before the first sync', async ({ page, phone, festival, captureScreen }) => {
  await phone.launchApp(`festivals/${festival.id}`, { device: { isOnline: false } });
  await expect(phone.getByText('Can’t load this festival')).toBeVisible();
  await captureScreen('festival-error');

  await stallSync(page);
  await phone.setDeviceState({ isOnline: true });
  await captureScreen('festival-loading');
});

test('Festival not found', async ({ phone, captureScreen }) => {
  await phone.launchApp(`festivals/${crypto.randomUUID()}`);
  await expect(phone.getByText('We can’t find this festival')).toBeVisible();
  await captureScreen('festival-not-found');
});

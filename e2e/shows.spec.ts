import { addWeeks, nextMonday } from 'date-fns';
import { addDaysToDate, getLocalDate } from '../domain/dates';
import { expect, test } from './support/fixtures';
import { getClockState } from './support/phone';

/** Each test uses its own week, years ahead, so that no other test's shows fall in it. */
function getDistantMonday(weekIndex) {
  return getLocalDate(addWeeks(nextMonday(Date.now()), 200 + 2 * weekIndex));
}

function launchAppAt(phone, path, instant) {
  return phone.launchApp(path, { device: getClockState(instant) });
}

test('a guest finds tonight’s show on Home and opens its venue', async ({
  page,
  backend,
  phone,
}) => {
  const date = getDistantMonday(0);
  const venue = await backend.createVenue('The Net Loft', { capacity: 180 });
  await backend.createPerformance('Harbor Lights', {
    venueId: venue.id,
    startAt: `${date}T19:30:00Z`,
  });
  await launchAppAt(phone, '', `${date}T18:45:00Z`);

  await phone.getButton(/In 4\d min.*Harbor Lights/).click();
  await phone.getButton(/The Net Loft.*1 Dock Road/).click();

  await expect(page.getByRole('heading', { name: 'The Net Loft' })).toBeVisible();
});

test('the today strip opens at the first show that has not ended', async ({ backend, phone }) => {
  const date = getDistantMonday(1);
  for (const hour of [10, 11, 12, 13, 20, 21]) {
    await backend.createPerformance(`Session at ${hour}`, { startAt: `${date}T${hour}:00:00Z` });
  }

  await launchAppAt(phone, '', `${date}T18:45:00Z`);

  await expect(phone.getByText('Session at 20')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByText('Session at 10')).not.toBeInViewport();
});

test('an empty day in Calendar leads to the next show', async ({ backend, phone }) => {
  const date = getDistantMonday(2);
  await backend.createPerformance('Worth the Wait', {
    startAt: `${addDaysToDate(date, 9)}T20:00:00Z`,
  });
  await phone.launchApp(`calendar?date=${date}`);
  await expect(phone.getByText('No shows on this day.')).toBeVisible();

  await phone.getButton(/^Go to \d/).click();

  await expect(phone.getButton(/^20:00.*Worth the Wait/)).toBeVisible();
});

test('a swipe on the week strip opens the next week', async ({ page, backend, phone }) => {
  const date = getDistantMonday(3);
  await backend.createPerformance('One Week Later', {
    startAt: `${addDaysToDate(date, 7)}T20:00:00Z`,
  });
  await phone.launchApp(`calendar?date=${date}`);
  await expect(phone.getByText('No shows on this day.')).toBeVisible();
  const strip = await page.getByRole('radiogroup', { name: 'Day' }).boundingBox();

  await page.mouse.move(300, strip.y + 20);
  await page.mouse.down();
  await page.mouse.move(100, strip.y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(phone.getButton(/^20:00.*One Week Later/)).toBeVisible();
});

test('midnight moves the lists of Home and Calendar', async ({ page, backend, phone }) => {
  const date = getDistantMonday(4);
  await backend.createPerformance('Monday Closer', { startAt: `${date}T20:00:00Z` });
  await backend.createPerformance('Tuesday Opener', {
    startAt: `${addDaysToDate(date, 1)}T20:00:00Z`,
  });
  await page.clock.install({ time: `${date}T23:55:00Z` });
  await phone.launchApp();
  const todayStrip = page.getByLabel('Today’s shows');
  await expect(todayStrip).toContainText('Monday Closer');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(phone.getButton(/^20:00.*Monday Closer/)).toBeVisible();

  await page.clock.fastForward('05:00');

  await expect(phone.getButton(/^20:00.*Tuesday Opener/)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(todayStrip).toContainText('Tuesday Opener');
  await expect(todayStrip).not.toContainText('Monday Closer');
});

test('Get tickets opens the in-app browser', async ({ page, backend, phone }) => {
  const ticketUrl = 'https://tickets.example.com/late-shift';
  await page.route(ticketUrl, route =>
    route.fulfill({ contentType: 'text/html', body: 'Checkout' }),
  );
  const show = await backend.createPerformance('Late Shift', { ticketUrl });
  await phone.launchApp(`performances/${show.id}`);

  await phone.getButton('Get tickets').click();

  await expect(phone.getByText('tickets.example.com', { exact: true }).first()).toBeVisible();
});

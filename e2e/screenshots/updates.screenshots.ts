import { addMinutes } from 'date-fns';
import { buildUpdate } from '../../test/builders';
import { expect, SCREENSHOT_TIME, test } from '../support/screenshotFixtures';

const NOTIFICATIONS_URL = '**/notifications?*';
const MINUTES_IN_DAY = 1440;
const NO_TIME = { startAt: null, previousStartAt: null };

function getScreenshotInstant(offsetMinutes) {
  return addMinutes(SCREENSHOT_TIME, offsetMinutes).toISOString();
}

/** Returns an update of each kind, newest first. The first three are unread. */
async function buildSampleUpdates(findEntity) {
  const getPhotoUrl = async name => (await findEntity('artists', name)).photoUrl;
  const fieldSets = [
    {
      title: 'Paper Harbor',
      imageUrl: await getPhotoUrl('Paper Harbor'),
      startAt: getScreenshotInstant(105),
      previousStartAt: getScreenshotInstant(45),
    },
    {
      ...NO_TIME,
      kind: 'release',
      title: 'Slow Ferry',
      body: 'New album from Paper Harbor, out now.',
      imageUrl: (await findEntity('albums', 'Slow Ferry')).coverUrl,
    },
    {
      kind: 'new_show',
      title: '푸른바다밴드',
      body: 'New show at Lantern Basement with 푸른바다밴드 and Cold Porch.',
      startAt: getScreenshotInstant(12 * MINUTES_IN_DAY + 75),
      previousStartAt: null,
    },
    {
      kind: 'cancelled',
      title: 'Night Swim Club',
      body: 'This show is cancelled.',
      imageUrl: await getPhotoUrl('Night Swim Club'),
      startAt: getScreenshotInstant(3 * MINUTES_IN_DAY + 15),
      previousStartAt: null,
    },
    {
      kind: 'lineup_changed',
      title: (await findEntity('albums', album => album.title.length > 100)).title,
      body: 'Halogen Pony left the lineup. New set time for Moss & Marrow.',
      imageUrl: await getPhotoUrl('Moss & Marrow'),
      startAt: getScreenshotInstant(8 * MINUTES_IN_DAY + 135),
      previousStartAt: getScreenshotInstant(7 * MINUTES_IN_DAY + 45),
    },
    {
      ...NO_TIME,
      kind: 'news',
      title: 'Low Sun adds a fourth stage',
      body: 'Sixteen more acts join the bill, and the Boathouse stays open until two.',
    },
  ];
  return fieldSets.map((fields, index) =>
    buildUpdate({
      ...fields,
      id: `update-${index}`,
      subjectId: `subject-${index}`,
      createdAt: getScreenshotInstant(-12 * 5 ** index),
      isRead: index >= 3,
    }),
  );
}

test('Updates', async ({ page, backend, phone, findEntity, captureScreen }) => {
  const json = { items: await buildSampleUpdates(findEntity), nextCursor: null };
  await page.route(NOTIFICATIONS_URL, route => route.fulfill({ json }));
  await phone.launchApp('', { account: await backend.createMember() });
  await expect(phone.getButton('Updates, 3 unread')).toBeVisible();
  await captureScreen('updates-bell');

  await page.getByRole('tab', { name: 'You' }).click();
  await captureScreen('updates-menu-row');

  await phone.getButton(/^Updates/).click();
  await captureScreen('updates');

  await phone.setDeviceState({ isOnline: false });
  await captureScreen('updates-offline');

  await phone.scrollBy(2000);
  await captureScreen('updates-scrolled');
});

test('Updates with none yet', async ({ backend, phone, captureScreen }) => {
  await phone.launchApp('updates', {
    account: await backend.createMember(),
    device: { reminderPermission: 'notificationsDenied' },
    slices: { reminders: { permission: 'notificationsDenied' } },
  });
  await expect(phone.getByText('No updates yet')).toBeVisible();
  await captureScreen('updates-empty');
});

test('Updates before the first response', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('updates', {
    account: await backend.createMember(),
    device: { isOnline: false },
  });
  await expect(phone.getByText('Can’t load your updates')).toBeVisible();
  await captureScreen('updates-error');

  await page.route(NOTIFICATIONS_URL, () => undefined);
  await phone.setDeviceState({ isOnline: true });
  await captureScreen('updates-loading');
});

test('Updates for a guest', async ({ phone, captureScreen }) => {
  await phone.launchApp('updates');
  await expect(phone.getByText('Sign in to get updates')).toBeVisible();
  await captureScreen('updates-guest');
});

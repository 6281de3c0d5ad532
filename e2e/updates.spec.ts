import { addDays } from 'date-fns';
import { expect, test } from './support/fixtures';

const SHOW_DATE = addDays(Date.now(), 3).toISOString().slice(0, 10);

function getShowInstant(time) {
  return `${SHOW_DATE}T${time}:00.000Z`;
}

function fetchPushes(request, backend, pushToken) {
  return request.get(`${backend.apiUrl}/devices/pushes`, {
    headers: { Authorization: `Bearer ${pushToken}` },
  });
}

/** Loads an empty page on the preview's origin, whose storage `launchApp`'s init script reads. */
async function closeApp(page) {
  const blankUrl = new URL('/blank', page.url()).href;
  await page.route(blankUrl, route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blankUrl);
}

/** Opens a new 19:30 show as a new member, who stars it on a phone that is registered for pushes. */
async function favoriteNewShow(backend, phone, title) {
  const show = await backend.createPerformance(title, { startAt: getShowInstant('19:30') });
  const account = await backend.createMember();
  await phone.launchApp(`performances/${show.id}`, { account });
  await phone.getButton(`Add ${title} to favorites`).click();
  await expect
    .poll(async () => (await account.sendRequest('GET', '/favorites')).items)
    .toHaveLength(1);
  await phone.pollDeviceState('pushToken').not.toBeNull();
  return { show, account };
}

test('acceptance check 6: a time change sends one push and reschedules the reminder on the next open', async ({
  page,
  request,
  backend,
  phone,
}) => {
  const { show } = await favoriteNewShow(backend, phone, 'Late Ferry');
  await phone.getButton('Remind me').click();
  await page.getByRole('radio', { name: /^10 minutes before/ }).click();
  await phone.getButton('Set reminder').click();
  await phone
    .pollDeviceState('scheduledNotifications')
    .toMatchObject([{ fireAt: getShowInstant('19:20') }]);
  const { pushToken } = await phone.getDeviceState();
  await closeApp(page);

  await backend.updatePerformance(show, { startAt: getShowInstant('20:30') });
  await expect
    .poll(async () => (await (await fetchPushes(request, backend, pushToken)).json()).items)
    .toHaveLength(1);
  await phone.launchApp();

  await phone
    .pollDeviceState('scheduledNotifications')
    .toMatchObject([{ fireAt: getShowInstant('20:20') }]);
  await phone
    .pollDeviceState('deliveredNotifications')
    .toMatchObject([{ title: 'Late Ferry', body: expect.stringContaining('20:30, was 19:30') }]);
});

test('a push syncs the open app, and a tap opens the changed show', async ({ backend, phone }) => {
  const { show } = await favoriteNewShow(backend, phone, 'Harbor Lights');
  await phone.getButton('Back').click();

  await backend.updatePerformance(show, { startAt: getShowInstant('20:30') });
  await phone.pollDeviceState('deliveredNotifications').toHaveLength(1);
  await phone.pressNotification((await phone.getDeviceState()).deliveredNotifications[0]);

  await expect(phone.getButton('Remind me')).toBeVisible();
  await expect(phone.getByText(/20:30–22:30/)).toBeVisible();
});

test('reading Updates offline marks them read after reconnect', async ({ backend, phone }) => {
  const { show, account } = await favoriteNewShow(backend, phone, 'Tide Tables');
  await phone.getButton('Back').click();
  await backend.updatePerformance(show, { status: 'cancelled' });
  await expect(phone.getButton('Updates, 1 unread')).toBeVisible();

  await phone.setDeviceState({ isOnline: false });
  await phone.getButton('Updates, 1 unread').click();
  await expect(phone.getByText('This show is cancelled.')).toBeVisible();
  await phone.setDeviceState({ isOnline: true });

  await expect
    .poll(() => account.sendRequest('GET', '/notifications'))
    .toMatchObject({ items: [{ isRead: true }] });
});

test('an offline sign-out unregisters the device after reconnect', async ({
  request,
  backend,
  phone,
}) => {
  await phone.launchApp('settings', { account: await backend.createMember() });
  await phone.pollDeviceState('pushToken').not.toBeNull();
  const { pushToken } = await phone.getDeviceState();

  await phone.setDeviceState({ isOnline: false });
  await phone.getButton('Sign out').click();
  await phone.pollDeviceState('sessionToken').toBeNull();
  await phone.setDeviceState({ isOnline: true });

  await expect
    .poll(async () => (await fetchPushes(request, backend, pushToken)).status())
    .toBe(401);
});

test.describe('on a phone in Seoul', () => {
  test.use({ timezoneId: 'Asia/Seoul' });

  test('the push and Updates give times in the device’s zone', async ({ backend, phone }) => {
    const { show } = await favoriteNewShow(backend, phone, 'Morning Signal');
    await phone.launchApp('updates');

    await backend.updatePerformance(show, { startAt: getShowInstant('20:30') });

    await expect(phone.getByText('Now 05:30, was 04:30')).toBeVisible();
    await phone
      .pollDeviceState('deliveredNotifications')
      .toMatchObject([{ body: expect.stringContaining('05:30, was 04:30') }]);
  });
});

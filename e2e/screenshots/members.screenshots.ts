import { expect, test } from '../support/screenshotFixtures';

test('Sign-in sheet', async ({ page, phone, findEntity, captureScreen }) => {
  await phone.launchApp(`albums/${(await findEntity('albums', 'Slow Ferry')).id}`);
  await phone.getButton('Add Slow Ferry to favorites').click();
  await expect(phone.getButton('Continue with Apple')).toBeVisible();
  await captureScreen('sign-in');

  const email = `fan-${crypto.randomUUID().slice(0, 4)}@example.com`;
  await phone.signIn({ email, password: 'incorrect password' });
  await expect(phone.getByText('That e-mail and password don’t match.')).toBeVisible();
  await captureScreen('sign-in-refused');

  await phone.getButton('Create an account').click();
  await captureScreen('sign-in-registration');

  await phone.getButton('Create account').click();
  await captureScreen('sign-in-registration-invalid');

  await phone.getButton('I already have an account').click();
  await phone.getButton('Forgot password?').click();
  await captureScreen('sign-in-reset-request');

  await phone.getButton('Send code').click();
  await expect(page.getByLabel('New password')).toBeVisible();
  await captureScreen('sign-in-reset');
});

test('You as a guest', async ({ phone, captureScreen }) => {
  await phone.launchApp('you');
  await captureScreen('you-guest');

  for (const [name, buttonName] of Object.entries({
    favorites: /Favorites/,
    tickets: /My tickets/,
    settings: 'Settings',
  })) {
    await phone.getButton(buttonName).click();
    await captureScreen(`${name}-guest`);
    await phone.getButton('Back').click();
  }
});

test('You and Favorites', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('you', { account: backend.sampleMember });
  await expect(phone.getByText(/\d upcoming/)).toBeVisible();
  await captureScreen('you');

  await phone.getButton(/Favorites/).click();
  for (const name of ['Artists', 'Shows', 'Venues', 'Albums']) {
    await page.getByRole('tab', { name }).click();
    await captureScreen(`favorites-${name.toLowerCase()}`);
  }
});

test('You as a new member', async ({ backend, phone, captureScreen }) => {
  await phone.launchApp('you', { account: await backend.createMember() });
  await captureScreen('you-empty');

  await phone.getButton(/Favorites/).click();
  await expect(phone.getByText('No favorite artists yet')).toBeVisible();
  await captureScreen('favorites-empty');

  await phone.getButton('Back').click();
  await phone.getButton(/My tickets/).click();
  await captureScreen('tickets-empty');
});

test('You with an expired session', async ({ backend, phone, captureScreen }) => {
  const account = await backend.createMember();
  await account.sendRequest('POST', '/auth/logout');
  await phone.launchApp('you', { account });
  await phone.getButton('Close').click();
  await captureScreen('you-expired');
});

test('My tickets', async ({ backend, phone, captureScreen }) => {
  await phone.launchApp('tickets', { account: backend.sampleMember });
  await expect(phone.getByText('CM-20418')).toBeVisible();
  await captureScreen('tickets');

  await phone.getButton(/Show note/).click();
  await captureScreen('tickets-note');

  await phone
    .getButton(/Edit ticket/)
    .first()
    .click();
  await captureScreen('ticket-form-edit');

  await phone.getButton('Delete ticket').click();
  await captureScreen('ticket-form-delete');
});

test('My tickets before the first sync', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('tickets', {
    account: await backend.createMember(),
    device: { isOnline: false },
  });
  await expect(phone.getByText('Can’t load your tickets')).toBeVisible();
  await captureScreen('tickets-error');

  await page.route(`${backend.apiUrl}/tickets*`, () => undefined);
  await phone.setDeviceState({ isOnline: true });
  await captureScreen('tickets-loading');
});

test('Ticket form', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('tickets', { account: await backend.createMember() });
  await phone.getButton('Add a ticket').click();
  await phone.setDeviceState({ isOnline: false });
  await page.getByLabel('Booking number').fill('8'.repeat(41));
  await phone.getButton('Save ticket').click();
  await captureScreen('ticket-form-invalid');

  await phone.getButton('Show: Choose a show').click();
  await captureScreen('ticket-form-picker');

  await page.getByRole('searchbox').fill('moss');
  await page.getByRole('dialog').getByRole('button', { name: /Moss/ }).first().click();
  await page
    .getByLabel('Seat')
    .fill('Upper balcony, left of the sound desk, row AA, seats 101–104');
  await page.getByLabel('Booking number').fill('8'.repeat(40));
  await phone.getButton('Save ticket').click();
  await expect(phone.getByText('Pending')).toBeVisible();
  await captureScreen('tickets-pending');
});

test('My tickets with a cancelled and an unlisted show', async ({
  page,
  backend,
  phone,
  captureScreen,
}) => {
  const { items } = await backend.sampleMember.sendRequest('GET', '/tickets');
  const title =
    'An Evening of Songs About Ferries, Lighthouses and Everything Else We Left Behind on the Other Side of the Estuary';
  const tickets = [{ isListed: false, artworkUrl: null, title }, { status: 'cancelled' }].map(
    (changes, index) => ({
      ...items[index],
      performanceId: crypto.randomUUID(),
      performance: { ...items[index].performance, ...changes },
    }),
  );
  await page.route(`${backend.apiUrl}/tickets*`, route =>
    route.fulfill({ json: { items: tickets, nextCursor: null } }),
  );
  await phone.launchApp('tickets', { account: await backend.createMember() });
  await expect(phone.getByText('No longer listed')).toBeVisible();
  await captureScreen('tickets-unlisted');
});

test('Settings', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('settings', { account: backend.sampleMember });
  await captureScreen('settings');

  await phone.setDeviceState({ reminderPermission: 'notificationsDenied', isOnline: false });
  await phone.returnToForeground();
  await captureScreen('settings-notifications-denied');

  await page.getByRole('switch', { name: 'News' }).click();
  await phone.getButton('Sign out').click();
  await captureScreen('settings-sign-out');

  await phone.getButton('Stay signed in').click();
  await phone.getButton('Delete account').click();
  await captureScreen('delete-account');
});

test('Feedback', async ({ page, backend, phone, captureScreen }) => {
  await phone.launchApp('feedback', {
    account: await backend.createMember(),
    device: { isOnline: false },
  });
  await captureScreen('feedback');

  await page.getByLabel('Message').fill('Hello');
  await phone.getButton('Send feedback').click();
  await captureScreen('feedback-invalid');

  await page.getByLabel('Message').fill('Doors at Club Meridian open at seven.');
  await phone.getButton('Send feedback').click();
  await captureScreen('feedback-thanks-offline');

  await phone.setDeviceState({ isOnline: true });
  await expect(phone.getByText('Your message is on its way')).toBeVisible();
  await captureScreen('feedback-thanks');
});

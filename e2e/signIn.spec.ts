import { getLocalDate } from '../domain/dates';
import { expect, test } from './support/fixtures';

const listItems = async (member, path) => (await member.sendRequest('GET', path)).items;

async function openSignInSheet(phone) {
  await phone.launchApp('settings');
  await phone.getButton(/^Sign in/).click();
}

test('acceptance check 2: a guest’s star opens sign-in, and the show is then in Favorites', async ({
  backend,
  phone,
}) => {
  const show = await backend.createPerformance('Star Night');
  await phone.launchApp(`performances/${show.id}`);

  await phone.getButton('Add Star Night to favorites').click();
  await phone.signIn(await backend.createMember());
  await expect(phone.getButton('Remove Star Night from favorites')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.getByText('You', { exact: true }).click();
  await phone.getButton(/^Favorites/).click();
  await expect(phone.getButton('Remove Star Night from favorites')).toBeVisible();
});

test('a guest favorites an album by creating an account', async ({ page, backend, phone }) => {
  const artist = await backend.createArtist('Harbor Choir');
  const album = await backend.createEntity('albums', {
    artistId: artist.id,
    title: 'Low Tide',
    releaseDate: getLocalDate(new Date()),
  });
  await phone.launchApp(`albums/${album.id}`);

  await phone.getButton('Add Low Tide to favorites').click();
  await phone.getButton('Create an account').click();
  await page.getByLabel('Name').fill('Robin');
  await page.getByLabel('E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await phone.getButton('Create account').click();

  await expect(phone.getButton('Remove Low Tide from favorites')).toBeVisible();
});

test('a guest’s Add ticket continues in the form and returns to the show', async ({
  page,
  backend,
  phone,
}) => {
  const member = await backend.createMember();
  const show = await backend.createPerformance('Guest List');
  await phone.launchApp(`performances/${show.id}`);

  await phone.getButton('Add ticket').click();
  await phone.signIn(member);
  await page.getByLabel('Seat').fill('Standing');
  await phone.getButton('Save ticket').click();

  await expect(phone.getButton('My ticket')).toBeVisible();
  await expect
    .poll(() => listItems(member, '/tickets'))
    .toMatchObject([{ performanceId: show.id }]);
});

test('a guest’s pick completes after sign-in', async ({ backend, phone }) => {
  const member = await backend.createMember();
  const festival = await backend.createFestival('Gate Festival');
  await backend.importTimetable(festival, ['Gate Crashers,Stage A,Friday,19:00,19:40']);
  await phone.launchApp(`festivals/${festival.id}`);

  await phone.getButton('Add Gate Crashers to my timetable').click();
  await phone.signIn(member);

  await expect(phone.getButton('Remove Gate Crashers from my timetable')).toBeVisible();
  await expect.poll(() => listItems(member, '/picks')).toHaveLength(1);
});

test('a guest’s reminder completes after sign-in', async ({ backend, phone }) => {
  const show = await backend.createPerformance('Alarm Night');
  await phone.launchApp(`performances/${show.id}`);

  await phone.getButton('Remind me').click();
  await phone.signIn(await backend.createMember());
  await phone.getButton('Set reminder').click();

  await phone.pollDeviceState('scheduledNotifications').toHaveLength(1);
});

test('a write with an expired token completes after sign-in', async ({ backend, phone }) => {
  const member = await backend.createMember();
  const secondSession = await member.sendRequest('POST', '/auth/login', member);
  const show = await backend.createPerformance('Last Orders');
  await phone.launchApp(`performances/${show.id}`, { account: secondSession });
  const star = phone.getButton('Add Last Orders to favorites');
  await expect(star).toBeVisible();

  await phone.setDeviceState({ isOnline: false });
  await star.click();
  await phone.setDeviceState({ isOnline: true, sessionToken: 'expired-token' });
  await phone.signIn(member);

  await expect(phone.getButton('Remove Last Orders from favorites')).toBeVisible();
  await expect.poll(() => listItems(member, '/favorites')).toMatchObject([{ targetId: show.id }]);
});

for (const provider of ['Apple', 'Google']) {
  test(`signs in with an identity token from ${provider}`, async ({ phone }) => {
    await openSignInSheet(phone);

    await phone.getButton(`Continue with ${provider}`).click();

    await expect(phone.getByText(`${provider.toLowerCase()}-fan@example.com`)).toBeVisible();
  });
}

test.describe('password reset', () => {
  async function requestCode({ page, backend, phone }, email) {
    await openSignInSheet(phone);
    await phone.getButton('Forgot password?').click();
    await page.getByLabel('E-mail').fill(email);
    await phone.getButton('Send code').click();
    await expect(page.getByLabel('Code')).toBeVisible();
    const messages = await backend.editor.sendRequest('GET', '/dev/mail');
    return /\d{6}/.exec(messages.find(message => message.to === email).text)[0];
  }

  async function submitCode({ page, phone }, code) {
    await page.getByLabel('Code').fill(code);
    await page.getByLabel('New password').fill('a new password');
    await phone.getButton('Save and sign in').click();
  }

  test('signs in with the mailed code', async ({ page, backend, phone }) => {
    const { email } = await backend.createMember();
    const code = await requestCode({ page, backend, phone }, email);

    await submitCode({ page, phone }, code);

    await expect(phone.getButton('Sign out')).toBeVisible();
  });

  test('shows an incorrect code beside its field', async ({ page, backend, phone }) => {
    const { email } = await backend.createMember();
    const code = await requestCode({ page, backend, phone }, email);

    await submitCode({ page, phone }, code === '000000' ? '000001' : '000000');

    await expect(phone.getByText('That code is wrong or has expired.')).toBeVisible();
  });
});

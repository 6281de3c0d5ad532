import { subDays } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { getLocalDate } from '../domain/dates';
import { getInstantInMinutes } from './support/backend';
import { expect, test } from './support/fixtures';

function createTicket(member, show) {
  return member.sendRequest('PUT', `/tickets/${crypto.randomUUID()}`, {
    performanceId: show.id,
    seatText: 'Row C, 12',
    bookingNo: 'LB-7731',
  });
}

test('acceptance check 1: a guest’s Home shows only published content', async ({
  backend,
  phone,
}) => {
  const artist = await backend.createArtist('Night Editors');
  const albumFields = { artistId: artist.id, releaseDate: getLocalDate(subDays(Date.now(), 1)) };
  const startAt = getInstantInMinutes(minutesInDay);
  await backend.createEntity('albums', { ...albumFields, title: 'Public Record' });
  await backend.createEntity('albums', { ...albumFields, title: 'Draft Record', published: false });
  await backend.createPerformance('Public Night', { startAt });
  await backend.createPerformance('Draft Night', { startAt, published: false });

  await phone.launchApp();

  await expect(phone.getByText('Public Night').first()).toBeVisible();
  await expect(phone.getByText('Public Record')).toBeVisible();
  await expect(phone.getByText(/Draft (Night|Record)/)).toHaveCount(0);
});

test('acceptance check 1: Favorites asks a guest to sign in', async ({ phone }) => {
  await phone.launchApp();

  await phone.getByText('You', { exact: true }).click();
  await phone.getButton(/^Favorites/).click();

  await expect(phone.getByText('Sign in to see your favorites')).toBeVisible();
});

test('acceptance check 8: a ticket added offline is pending, and syncs after reconnecting', async ({
  page,
  backend,
  phone,
}) => {
  const member = await backend.createMember();
  const show = await backend.createPerformance('Basement Signal');
  await phone.launchApp('tickets', { account: member });
  await expect(phone.getByText('No upcoming tickets')).toBeVisible();

  await phone.setDeviceState({ isOnline: false });
  await phone.getButton('Add ticket').click();
  await phone.getButton('Show: Choose a show').click();
  await page.getByRole('searchbox').fill('basement sig');
  await phone.getButton(/Basement Signal/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel('Seat').fill('Row C, 12');
  await phone.getButton('Save ticket').click();
  await expect(phone.getByText('Pending')).toBeVisible();

  await phone.setDeviceState({ isOnline: true });
  await expect(phone.getByText('Pending')).toHaveCount(0);
  const { items } = await member.sendRequest('GET', '/tickets');
  expect(items).toMatchObject([{ performanceId: show.id, seatText: 'Row C, 12' }]);
});

test('a ticket outlives its deleted show', async ({ backend, phone }) => {
  const member = await backend.createMember();
  const show = await backend.createPerformance('Vanishing Act');
  await createTicket(member, show);
  await phone.launchApp('tickets', { account: member });
  await expect(phone.getByText('LB-7731')).toBeVisible();

  await backend.editor.sendRequest('DELETE', `/editor/performances/${show.id}`);
  await phone.returnToForeground();

  for (const text of ['No longer listed', 'Vanishing Act', 'Row C, 12', 'LB-7731']) {
    await expect(phone.getByText(text)).toBeVisible();
  }
});

test('a ticket from another phone arrives without undoing a queued edit', async ({
  page,
  backend,
  phone,
}) => {
  const member = await backend.createMember();
  const ticket = await createTicket(member, await backend.createPerformance('First Phone'));
  await page.route(`${backend.apiUrl}/tickets/${ticket.id}`, route => route.abort());
  await phone.launchApp('tickets', { account: member });
  await phone.getButton('Edit ticket for First Phone').click();
  await page.getByLabel('Seat').fill('Balcony');
  await phone.getButton('Save ticket').click();

  await createTicket(member, await backend.createPerformance('Second Phone'));
  await phone.returnToForeground();

  await expect(phone.getByText('Second Phone')).toBeVisible();
  await expect(phone.getByText('Balcony')).toBeVisible();
});

test.describe('Feedback', () => {
  async function sendFeedback({ page, backend, phone }, text) {
    await phone.launchApp('feedback', { account: await backend.createMember() });
    await page.getByLabel('Message').fill(text);
    await phone.getButton('Send feedback').click();
  }

  async function listFeedbackTexts(backend) {
    const { items } = await backend.editor.sendRequest('GET', '/editor/feedback');
    return items.map(feedback => feedback.text);
  }

  test('acceptance check 11: five characters are blocked with a length message', async ({
    page,
    backend,
    phone,
  }) => {
    await sendFeedback({ page, backend, phone }, 'Hello');

    await expect(phone.getByText('Write at least 10 characters')).toBeVisible();
    expect(await listFeedbackTexts(backend)).not.toContain('Hello');
  });

  test('a valid message shows Thanks and reaches the editors', async ({ page, backend, phone }) => {
    await sendFeedback({ page, backend, phone }, 'Doors open at seven.');

    await expect(phone.getByText('Thanks', { exact: true })).toBeVisible();
    await expect.poll(() => listFeedbackTexts(backend)).toContain('Doors open at seven.');
  });
});

test('acceptance check 12: after deleting the account and signing in again, nothing is left', async ({
  page,
  backend,
  phone,
}) => {
  const member = await backend.createMember();
  const festival = await backend.createFestival('Farewell Festival');
  await backend.importTimetable(festival, ['The Leavers,Stage A,Friday,19:00,19:40']);
  const {
    items: [day],
  } = await member.sendRequest('GET', `/performances?festivalId=${festival.id}`);
  await member.sendRequest('PUT', `/favorites/performance/${day.id}`);
  await member.sendRequest('PUT', `/picks/${day.lineup[0].id}`);
  await createTicket(member, day);
  await phone.launchApp('you', { account: member });
  const dataSummaries = phone.getByText(/1 (show|pick|upcoming)$/);
  await expect(dataSummaries).toHaveCount(3);

  await phone.getButton('Settings').click();
  await phone.getButton('Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Sign in').click();
  await phone.getButton('Create an account').click();
  await page.getByLabel('Name').fill(member.displayName);
  await page.getByLabel('E-mail').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  const listResponses = ['favorites', 'picks', 'tickets'].map(path =>
    page.waitForResponse(`${backend.apiUrl}/${path}*`),
  );
  await phone.getButton('Create account').click();

  for (const response of await Promise.all(listResponses)) {
    expect((await response.json()).items).toEqual([]);
  }
  await expect(phone.getByText('Your next show')).toBeVisible();
  await expect(dataSummaries).toHaveCount(0);
});

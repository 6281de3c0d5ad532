import { screen } from '@testing-library/react-native';
import {
  buildAlbum,
  buildFestival,
  buildNewsItem,
  buildPerformance,
  buildUpdate,
} from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { launchApp, pressControl, renderApp } from '../../test/renderApp';

const catalog = {
  albums: [buildAlbum()],
  festivals: [buildFestival()],
  news: [buildNewsItem()],
  performances: [buildPerformance()],
};

async function createMemberPhone(updates) {
  const phone = await createTestPhone({ user: {}, catalog });
  updates.forEach(update => phone.account.notifications.set(update.id, update));
  return phone;
}

test('asks a guest to sign in', async () => {
  await renderApp('updates');

  expect(screen.getByText('Sign in to get updates')).toBeVisible();
});

test('keeps the mark on unread updates during the visit', async () => {
  const updates = [buildUpdate({ id: 'update-0', isRead: true }), buildUpdate()];

  await launchApp(await createMemberPhone(updates), 'updates');

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test('clears the bell’s unread count after a visit', async () => {
  await launchApp(await createMemberPhone([buildUpdate()]), '');
  await pressControl('Updates, 1 unread');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Updates' })).toBeVisible();
});

test('counts unread updates on the You tab', async () => {
  await launchApp(await createMemberPhone([buildUpdate()]), 'you');

  expect(screen.getByText('1 unread')).toBeVisible();
});

test.each([
  ['performance', 'Friday Session'],
  ['festival', 'Low Sun Festival'],
  ['album', 'Slow Ferry'],
  ['news', 'Low Sun adds a stage'],
])('opens the %s that an update is about', async (subjectType, expectedHeading) => {
  const update = buildUpdate({ title: 'Update title', subjectType, subjectId: `${subjectType}-1` });
  await launchApp(await createMemberPhone([update]), 'updates');

  await pressControl(/Update title/);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('loads the updates after the first page', async () => {
  const olderUpdate = buildUpdate({ id: 'update-0', title: 'Older show' });
  const phone = await createMemberPhone([olderUpdate, buildUpdate()]);
  phone.network.handleRequest = request => {
    request.query.set('limit', '1');
    return phone.server.handleRequest(request);
  };

  await launchApp(phone, 'updates');

  expect(screen.getByText('Older show')).toBeVisible();
});

test('retries after the first request fails', async () => {
  const phone = await createMemberPhone([buildUpdate()]);
  phone.network.handleRequest = request =>
    request.path === '/notifications' ? { status: 503 } : phone.server.handleRequest(request);
  await launchApp(phone, 'updates');
  phone.network.handleRequest = phone.server.handleRequest;

  await pressControl('Try again');

  expect(screen.getByText(/Now 20:30, was 19:30/)).toBeVisible();
});

test('links to system settings when notifications are denied', async () => {
  const phone = await createMemberPhone([buildUpdate()]);
  phone.device.setState({ reminderPermission: 'notificationsDenied' });
  await launchApp(phone, 'updates');

  await pressControl('Open settings');

  expect(phone.device.getState().openedUrls).toEqual([expect.stringContaining('settings')]);
});

import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { createNewsItem } from '../../test/catalogFixtures.ts';
import { fetchNotifications } from '../../test/notificationFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { pruneNotificationData } from './scheduledTasks.ts';

const server = useTestServer({ environment: { SESSION_TTL_DAYS: '365' } });

async function createNewsItems(titles) {
  for (const title of titles) {
    await createNewsItem(server, { title });
  }
}

test('refuses a guest', async () => {
  await server.guest.get('/notifications').expect(401);
});

test('pages notifications newest first', async () => {
  const member = await server.createMember({ newsOptIn: true });
  await createNewsItems(['First', 'Second', 'Third']);

  const firstPage = await member.get('/notifications').query({ limit: 2 });
  const lastPage = await member.get('/notifications').query({ cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
  expect(lastPage.body).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
});

test('marks notifications as read up to maxCreatedAt', async () => {
  const member = await server.createMember({ newsOptIn: true });
  await createNewsItems(['First', 'Second']);
  const [, oldest] = await fetchNotifications(member);

  await member.post('/notifications/read').send({ maxCreatedAt: oldest.createdAt }).expect(204);

  expect(await fetchNotifications(member)).toMatchObject([{ isRead: false }, { isRead: true }]);
});

test('leaves another member’s notifications unread', async () => {
  const member = await server.createMember({ newsOptIn: true });
  const otherMember = await server.createMember({ newsOptIn: true });
  await createNewsItem(server);

  await member.post('/notifications/read').send({ maxCreatedAt: '2030-01-01T00:00:00Z' });

  expect(await fetchNotifications(otherMember)).toMatchObject([{ isRead: false }]);
});

test('refuses a maxCreatedAt that is not a time', async () => {
  const member = await server.createMember();

  await member.post('/notifications/read').send({ maxCreatedAt: 'now' }).expect(422);
});

test('prunes notifications after 90 days', async () => {
  const member = await server.createMember({ newsOptIn: true });
  await createNewsItem(server, { title: 'Expired' });
  server.now = addDays(server.now, 2);
  await createNewsItem(server, { title: 'Retained' });
  server.now = addDays(server.now, 89);

  await pruneNotificationData(server.dependencies);

  expect(await fetchNotifications(member)).toMatchObject([{ title: 'Retained' }]);
});

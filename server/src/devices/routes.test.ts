import { addHours, addSeconds } from 'date-fns';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createNewsItem } from '../../test/catalogFixtures.ts';
import {
  fetchPushes,
  registerDevice,
  releasePushesAfter,
} from '../../test/notificationFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { pruneNotificationData } from '../notifications/scheduledTasks.ts';
import { pushes } from '../pushes/tables.ts';
import { createSession, deleteUserSessions } from '../sessions/queries.ts';
import { MAX_DEVICE_COUNT } from './queries.ts';
import { devices } from './tables.ts';

const server = useTestServer();
let member, deviceToken, device;

beforeEach(async () => {
  member = await server.createMember({ newsOptIn: true });
  deviceToken = await registerDevice(member);
  device = server.createClient(deviceToken);
});

async function pushNewsItem(title = 'Headline') {
  await createNewsItem(server, { title });
  await releasePushesAfter(server, 1);
}

test('lists a device’s pushes oldest first', async () => {
  await pushNewsItem('First');
  await pushNewsItem('Second');

  expect(await fetchPushes(server, deviceToken)).toMatchObject([
    { title: 'First' },
    { title: 'Second' },
  ]);
});

test('lists only the latest 50 pushes', async () => {
  for (const index of range(51)) {
    await pushNewsItem(`${index}`);
  }

  const titles = (await fetchPushes(server, deviceToken)).map(push => push.title);

  expect(titles).toEqual(range(1, 51).map(String));
});

test('omits pushes after 24 hours', async () => {
  await pushNewsItem();

  server.now = addHours(server.now, 24);

  expect(await fetchPushes(server, deviceToken)).toEqual([]);
});

test('prunes pushes after 24 hours', async () => {
  await pushNewsItem('Expired');
  server.now = addHours(server.now, 24);
  await pushNewsItem('Retained');

  await pruneNotificationData(server.dependencies);

  expect(await server.database.select().from(pushes)).toMatchObject([{ title: 'Retained' }]);
});

test('keeps the pushes of a device that its owner registers again', async () => {
  await pushNewsItem();

  await registerDevice(member, { deviceToken });

  expect(await fetchPushes(server, deviceToken)).toHaveLength(1);
});

test('gives a new owner none of the previous owner’s pushes', async () => {
  await pushNewsItem('Before');

  await registerDevice(await server.createMember(), { deviceToken });
  await pushNewsItem('After');

  expect(await fetchPushes(server, deviceToken)).toEqual([]);
});

test.each([
  ['it unregisters', () => device.delete('/devices').expect(204)],
  ['its member signs out', () => member.post('/auth/logout').expect(204)],
  ['all sessions are revoked', () => deleteUserSessions(server.database, member.userId)],
  ['its account is deleted', () => member.delete('/account').expect(204)],
])('refuses a device after %s', async (_, removeDevice) => {
  await removeDevice();

  await device.get('/devices/pushes').expect(401);
});

test('keeps a device that a later session registered when the earlier one ends', async () => {
  const laterSession = server.createClient(await createSession(server.dependencies, member.userId));
  await registerDevice(laterSession, { deviceToken });

  await member.post('/auth/logout').expect(204);

  await device.get('/devices/pushes').expect(200);
});

test('accepts a repeated unregistration', async () => {
  await device.delete('/devices');

  await device.delete('/devices').expect(204);
});

test('refuses a device token on a member route', async () => {
  await device.get('/notifications').expect(401);
});

test('evicts the least recently registered device above the limit', async () => {
  server.now = addSeconds(server.now, 1);

  for (const index of range(MAX_DEVICE_COUNT)) {
    await registerDevice(member, { deviceToken: `${index}`.padStart(32, '0') });
  }

  await device.get('/devices/pushes').expect(401);
  expect(await server.database.$count(devices)).toBe(MAX_DEVICE_COUNT);
});

test.each([
  ['a short token', { deviceToken: 'a'.repeat(31) }],
  ['a long token', { deviceToken: 'a'.repeat(401) }],
  ['a token with a NUL character', { deviceToken: `${'a'.repeat(32)}\0` }],
  ['an iOS token that is not hexadecimal', { deviceToken: 'z'.repeat(64), platform: 'ios' }],
  ['an unknown platform', { platform: 'web' }],
  ['an unknown time zone', { timeZone: 'Europe/Nowhere' }],
])('refuses %s', async (_, fields) => {
  await member
    .post('/devices')
    .send({ deviceToken, platform: 'android', ...fields })
    .expect(422);
});

test('does not store an Android token', async () => {
  expect(JSON.stringify(await server.database.select().from(devices))).not.toContain(deviceToken);
});

test('does not log a device token', async () => {
  await device.get('/devices/pushes').expect(200);

  expect(server.logLines.join()).not.toContain(deviceToken);
});

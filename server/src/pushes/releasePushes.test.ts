import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import {
  buildSlotInput,
  createArtist,
  createNewsItem,
  createPerformance,
  createVenue,
  setPublished,
} from '../../test/catalogFixtures.ts';
import {
  createFollower,
  fetchNotifications,
  fetchPushes,
  registerDevice,
  releasePushesAfter,
  updatePerformance,
} from '../../test/notificationFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { releasePushes } from './releasePushes.ts';

const TIME_CHANGE = { startAt: '2027-05-15T19:30:00.000Z' };
const CANCELLATION = { ...TIME_CHANGE, status: 'cancelled' };

const server = useTestServer();
let artist, performance, member, deviceToken;

beforeEach(async () => {
  const venue = await createVenue(server, { timeZone: 'Europe/London' });
  artist = await createArtist(server);
  performance = await createPerformance(server, { venueId: venue.id });
  member = await createFollower(server, { artist, performance }, { newsOptIn: true });
  deviceToken = await registerDevice(member);
});

async function changeShow(changes, show = performance) {
  await updatePerformance(server, show, changes);
  await releasePushes(server.dependencies);
}

async function publishTourDate(title = 'Tour date') {
  const show = await createPerformance(server, { title, lineup: [buildSlotInput(artist)] });
  await releasePushes(server.dependencies);
  return show;
}

test('pushes a time change in the venue’s zone', async () => {
  await changeShow(TIME_CHANGE);

  expect(await fetchPushes(server, deviceToken)).toEqual([
    {
      id: expect.any(String),
      title: 'Friday Session',
      body: 'The start time changed. Now Sat 15 May 20:30, was 20:00.',
      url: `sidestage://performances/${performance.id}`,
      createdAt: server.now.toISOString(),
    },
  ]);
});

test('gives times in the zone that a device registered', async () => {
  const seoulToken = await registerDevice(member, { timeZone: 'Asia/Seoul' });

  await changeShow(TIME_CHANGE);

  expect((await fetchPushes(server, seoulToken))[0].body).toContain('Sun 16 May 04:30, was 04:00');
});

test('lists a second change within the hour in Updates without a push', async () => {
  await changeShow(TIME_CHANGE);
  await releasePushesAfter(server, 20);

  await changeShow(CANCELLATION);
  await releasePushesAfter(server, 39);

  expect(await fetchNotifications(member)).toHaveLength(2);
  expect(await fetchPushes(server, deviceToken)).toHaveLength(1);
});

test('pushes a deferred change at the hour', async () => {
  await changeShow(TIME_CHANGE);
  await releasePushesAfter(server, 20);
  await changeShow(CANCELLATION);

  await releasePushesAfter(server, 40);

  const [, deferredPush] = await fetchPushes(server, deviceToken);
  expect(deferredPush.body).toBe('This show is cancelled. Was Sat 15 May 20:30.');
});

test('merges deferred changes into one push of the latest', async () => {
  await changeShow({ startAt: '2027-05-15T19:15:00.000Z' });
  await changeShow(TIME_CHANGE);
  await changeShow(CANCELLATION);

  await releasePushesAfter(server, 60);

  expect((await fetchPushes(server, deviceToken)).slice(1)).toMatchObject([
    { body: 'This show is cancelled. Was Sat 15 May 20:30. Plus 1 earlier update.' },
  ]);
});

test('does not defer a member’s first push because of another member’s', async () => {
  await changeShow(TIME_CHANGE);
  const otherToken = await registerDevice(await createFollower(server, { performance }));

  await changeShow(CANCELLATION);

  expect(await fetchPushes(server, otherToken)).toHaveLength(1);
});

test('pushes one of an artist’s 20 new shows now and a summary after the hour', async () => {
  for (const index of range(20)) {
    await publishTourDate(`Date ${index}`);
  }

  await releasePushesAfter(server, 60);

  expect(await fetchNotifications(member)).toHaveLength(20);
  expect(await fetchPushes(server, deviceToken)).toMatchObject([
    { title: 'Date 0', createdAt: '2027-05-14T12:00:00.000Z' },
    { title: 'Paper Harbor', body: '19 new shows.', url: 'sidestage://updates' },
  ]);
});

test('does not defer a time change because of the show’s announcement', async () => {
  const show = await publishTourDate();

  await changeShow(TIME_CHANGE, show);

  expect(await fetchPushes(server, deviceToken)).toHaveLength(2);
});

test.each([{ status: 'cancelled' }, { published: false }])(
  'drops the deferred announcement of a show that is saved with %j',
  async changes => {
    await publishTourDate();
    await changeShow(changes, await publishTourDate());
    const earlierPushes = await fetchPushes(server, deviceToken);

    await releasePushesAfter(server, 60);

    expect(await fetchPushes(server, deviceToken)).toEqual(earlierPushes);
  },
);

test('pushes a deferred change of a show that is a draft at the hour', async () => {
  await changeShow(TIME_CHANGE);
  await changeShow({ startAt: '2027-05-15T19:45:00.000Z' });
  await setPublished(server, 'performances', performance, false);

  await releasePushesAfter(server, 60);

  expect(await fetchPushes(server, deviceToken)).toHaveLength(2);
});

test('lists a change in Updates without a push when pushOptIn is off', async () => {
  await member.patch('/account').send({ pushOptIn: false }).expect(200);

  await changeShow(TIME_CHANGE);

  expect(await fetchNotifications(member)).toHaveLength(1);
  expect(await fetchPushes(server, deviceToken)).toEqual([]);
});

test('drops a deferred push when pushOptIn is turned off', async () => {
  await changeShow(TIME_CHANGE);
  await changeShow(CANCELLATION);
  await member.patch('/account').send({ pushOptIn: false }).expect(200);

  await releasePushesAfter(server, 60);

  expect(await fetchPushes(server, deviceToken)).toHaveLength(1);
});

test('pushes a link to a news item', async () => {
  const { id } = await createNewsItem(server);

  await releasePushes(server.dependencies);

  expect(await fetchPushes(server, deviceToken)).toMatchObject([{ url: `sidestage://news/${id}` }]);
});

test('pushes news when pushOptIn is off', async () => {
  await member.patch('/account').send({ pushOptIn: false }).expect(200);
  await createNewsItem(server);

  await releasePushes(server.dependencies);

  expect(await fetchPushes(server, deviceToken)).toHaveLength(1);
});

test('drops a pending news push when newsOptIn is turned off', async () => {
  await createNewsItem(server);
  await member.patch('/account').send({ newsOptIn: false }).expect(200);

  await releasePushes(server.dependencies);

  expect(await fetchPushes(server, deviceToken)).toEqual([]);
});

test('pushes a change when newsOptIn is off', async () => {
  await member.patch('/account').send({ newsOptIn: false }).expect(200);

  await changeShow(TIME_CHANGE);

  expect(await fetchPushes(server, deviceToken)).toHaveLength(1);
});

test('pushes once when several processes release at the same time', async () => {
  await updatePerformance(server, performance, TIME_CHANGE);

  await Promise.all(range(5).map(() => releasePushes(server.dependencies)));

  expect(await fetchPushes(server, deviceToken)).toHaveLength(1);
});

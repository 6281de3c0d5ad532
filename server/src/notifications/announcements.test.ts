import { expect, test } from 'vitest';
import {
  createAlbum,
  createArtist,
  createNewsItem,
  setPublished,
} from '../../test/catalogFixtures.ts';
import { createFollower, fetchNotifications } from '../../test/notificationFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { announceDueEntities } from './scheduledTasks.ts';

const RELEASE_DATE = '2027-06-04';
/** 09:00 on `RELEASE_DATE` in the server's zone. */
const RELEASE_TIME = '2027-06-04T07:00:00Z';

const server = useTestServer({ environment: { TIME_ZONE: 'Europe/Berlin' } });

async function createFollowedAlbum(fields = {}) {
  const artist = await createArtist(server);
  const member = await createFollower(server, { artist });
  return { member, album: await createAlbum(server, { artistId: artist.id, ...fields }) };
}

function announceAt(time) {
  server.now = new Date(time);
  return announceDueEntities(server.dependencies);
}

test('does not notify of a release before 09:00 in the server’s zone', async () => {
  const { member } = await createFollowedAlbum({ releaseDate: RELEASE_DATE });

  await announceAt('2027-06-04T06:59:59Z');

  expect(await fetchNotifications(member)).toEqual([]);
});

test('notifies of a release at 09:00 on its release date', async () => {
  const { member, album } = await createFollowedAlbum({ releaseDate: RELEASE_DATE });

  await announceAt(RELEASE_TIME);

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'release', title: 'Slow Ferry', subjectType: 'album', subjectId: album.id },
  ]);
});

test('notifies of a release once when two processes announce it', async () => {
  const { member } = await createFollowedAlbum({ releaseDate: RELEASE_DATE });

  await Promise.all([announceAt(RELEASE_TIME), announceAt(RELEASE_TIME)]);

  expect(await fetchNotifications(member)).toHaveLength(1);
});

test('notifies a member who favorited only the album', async () => {
  const album = await createAlbum(server, { releaseDate: RELEASE_DATE });
  const member = await createFollower(server, { album });

  await announceAt(RELEASE_TIME);

  expect(await fetchNotifications(member)).toHaveLength(1);
});

test('notifies on publication of an album released last week', async () => {
  const { member } = await createFollowedAlbum({ releaseDate: '2027-05-07' });

  expect(await fetchNotifications(member)).toHaveLength(1);
});

test.each([{ releaseDate: '2019-03-01' }, { published: false }])(
  'does not notify of an album with %j',
  async fields => {
    const { member } = await createFollowedAlbum(fields);

    expect(await fetchNotifications(member)).toEqual([]);
  },
);

test('does not notify again of a republished album', async () => {
  const { member, album } = await createFollowedAlbum();
  await setPublished(server, 'albums', album, false);

  await setPublished(server, 'albums', album, true);

  expect(await fetchNotifications(member)).toHaveLength(1);
});

test('notifies once a member who favorited both artists of a split release', async () => {
  const artist = await createArtist(server);
  const otherArtist = await createArtist(server, { name: 'Night Bus' });
  const member = await createFollower(server, { artist: [artist, otherArtist] });

  await createAlbum(server, {
    releaseType: 'ep',
    artistId: artist.id,
    additionalArtistIds: [otherArtist.id],
  });

  expect(await fetchNotifications(member)).toMatchObject([
    { body: 'New EP from Paper Harbor and Night Bus, out now.' },
  ]);
});

test('notifies a follower of an additional artist', async () => {
  const artist = await createArtist(server, { name: 'Night Bus' });
  const member = await createFollower(server, { artist });

  await createAlbum(server, { additionalArtistIds: [artist.id] });

  expect(await fetchNotifications(member)).toHaveLength(1);
});

test('notifies a member with newsOptIn of a news item', async () => {
  const member = await server.createMember({ newsOptIn: true });

  const { id, title, summary } = await createNewsItem(server);

  expect(await fetchNotifications(member)).toMatchObject([
    { kind: 'news', title, body: summary, subjectType: 'news', subjectId: id },
  ]);
});

test('does not notify a member without newsOptIn', async () => {
  const member = await server.createMember({ newsOptIn: false });

  await createNewsItem(server);

  expect(await fetchNotifications(member)).toEqual([]);
});

test.each([
  { published: false },
  { publishedAt: '2019-03-01T12:00:00Z' },
  { publishedAt: RELEASE_TIME },
])('does not notify on saving a news item with %j', async fields => {
  const member = await server.createMember({ newsOptIn: true });

  await createNewsItem(server, fields);

  expect(await fetchNotifications(member)).toEqual([]);
});

test('notifies of a postdated news item at its publishedAt', async () => {
  const member = await server.createMember({ newsOptIn: true });
  await createNewsItem(server, { publishedAt: RELEASE_TIME });

  await announceAt(RELEASE_TIME);

  expect(await fetchNotifications(member)).toHaveLength(1);
});

test('does not notify again of a republished news item', async () => {
  const member = await server.createMember({ newsOptIn: true });
  const newsItem = await createNewsItem(server);
  await setPublished(server, 'news', newsItem, false);

  await setPublished(server, 'news', newsItem, true);

  expect(await fetchNotifications(member)).toHaveLength(1);
});

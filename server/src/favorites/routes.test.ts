import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createAlbum,
  createArtist,
  createPerformance,
  createVenue,
  setPublished,
} from '../../test/catalogFixtures.ts';
import { countStatuses, fetchAllItems } from '../../test/requests.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
let member;

beforeEach(async () => {
  member = await server.createMember();
});

async function fetchTargetIds(client) {
  return (await fetchAllItems(client, '/favorites')).map(favorite => favorite.targetId);
}

async function createFavoriteArtist() {
  const artist = await createArtist(server);
  await member.put(`/favorites/artist/${artist.id}`).expect(204);
  return artist;
}

describe.each([
  ['artist', createArtist],
  ['performance', createPerformance],
  ['venue', createVenue],
  ['album', createAlbum],
])('a favorite %s', (targetType, createTarget) => {
  test('is listed with its target', async () => {
    const { id, updatedAt } = await createTarget(server);

    await member.put(`/favorites/${targetType}/${id}`).expect(204);

    expect(await fetchAllItems(member, '/favorites')).toMatchObject([
      { targetType, targetId: id, target: { id, updatedAt } },
    ]);
  });

  test('is refused for a draft', async () => {
    const { id } = await createTarget(server, { published: false });

    await member.put(`/favorites/${targetType}/${id}`).expect(422);
  });

  test('is omitted while its target is unpublished', async () => {
    const target = await createTarget(server);
    await member.put(`/favorites/${targetType}/${target.id}`).expect(204);

    await setPublished(server, `${targetType}s`, target, false);

    expect(await fetchTargetIds(member)).toEqual([]);
  });
});

test('lists a favorite again when its target is republished', async () => {
  const artist = await createFavoriteArtist();
  await setPublished(server, 'artists', artist, false);

  await setPublished(server, 'artists', artist, true);

  expect(await fetchTargetIds(member)).toEqual([artist.id]);
});

test('refuses a missing target', async () => {
  const response = await member.put(`/favorites/performance/${randomUUID()}`).expect(422);

  expect(response.body.message).toContain('That show is no longer listed');
});

test('refuses the id of another target type', async () => {
  const artist = await createArtist(server);

  await member.put(`/favorites/venue/${artist.id}`).expect(422);
});

test('accepts concurrent PUTs of one favorite', async () => {
  const { id } = await createArtist(server);

  expect(await countStatuses(5, () => member.put(`/favorites/artist/${id}`))).toEqual({ 204: 5 });
});

test('accepts a replayed PUT after the target is unpublished', async () => {
  const artist = await createFavoriteArtist();
  await setPublished(server, 'artists', artist, false);

  await member.put(`/favorites/artist/${artist.id}`).expect(204);
});

test('deletes only the requested favorite', async () => {
  const deletedArtist = await createFavoriteArtist();
  const remainingArtist = await createFavoriteArtist();

  await member.delete(`/favorites/artist/${deletedArtist.id}`).expect(204);

  expect(await fetchTargetIds(member)).toEqual([remainingArtist.id]);
});

test('accepts a DELETE of a missing favorite', async () => {
  await member.delete(`/favorites/artist/${randomUUID()}`).expect(204);
});

test('pages through favorites with the same createdAt', async () => {
  const artists = [await createFavoriteArtist(), await createFavoriteArtist()];

  expect((await fetchTargetIds(member)).sort()).toEqual(artists.map(artist => artist.id).sort());
});

test('does not count a hidden favorite against the page limit', async () => {
  const visibleArtist = await createFavoriteArtist();
  server.now = addMinutes(server.now, 1);
  await setPublished(server, 'artists', await createFavoriteArtist(), false);

  const response = await member.get('/favorites').query({ limit: 1 });

  expect(response.body.items).toMatchObject([{ targetId: visibleArtist.id }]);
});

test('does not list the favorites of another member', async () => {
  await createFavoriteArtist();

  expect(await fetchTargetIds(await server.createMember())).toEqual([]);
});

test('does not delete the favorite of another member', async () => {
  const artist = await createFavoriteArtist();
  const otherMember = await server.createMember();

  await otherMember.delete(`/favorites/artist/${artist.id}`).expect(204);

  expect(await fetchTargetIds(member)).toEqual([artist.id]);
});

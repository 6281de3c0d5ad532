import { expect, test } from 'vitest';
import {
  buildSlotInput,
  createAlbum,
  createArtist,
  createPerformance,
  createSetlist,
  createVenue,
  setPublished,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { rotateCatalogEpoch } from '../catalog/catalogVersion.ts';

const server = useTestServer();

async function fetchSyncPage(query = {}) {
  return (await server.guest.get('/catalog/changes').query(query).expect(200)).body;
}

test('sends an artist as a summary on the first sync', async () => {
  const { bio, members, ...summary } = await createArtist(server, { bio: 'From the docks.' });

  const page = await fetchSyncPage();

  expect(page.changes.artists).toEqual([summary]);
});

test('sends only what changed after the cursor', async () => {
  const artist = await createArtist(server);
  await createArtist(server, { name: 'Tin Lantern' });
  const { cursor } = await fetchSyncPage();
  await updateEntity(server, 'artists', artist, { name: 'Paper Harbour' });

  const page = await fetchSyncPage({ cursor });

  expect(page.changes.artists).toMatchObject([{ name: 'Paper Harbour' }]);
});

test('answers a no-change sync in under 300 bytes', async () => {
  await createArtist(server);
  const { cursor } = await fetchSyncPage();

  const response = await server.guest.get('/catalog/changes').query({ cursor });

  expect(response.text.length).toBeLessThan(300);
});

test('sends a deleted entity as a deletion', async () => {
  const album = await createAlbum(server);
  const { cursor } = await fetchSyncPage();
  await server.editor.delete(`/editor/albums/${album.id}`).expect(204);

  const page = await fetchSyncPage({ cursor });

  expect(page.changes.deletions).toEqual([{ entityType: 'album', id: album.id }]);
});

test('sends the performances of an unpublished venue as deletions', async () => {
  const venue = await createVenue(server);
  const performance = await createPerformance(server, { venueId: venue.id });
  const { cursor } = await fetchSyncPage();
  await setPublished(server, 'venues', venue, false);

  const page = await fetchSyncPage({ cursor });

  expect(page.changes.deletions).toContainEqual({ entityType: 'performance', id: performance.id });
});

test('resends a performance when a lineup artist is published', async () => {
  const artist = await createArtist(server, { published: false });
  await createPerformance(server, { lineup: [buildSlotInput(artist)] });
  const { cursor } = await fetchSyncPage();
  await setPublished(server, 'artists', artist, true);

  const page = await fetchSyncPage({ cursor });

  expect(page.changes.performances[0].lineup).toMatchObject([{ artistId: artist.id }]);
});

test('resends a performance when its setlist is deleted', async () => {
  const setlist = await createSetlist(server);
  const { cursor } = await fetchSyncPage();
  await server.editor.delete(`/editor/setlists/${setlist.id}`).expect(204);

  const page = await fetchSyncPage({ cursor });

  expect(page.changes.performances).toMatchObject([
    { id: setlist.performanceId, hasSetlist: false },
  ]);
});

test('leaves albums older than 120 days out', async () => {
  await createAlbum(server, { releaseDate: '2027-01-13' });
  await createAlbum(server, { releaseDate: '2027-01-14' });

  const page = await fetchSyncPage();

  expect(page.changes.albums).toMatchObject([{ releaseDate: '2027-01-14' }]);
});

test('sends no deletion from before a paged first sync began', async () => {
  await createArtist(server);
  await createArtist(server, { published: false });
  const { cursor } = await fetchSyncPage({ limit: 1 });

  const page = await fetchSyncPage({ cursor, limit: 1 });

  expect(page).toMatchObject({ hasMore: false, changes: { artists: [], deletions: [] } });
});

test('restarts from the beginning after the epoch rotates', async () => {
  const artist = await createArtist(server);
  const { cursor } = await fetchSyncPage();
  await rotateCatalogEpoch(server.database);

  const page = await fetchSyncPage({ cursor });

  expect(page).toMatchObject({ isReset: true, changes: { artists: [{ id: artist.id }] } });
});

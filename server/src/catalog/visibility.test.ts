import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildFestivalSlotInput,
  buildSlotInput,
  createAlbum,
  createArtist,
  createFestival,
  createFestivalDay,
  createNewsItem,
  createPerformance,
  createSetlist,
  createVenue,
  setPublished,
  updateEntity,
} from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { routes } from '../routes.ts';

const server = useTestServer();
let catalog;

/** Every searchable name contains an "e", so that one search returns them all. */
async function createCatalog() {
  const artist = await createArtist(server, { name: 'Paper Harbor' });
  const supportArtist = await createArtist(server, { name: 'Zephyr', genre: 'Zydeco' });
  const venue = await createVenue(server, { name: 'Club Meridian' });
  const festivalVenue = await createVenue(server, { name: 'Riverside Park' });
  const album = await createAlbum(server, {
    artistId: artist.id,
    additionalArtistIds: [supportArtist.id],
  });
  const gig = await createPerformance(server, {
    title: 'Late Session',
    venueId: venue.id,
    lineup: [buildSlotInput(artist), buildSlotInput(supportArtist)],
  });
  const setlist = await createSetlist(server, { artistId: artist.id, performanceId: gig.id });
  const festival = await createFestival(server, { venueId: festivalVenue.id });
  const day = await createFestivalDay(server, festival, [buildFestivalSlotInput(artist)]);
  const entities = {
    artist,
    supportArtist,
    venue,
    festivalVenue,
    album,
    gig,
    setlist,
    festival,
    day,
  };
  const news = await createNewsItem(server, {
    relatedIds: Object.values(entities).map(entity => entity.id),
  });
  const [slot, supportSlot] = gig.lineup;
  return { ...entities, news, slot, supportSlot, daySlot: day.lineup[0] };
}

beforeEach(async () => {
  catalog = await createCatalog();
});

async function fetchBody(path, query = {}) {
  return (await server.guest.get(path).query(query).expect(200)).body;
}

/** Returns the responses of every public catalog route, for every id in the catalog, as one text. */
async function fetchPublicText() {
  const paths = routes
    .filter(route => route.permission === 'guest' && route.isCached)
    .flatMap(route => Object.values(catalog).map(({ id }) => route.path.replace('{id}', id)));
  const responses = await Promise.all(
    [...new Set(paths)].map(path => server.guest.get(path).query({ q: 'e' })),
  );
  expect(responses.filter(({ status }) => status !== 200 && status !== 404)).toEqual([]);
  return responses.map(response => response.text).join('\n');
}

function listAbsentKeys(text) {
  return Object.keys(catalog).filter(key => !text.includes(catalog[key].id));
}

test('shows every entity of a published catalog', async () => {
  expect(listAbsentKeys(await fetchPublicText())).toEqual([]);
});

describe.each([
  ['artist', 'artists', ['album', 'setlist', 'slot', 'daySlot']],
  ['supportArtist', 'artists', ['supportSlot']],
  ['venue', 'venues', ['gig', 'setlist', 'slot', 'supportSlot']],
  ['festivalVenue', 'venues', ['festival', 'day', 'daySlot']],
  ['album', 'albums', []],
  ['gig', 'performances', ['setlist', 'slot', 'supportSlot']],
  ['setlist', 'setlists', []],
  ['festival', 'festivals', ['day', 'daySlot']],
  ['day', 'performances', ['daySlot']],
  ['news', 'news', []],
])('a draft %s', (key, path, dependentKeys) => {
  const hiddenKeys = [key, ...dependentKeys];

  test('is absent from every public route, with its dependents and nothing else', async () => {
    await setPublished(server, path, catalog[key], false);

    expect(listAbsentKeys(await fetchPublicText())).toEqual(hiddenKeys);
  });

  test('reaches a synced phone only as a deletion', async () => {
    const { cursor } = await fetchBody('/catalog/changes');
    await setPublished(server, path, catalog[key], false);

    const { deletions, ...entities } = (await fetchBody('/catalog/changes', { cursor })).changes;

    expect(deletions.map(deletion => deletion.id)).toContain(catalog[key].id);
    expect(listAbsentKeys(JSON.stringify(entities))).toEqual(expect.arrayContaining(hiddenKeys));
  });
});

test.each([
  ['/albums', 'artistId', 'id'],
  ['/albums', 'q', 'name'],
  ['/albums', 'genre', 'genre'],
  ['/performances', 'artistId', 'id'],
])('a draft artist stops matching %s?%s=', async (path, parameter, field) => {
  const query = { [parameter]: catalog.supportArtist[field] };
  expect((await fetchBody(path, query)).items).toHaveLength(1);

  await setPublished(server, 'artists', catalog.supportArtist, false);

  expect((await fetchBody(path, query)).items).toEqual([]);
});

test.each([
  ['supportArtist', 'zephyr', 'artists'],
  ['supportArtist', 'zephir', 'artists'],
  ['venue', 'meridian', 'venues'],
  ['gig', 'session', 'performances'],
  ['festival', 'low sun', 'festivals'],
])('a draft %s stops matching a search for %s', async (key, q, path) => {
  expect((await fetchBody('/search', { q })).performances).toHaveLength(1);

  await setPublished(server, path, catalog[key], false);

  expect(await fetchBody('/search', { q })).toEqual({ performances: [], artists: [], venues: [] });
});

test.each([
  ['setlist', 'setlists'],
  ['artist', 'artists'],
])('a draft %s clears hasSetlist', async (key, path) => {
  const gigPath = `/performances/${catalog.gig.id}`;
  expect((await fetchBody(gigPath)).hasSetlist).toBe(true);

  await setPublished(server, path, catalog[key], false);

  expect((await fetchBody(gigPath)).hasSetlist).toBe(false);
});

test('hides a draft from an editor on a public route, whose response is shared', async () => {
  await setPublished(server, 'artists', catalog.artist, false);

  const response = await server.editor.get(`/artists/${catalog.artist.id}`);

  expect(response.status).toBe(404);
});

test('syncs hasSetlist when the artist of a setlist, who has no slot, becomes a draft', async () => {
  const { supportArtist, day } = catalog;
  await createSetlist(server, { artistId: supportArtist.id, performanceId: day.id });
  const { cursor } = await fetchBody('/catalog/changes');

  await setPublished(server, 'artists', supportArtist, false);

  const { changes } = await fetchBody('/catalog/changes', { cursor });
  expect(changes.performances).toContainEqual(
    expect.objectContaining({ id: day.id, hasSetlist: false }),
  );
});

test('lists under updatedSince an album that became visible through its artist', async () => {
  const { body: draft } = await setPublished(server, 'artists', catalog.artist, false);

  await setPublished(server, 'artists', catalog.artist, true);

  const { items } = await fetchBody('/albums', { updatedSince: draft.updatedAt });
  expect(items).toMatchObject([{ id: catalog.album.id }]);
});

test('syncs both performances when a setlist moves between them', async () => {
  const { setlist, gig, day } = catalog;
  const { cursor } = await fetchBody('/catalog/changes');

  await updateEntity(server, 'setlists', setlist, { performanceId: day.id }).expect(200);

  const { performances } = (await fetchBody('/catalog/changes', { cursor })).changes;
  expect(Object.fromEntries(performances.map(({ id, hasSetlist }) => [id, hasSetlist]))).toEqual({
    [gig.id]: false,
    [day.id]: true,
  });
});

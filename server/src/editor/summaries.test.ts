import { expect, test } from 'vitest';
import {
  buildSlotInput,
  createAlbum,
  createArtist,
  createFestival,
  createFestivalDay,
  createPerformance,
  createSetlist,
  createVenue,
} from '../../test/catalogFixtures.ts';
import { fetchAllItems } from '../../test/requests.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function listSummaries(query) {
  return (await server.editor.get('/editor/summaries').query(query).expect(200)).body.items;
}

async function createHiddenAlbum() {
  const artist = await createArtist(server, { name: 'Ada Fern', published: false });
  return createAlbum(server, { title: 'Weeds', artistId: artist.id });
}

test('summarizes a show with its venue’s name and time zone', async () => {
  const venue = await createVenue(server, { timeZone: 'Asia/Seoul' });
  const { startAt } = await createPerformance(server, { venueId: venue.id });

  expect(await listSummaries({ entityType: 'performance' })).toMatchObject([
    { subtitle: 'Club Meridian', timeZone: 'Asia/Seoul', startAt, hiddenBy: [] },
  ]);
});

test('pages through summaries, last edited first', async () => {
  await createArtist(server, { name: 'First' });
  await createArtist(server, { name: 'Second' });

  const summaries = await fetchAllItems(server.editor, '/editor/summaries?entityType=artist');

  expect(summaries).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

test('lists only drafts under the draft filter', async () => {
  await createAlbum(server);
  await createAlbum(server, { title: 'Demos', published: false });

  expect(await listSummaries({ entityType: 'album', visibility: 'draft' })).toMatchObject([
    { title: 'Demos', startDate: '2027-05-07' },
  ]);
});

test('lists a hidden album with the draft that hides it', async () => {
  await createAlbum(server);
  await createHiddenAlbum();

  expect(await listSummaries({ entityType: 'album', visibility: 'hidden' })).toMatchObject([
    { title: 'Weeds', hiddenBy: [{ entityType: 'artist', title: 'Ada Fern' }] },
  ]);
});

test('names the draft venue that hides a setlist through its show', async () => {
  const venue = await createVenue(server, { published: false });
  const performance = await createPerformance(server, { venueId: venue.id });
  await createSetlist(server, { performanceId: performance.id });

  expect(await listSummaries({ entityType: 'setlist' })).toMatchObject([
    { hiddenBy: [{ id: venue.id }] },
  ]);
});

test('finds an album by the name of its draft artist', async () => {
  await createHiddenAlbum();

  expect(await listSummaries({ entityType: 'album', q: 'fern' })).toHaveLength(1);
});

test('lists the days of one festival', async () => {
  const festival = await createFestival(server);
  const day = await createFestivalDay(server, festival, []);
  await createPerformance(server);

  expect(await listSummaries({ entityType: 'performance', festivalId: festival.id })).toMatchObject(
    [{ id: day.id }],
  );
});

test('returns a show’s draft artist among its references', async () => {
  const artist = await createArtist(server, { published: false });
  const performance = await createPerformance(server, { lineup: [buildSlotInput(artist)] });

  const { body } = await server.editor.get(`/editor/performances/${performance.id}/detail`);

  expect(body).toMatchObject({
    entity: performance,
    summary: { draftPartCount: 1 },
    references: [{ title: 'Paper Harbor', published: false }, { title: 'Club Meridian' }],
  });
});

test('counts drafts and hidden entities separately', async () => {
  await createHiddenAlbum();
  await createAlbum(server, { published: false });
  await createAlbum(server);

  const { body } = await server.editor.get('/editor/overview');

  expect(body.counts).toContainEqual({
    entityType: 'album',
    totalCount: 3,
    draftCount: 1,
    hiddenCount: 1,
  });
});

test('finds an artist whose name is spelled differently', async () => {
  await createArtist(server, { name: 'Paper Harbor', published: false });
  await createArtist(server, { name: 'Ada Fern' });

  const { body } = await server.editor
    .get('/editor/similar')
    .query({ entityType: 'artist', title: 'The Paper Harbour' });

  expect(body).toMatchObject([{ title: 'Paper Harbor' }]);
});

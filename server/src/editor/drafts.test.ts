import { expect, test } from 'vitest';
import { createArtist, createFestival } from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function createDraftFestivalWithSet() {
  const festival = await createFestival(server, { published: false });
  await server.editor
    .post(`/editor/festivals/${festival.id}/timetable-import`)
    .send({ timetableText: 'artist,stage,day,start,end\nAda Fern,River,Friday,19:00,20:00' })
    .expect(200);
  return festival;
}

async function listBlockingDrafts(festival) {
  const query = { entityType: 'festival', id: festival.id };
  return (await server.editor.get('/editor/blocking-drafts').query(query).expect(200)).body;
}

function publishEntities(entities) {
  const ids = entities.map(entity => entity.id);
  return server.editor.post('/editor/publications').send({ ids }).expect(204);
}

test('lists a festival’s draft days and artists', async () => {
  const festival = await createDraftFestivalWithSet();

  expect(await listBlockingDrafts(festival)).toMatchObject([
    { entityType: 'artist', title: 'Ada Fern' },
    { entityType: 'performance', title: 'Low Sun: Friday' },
  ]);
});

test('shows guests the timetable of a festival that is published with its drafts', async () => {
  const festival = await createDraftFestivalWithSet();

  await publishEntities([festival, ...(await listBlockingDrafts(festival))]);

  const { body } = await server.guest.get('/performances').query({ festivalId: festival.id });
  expect(body.items).toMatchObject([{ lineup: [{ stage: 'River' }] }]);
});

test('leaves an entity that is already published unchanged', async () => {
  const artist = await createArtist(server);

  await publishEntities([artist]);

  expect((await server.editor.get(`/editor/artists/${artist.id}`)).body).toEqual(artist);
});

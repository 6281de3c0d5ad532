import { expect, test } from 'vitest';
import { createAlbum, createArtist } from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

test('returns 409 for a save that is based on an older version', async () => {
  const artist = await createArtist(server);
  await server.editor
    .put(`/editor/artists/${artist.id}`)
    .send({ ...artist, genre: 'Folk' })
    .expect(200);

  const response = await server.editor
    .put(`/editor/artists/${artist.id}`)
    .send({ ...artist, genre: 'Punk' });

  expect(response).toMatchObject({ status: 409, body: { code: 'stale_update' } });
});

test('refuses to delete an artist and names the album that uses it', async () => {
  const album = await createAlbum(server, { title: 'Slow Ferry' });

  const response = await server.editor.delete(`/editor/artists/${album.artistId}`);

  expect(response).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('“Slow Ferry”') },
  });
});

test('reports a reference to a missing entity on its field', async () => {
  const response = await server.editor
    .post('/editor/albums')
    .send({ title: 'Weeds', releaseDate: '2027-05-01', artistId: crypto.randomUUID() });

  expect(response.body.fieldErrors).toEqual({
    artistId: 'This no longer exists. Choose another one.',
  });
});

test('creates an entity as a draft by default', async () => {
  const response = await server.editor.post('/editor/artists').send({ name: 'Ada Fern' });

  expect(response.body.published).toBe(false);
});

test('names a dependent once that refers to the artist twice', async () => {
  const { id } = await createArtist(server);
  await createAlbum(server, { title: 'Slow Ferry', artistId: id, additionalArtistIds: [id, id] });

  const response = await server.editor.delete(`/editor/artists/${id}`);

  expect(response.body.message).toBe('This is used by “Slow Ferry”. Remove it there first.');
});

test('creates one entity for a repeated POST with the same creationId', async () => {
  const creationId = crypto.randomUUID();
  await createArtist(server, { creationId, name: 'Ada Fren' });

  await createArtist(server, { creationId, name: 'Ada Fern' });

  expect((await server.guest.get('/artists')).body.items).toMatchObject([{ name: 'Ada Fern' }]);
});

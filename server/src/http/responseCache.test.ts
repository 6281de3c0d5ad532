import { expect, test } from 'vitest';
import { createArtist, setPublished } from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

test('returns 304 for a matching ETag', async () => {
  const { headers } = await server.guest.get('/artists');

  const response = await server.guest.get('/artists').set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});

test('stops serving a cached entity as soon as it is unpublished', async () => {
  const artist = await createArtist(server);
  await server.guest.get(`/artists/${artist.id}`).expect(200);
  await setPublished(server, 'artists', artist, false);

  const response = await server.guest.get(`/artists/${artist.id}`);

  expect(response.status).toBe(404);
});

test('sends an uncompressed body to a client that does not accept gzip', async () => {
  const response = await server.guest.get('/artists').set('Accept-Encoding', 'identity');

  expect(response.headers['content-encoding']).toBeUndefined();
  expect(response.body).toEqual({ items: [], nextCursor: null });
});

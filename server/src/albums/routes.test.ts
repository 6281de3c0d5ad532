import { expect, test } from 'vitest';
import { createAlbum, createArtist } from '../../test/catalogFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function fetchTitles(query) {
  const response = await server.guest.get('/albums').query(query).expect(200);
  return response.body.items.map(album => album.title);
}

test('pages albums newest first', async () => {
  await createAlbum(server, { title: 'Oldest', releaseDate: '2019-01-01' });
  await createAlbum(server, { title: 'Newest', releaseDate: '2027-05-01' });
  await createAlbum(server, { title: 'Middle', releaseDate: '2024-01-01' });

  const firstPage = await server.guest.get('/albums').query({ limit: 2 });

  expect(firstPage.body.items).toMatchObject([{ title: 'Newest' }, { title: 'Middle' }]);
  expect(await fetchTitles({ cursor: firstPage.body.nextCursor })).toEqual(['Oldest']);
});

test('returns the release date as it was entered', async () => {
  const album = await createAlbum(server, { releaseDate: '2027-01-01' });

  const response = await server.guest.get(`/albums/${album.id}`);

  expect(response.body.releaseDate).toBe('2027-01-01');
});

test('lists a split release under its additional artist', async () => {
  const artist = await createArtist(server, { name: 'Tin Lantern' });
  await createAlbum(server, { title: 'Split', additionalArtistIds: [artist.id] });
  await createAlbum(server, { title: 'Solo' });

  expect(await fetchTitles({ artistId: artist.id })).toEqual(['Split']);
});

test('lists a split release once when both artists are requested', async () => {
  const artist = await createArtist(server, { name: 'Tin Lantern' });
  const album = await createAlbum(server, { title: 'Split', additionalArtistIds: [artist.id] });

  expect(await fetchTitles({ artistId: [artist.id, album.artistId] })).toEqual(['Split']);
});

test.each([
  ['title', 'room'],
  ['artist', 'sorlandet'],
  ['track', "it's late"],
])('finds an album by %s', async (_field, q) => {
  const artist = await createArtist(server, { name: 'Sørlandet' });
  await createAlbum(server, {
    title: 'Room Tone',
    artistId: artist.id,
    tracks: [{ no: 1, title: 'It’s Late' }],
  });
  await createAlbum(server, { title: 'Weeds' });

  expect(await fetchTitles({ q })).toEqual(['Room Tone']);
});

test('treats a percent sign in q as text', async () => {
  await createAlbum(server, { title: '100% Rain' });
  await createAlbum(server, { title: 'Weeds' });

  expect(await fetchTitles({ q: '%' })).toEqual(['100% Rain']);
});

test('filters by genre', async () => {
  const artist = await createArtist(server, { genre: 'Folk' });
  await createAlbum(server, { title: 'Weeds', artistId: artist.id });
  await createAlbum(server);

  expect(await fetchTitles({ genre: 'Folk' })).toEqual(['Weeds']);
});

test('filters by release type', async () => {
  await createAlbum(server, { title: 'Afterimage', releaseType: 'ep' });
  await createAlbum(server);

  expect(await fetchTitles({ releaseType: 'ep' })).toEqual(['Afterimage']);
});

test('filters by updatedSince', async () => {
  const earlierAlbum = await createAlbum(server);
  await createAlbum(server, { title: 'Later' });

  expect(await fetchTitles({ updatedSince: earlierAlbum.updatedAt })).toEqual(['Later']);
});

test('refuses a javascript: streaming link', async () => {
  const album = await createAlbum(server);

  const response = await server.editor
    .post('/editor/albums')
    .send({ ...album, links: [{ label: 'Listen', url: 'javascript:alert(1)' }] });

  expect(response.body.fieldErrors).toEqual({
    'links.0.url': 'Enter a web address, like https://example.com',
  });
});

test('matches nothing for a query that normalizes to empty text', async () => {
  await createAlbum(server);

  expect(await fetchTitles({ q: '’' })).toEqual([]);
});

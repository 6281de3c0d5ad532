import { TEST_LOGINS } from '../testLogins';
import { createSampleApi } from './createSampleApi';

const NOW = new Date('2027-05-14T18:45:00Z');

let api;

beforeEach(() => {
  api = createSampleApi(() => NOW);
});

function sendRequest(method, url, options = {}) {
  const [path, queryText] = url.split('?');
  return api.handleRequest({ method, path, query: new URLSearchParams(queryText), ...options });
}

function createToken(login) {
  return sendRequest('POST', '/auth/login', { body: login }).body.token;
}

function getTitles(entities) {
  return entities.map(entity => entity.title);
}

test('continues a list from its cursor', () => {
  const { nextCursor } = sendRequest('GET', '/albums?q=paper harbor&limit=2').body;

  const { body } = sendRequest('GET', `/albums?q=paper harbor&limit=2&cursor=${nextCursor}`);

  expect(body).toMatchObject({ items: [{ title: 'Departures Board' }], nextCursor: null });
});

test('returns 404 for a draft', () => {
  const draft = api.catalog.albums.find(album => !album.published);

  expect(sendRequest('GET', `/albums/${draft.id}`).status).toBe(404);
});

test('syncs only the albums within the window', () => {
  const titles = getTitles(sendRequest('GET', '/catalog/changes').body.changes.albums);

  expect(titles).toContain('Slow Ferry');
  expect(titles).not.toContain('Departures Board');
});

test('syncs an edit of the catalog', () => {
  api.catalog.venues[0].name = 'Club Zenith';

  expect(sendRequest('GET', '/catalog/changes').body.changes.venues[0].name).toBe('Club Zenith');
});

test.each([
  ['sorlandet', 'Sørlandet Mail Boat'],
  ['바다', '푸른바다밴드'],
])('finds an artist by the substring %s', (searchText, name) => {
  expect(sendRequest('GET', `/search?q=${searchText}`).body.artists).toMatchObject([{ name }]);
});

test.each([
  ['/favorites', 15],
  ['/picks', 9],
  ['/tickets', 4],
])('lists the sample member data at %s', (path, expectedCount) => {
  const token = createToken(TEST_LOGINS.member);

  expect(sendRequest('GET', path, { token }).body.items).toHaveLength(expectedCount);
});

test('returns 401 token_expired for an unknown token', () => {
  const response = sendRequest('GET', '/account', { token: 'unknown' });

  expect(response).toMatchObject({ status: 401, body: { code: 'token_expired' } });
});

test('returns 403 to a member on an editor route', () => {
  const token = createToken(TEST_LOGINS.member);

  expect(sendRequest('GET', '/editor/artists', { token }).status).toBe(403);
});

test('serves a created entity once it is published', () => {
  const token = createToken(TEST_LOGINS.editor);
  const { id } = sendRequest('POST', '/editor/artists', { token, body: { name: 'New Act' } }).body;

  sendRequest('PUT', `/editor/artists/${id}/published`, { token, body: { published: true } });

  expect(sendRequest('GET', `/artists/${id}`).body).toMatchObject({ name: 'New Act', members: [] });
});

test('returns 501 for an unsupported route', () => {
  expect(sendRequest('POST', '/auth/oauth').status).toBe(501);
});

import { buildAlbum } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { selectAlbumsById, selectHasCatalog } from '../catalog/catalogSelectors';

const PAGE_COUNT = 3;

let phone;
let store;

// The catalog has three pages of one album each, and every second request is lost.
beforeEach(async () => {
  phone = await createTestPhone();
  phone.network.handleRequest = request => {
    if (phone.network.requests.length % 2 === 0) {
      throw new Error('Connection reset');
    }
    const pageNumber = Number(request.query.get('cursor')) + 1;
    const { body } = phone.server.handleRequest(request);
    const changes = { ...body.changes, albums: [buildAlbum({ id: `album-${pageNumber}` })] };
    const position = {
      cursor: String(pageNumber),
      isReset: pageNumber === 1,
      hasMore: pageNumber < PAGE_COUNT,
    };
    return { status: 200, body: { ...body, ...position, changes } };
  };
  store = await phone.launchStore();
});

test('applies no page of an unfinished sync', () => {
  expect(selectHasCatalog(store.getState())).toBe(false);
});

test('continues after the pages that it has received', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(Object.keys(selectAlbumsById(store.getState()))).toEqual([
    'album-1',
    'album-2',
    'album-3',
  ]);
});

test('requests smaller pages after a failure', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.network.requests.map(request => request.query.get('limit'))).toEqual([
    null,
    null,
    '500',
    '500',
  ]);
});

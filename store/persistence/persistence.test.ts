import { intersection, sumBy } from 'es-toolkit';
import { buildAlbum, buildPerformance, buildTicket } from '../../test/builders';
import { createTestPhone, flushPromises } from '../../test/createTestPhone';
import { selectAlbumsById, selectHasCatalog } from '../catalog/catalogSelectors';
import { toggleFavorite } from '../member/memberThunks';
import { enqueueWrite, selectQueuedWrites } from '../writeQueue/writeQueueSlice';
import { CATALOG_DOCUMENT_NAMES } from './documents';

let phone;
let store;

beforeEach(async () => {
  const albums = [buildAlbum({ description: 'Liner notes. '.repeat(500) })];
  phone = await createTestPhone({
    user: {},
    catalog: { albums, performances: [buildPerformance()] },
  });
  store = await phone.launchStore();
});

async function queueTicketOffline() {
  phone.device.setState({ isOnline: false });
  store.dispatch(enqueueWrite({ kind: 'saveTicket', ticket: buildTicket() }));
  await flushPromises();
}

test('stores no session token', () => {
  expect(JSON.stringify(phone.storageEntries)).not.toContain(phone.device.getState().sessionToken);
});

test('rewrites no catalog document for a favorite', async () => {
  const setMany = jest.spyOn(phone.services.storage, 'setMany');

  store.dispatch(toggleFavorite({ targetType: 'album', target: buildAlbum() }));
  await flushPromises();

  const writtenKeys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
  expect(writtenKeys).toContain('member');
  expect(intersection(writtenKeys, CATALOG_DOCUMENT_NAMES)).toEqual([]);
});

describe.each([
  ['corrupt', entries => (entries['albums/0'] = entries['albums/0'].replace('{', '?'))],
  ['partly written', entries => delete entries['albums/0']],
  ['missing a collection', entries => delete entries.albums],
])('a catalog that is %s', (_damageName, damageEntries) => {
  beforeEach(async () => {
    await queueTicketOffline();
    damageEntries(phone.storageEntries);
    store = await phone.launchStore();
  });

  test('keeps the write queue', () => {
    expect(selectQueuedWrites(store.getState())).toMatchObject([{ kind: 'saveTicket' }]);
  });

  test('starts without a catalog', () => {
    expect(selectHasCatalog(store.getState())).toBe(false);
  });

  test('is stored whole again after a sync', async () => {
    phone.device.setState({ isOnline: true });
    await flushPromises();
    phone.device.setState({ isOnline: false });

    const restartedStore = await phone.launchStore();

    expect(selectAlbumsById(restartedStore.getState())).toHaveProperty('album-1');
  });
});

describe('when storage is full', () => {
  let setMany;

  beforeEach(async () => {
    const getSize = entries => sumBy(Object.values(entries), value => value.length);
    const capacity = getSize(phone.storageEntries);
    setMany = jest.spyOn(phone.services.storage, 'setMany').mockImplementation(async entries => {
      if (getSize({ ...phone.storageEntries, ...entries }) > capacity) {
        throw new Error('database or disk is full');
      }
      Object.assign(phone.storageEntries, entries);
    });
    await queueTicketOffline();
  });

  test('gives up the cache to store a queued write', async () => {
    const restartedStore = await phone.launchStore();

    expect(selectQueuedWrites(restartedStore.getState())).toMatchObject([{ kind: 'saveTicket' }]);
  });

  test('tells the member once', () => {
    expect(phone.errorMessages).toEqual([expect.stringContaining('out of space')]);
  });

  test('stores the catalog again once there is room, with no signal', async () => {
    setMany.mockRestore();
    await jest.advanceTimersByTimeAsync(60_000);

    const restartedStore = await phone.launchStore();

    expect(selectHasCatalog(restartedStore.getState())).toBe(true);
  });
});

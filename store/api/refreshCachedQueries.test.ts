import { buildAlbum, buildArtist, buildPerformance, buildSetlist } from '../../test/builders';
import { createTestPhone, flushPromises } from '../../test/createTestPhone';
import { toggleFavorite } from '../member/memberThunks';
import { requestSync } from '../sync/syncSlice';
import { catalogApi } from './catalogApi';

const NO_CHANGES = {
  artists: [],
  venues: [],
  albums: [],
  performances: [],
  festivals: [],
  news: [],
  deletions: [],
};
const { getArtist, getPerformanceSetlists } = catalogApi.endpoints;

let phone;
let store;
let pendingChanges;

beforeEach(async () => {
  phone = await createTestPhone({
    user: {},
    catalog: { performances: [buildPerformance()], setlists: [buildSetlist()] },
  });
  store = await phone.launchStore();
  pendingChanges = null;
  // Unlike the real server, the in-memory one would answer every sync with a reset.
  phone.network.handleRequest = request => {
    const response = phone.server.handleRequest(request);
    const isSync = request.path === '/catalog/changes';
    return isSync
      ? { ...response, body: { ...response.body, isReset: false, changes: pendingChanges } }
      : response;
  };
  await fetchOnce(getPerformanceSetlists, 'performance-1');
});

async function fetchOnce(endpoint, id) {
  store.dispatch(endpoint.initiate(id, { subscribe: false, forceRefetch: true }));
  await flushPromises();
}

async function syncChanges(changes) {
  pendingChanges = { ...NO_CHANGES, ...changes };
  store.dispatch(requestSync());
  await flushPromises();
}

async function setConnectivity(isOnline) {
  phone.device.setState({ isOnline });
  await flushPromises();
}

const getCachedSetlists = () =>
  getPerformanceSetlists.select('performance-1')(store.getState()).data;
const getCachedArtist = () => getArtist.select('artist-1')(store.getState()).data;

test('keeps a cached result through a reconnect', async () => {
  await setConnectivity(false);
  await setConnectivity(true);

  expect(getCachedSetlists()).toHaveLength(1);
});

test('fetches the cached setlists of a changed performance again', async () => {
  phone.server.catalog.setlists.push(buildSetlist({ id: 'setlist-2' }));

  await syncChanges({ performances: [buildPerformance()] });

  expect(getCachedSetlists()).toHaveLength(2);
});

test('drops a cached result that holds a deleted entity', async () => {
  await syncChanges({ deletions: [{ entityType: 'setlist', id: 'setlist-1' }] });

  expect(getCachedSetlists()).toBeUndefined();
});

test('fetches a result that failed offline after a reconnect', async () => {
  await setConnectivity(false);
  await fetchOnce(getArtist, 'artist-1');

  await setConnectivity(true);

  expect(getCachedArtist()).toMatchObject({ id: 'artist-1' });
});

test('does not bring an unpublished entity back offline', async () => {
  await fetchOnce(getArtist, 'artist-1');
  phone.server.catalog.artists[0].published = false;
  await fetchOnce(getArtist, 'artist-1');

  await setConnectivity(false);
  await fetchOnce(getArtist, 'artist-1');

  expect(getCachedArtist()).toBeNull();
});

test('prefetches a new favorite artist', async () => {
  store.dispatch(toggleFavorite({ targetType: 'artist', target: buildArtist() }));
  await flushPromises();

  expect(getCachedArtist()).toMatchObject({ id: 'artist-1' });
});

test('prefetches the cover of a new album in list size', async () => {
  const prefetchImages = jest.spyOn(phone.services.system, 'prefetchImages');

  await syncChanges({ albums: [buildAlbum({ coverUrl: '/images/cover/detail.webp' })] });

  expect(prefetchImages).toHaveBeenCalledWith(['http://sidestage.test/images/cover/list.webp']);
});

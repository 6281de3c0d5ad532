import { delay } from 'es-toolkit';
import { buildAlbum, buildArtist, TEST_NOW } from '../../test/builders';
import { createTestPhone, flushPromises } from '../../test/createTestPhone';
import { buildNamedSlot } from '../../test/festivalBuilders';
import { launchWithPicks } from '../../test/festivalPhone';
import { selectAlbumsById } from '../catalog/catalogSelectors';
import { selectIsFavorite, selectUser } from '../member/memberSelectors';
import { toggleFavorite } from '../member/memberThunks';
import { signOut } from '../session/sessionThunks';
import { requestSync, selectHasSyncFailed } from './syncSlice';

const artistTarget = { targetType: 'artist', target: buildArtist() };

let phone;
let store;

beforeEach(async () => {
  phone = await createTestPhone({ user: {}, catalog: { albums: [buildAlbum()] } });
  store = await phone.launchStore();
});

/** Starts a sync whose reads are answered at once and arrive a second later. */
async function startSlowSync() {
  phone.network.handleRequest = async request => {
    const response = phone.server.handleRequest(request);
    await delay(request.method === 'GET' ? 1000 : 0);
    return response;
  };
  store.dispatch(requestSync());
  await flushPromises();
}

test('opens the cached catalog while the server never answers', async () => {
  phone.network.handleRequest = () => new Promise(() => undefined);

  const restartedStore = await phone.launchStore();

  expect(selectAlbumsById(restartedStore.getState())).toHaveProperty('album-1');
});

test('gives up on an unanswered sync after 15 seconds', async () => {
  phone.network.handleRequest = () => new Promise(() => undefined);
  store.dispatch(requestSync());

  await jest.advanceTimersByTimeAsync(14_999);
  expect(selectHasSyncFailed(store.getState())).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(selectHasSyncFailed(store.getState())).toBe(true);
});

test.each([
  ['foreground', () => phone.device.foregroundEvents.emit()],
  ['a push', () => phone.device.pushMessages.emit({ id: 'push-1' })],
  ['reconnect', () => [false, true].forEach(isOnline => phone.device.setState({ isOnline }))],
  ['ten minutes in the open app', () => phone.setTime('2027-05-14T18:55:00Z')],
])('syncs on %s', async (_triggerName, triggerSync) => {
  phone.server.catalog.albums.push(buildAlbum({ id: 'album-2' }));

  triggerSync();
  await flushPromises();

  expect(selectAlbumsById(store.getState())).toHaveProperty('album-2');
});

test('syncs from the start when the server refuses the cursor', async () => {
  phone.server.catalog.albums.push(buildAlbum({ id: 'album-2' }));
  phone.network.handleRequest = request =>
    request.query.has('cursor')
      ? { status: 400, body: { code: 'invalid_cursor', message: 'Refresh.' } }
      : phone.server.handleRequest(request);

  store.dispatch(requestSync());
  await flushPromises();

  expect(selectAlbumsById(store.getState())).toHaveProperty('album-2');
});

test('receives a favorite that another phone added', async () => {
  phone.account.favorites.set('artist-1', {
    ...artistTarget,
    targetId: 'artist-1',
    createdAt: TEST_NOW,
  });

  store.dispatch(requestSync());
  await flushPromises();

  expect(selectIsFavorite(store.getState(), 'artist-1')).toBe(true);
});

test('does not undo a write that is acknowledged during a sync', async () => {
  await startSlowSync();

  store.dispatch(toggleFavorite(artistTarget));
  await jest.advanceTimersByTimeAsync(2500);

  expect(selectIsFavorite(store.getState(), 'artist-1')).toBe(true);
});

test('discards member data that arrives after sign-out', async () => {
  await startSlowSync();

  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(2500);

  expect(selectUser(store.getState())).toBeNull();
});

test('syncs the catalog although a member request fails', async () => {
  phone.server.catalog.albums.push(buildAlbum({ id: 'album-2' }));
  phone.network.handleRequest = request =>
    request.path === '/favorites'
      ? Promise.reject(new Error('Connection reset'))
      : phone.server.handleRequest(request);

  store.dispatch(requestSync());
  await flushPromises();

  expect(selectAlbumsById(store.getState())).toHaveProperty('album-2');
});

test('retries a failed sync at the next minute', async () => {
  phone.network.handleRequest = () => Promise.reject(new Error('Connection reset'));
  store.dispatch(requestSync());
  await flushPromises();
  phone.network.handleRequest = phone.server.handleRequest;
  phone.server.catalog.albums.push(buildAlbum({ id: 'album-2' }));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectAlbumsById(store.getState())).toHaveProperty('album-2');
});

test('syncs the catalog although the keychain is unreadable', async () => {
  jest.spyOn(phone.services.tokenStore, 'getToken').mockRejectedValue(new Error('Cannot decrypt'));
  phone.server.catalog.albums.push(buildAlbum({ id: 'album-2' }));

  store.dispatch(requestSync());
  await flushPromises();

  expect(selectAlbumsById(store.getState())).toHaveProperty('album-2');
});

test('keeps reminders when a festival is republished between the two halves of a sync', async () => {
  const festivalPhone = await launchWithPicks([buildNamedSlot('Gulls', '13:30-14:30')]);
  const { network, server } = festivalPhone;
  const scriptedResponses = [{ status: 200, body: { items: [], nextCursor: null } }];
  network.handleRequest = request =>
    (request.path === '/picks' && scriptedResponses.shift()) || server.handleRequest(request);

  await festivalPhone.syncStore();

  expect(festivalPhone.listScheduledNotifications()).toEqual(['Gulls 13:20']);
});

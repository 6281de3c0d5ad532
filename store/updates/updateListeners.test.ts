import { buildUpdate } from '../../test/builders';
import { createTestPhone, flushPromises } from '../../test/createTestPhone';
import { signOut } from '../session/sessionThunks';
import { requestSync } from '../sync/syncSlice';
import { markUpdatesRead, selectFirstUpdatesPage, selectUnreadUpdates } from './updatesSlice';

const laterUpdate = buildUpdate({ id: 'update-2', createdAt: '2027-05-14T18:30:00.000Z' });

let phone, store;

beforeEach(async () => {
  phone = await createTestPhone({ user: {} });
  phone.account.notifications.set('update-1', buildUpdate());
  store = await phone.launchStore();
});

function getUnreadIds() {
  return selectUnreadUpdates(store.getState()).map(update => update.id);
}

async function markReadOfflineAndRestart() {
  phone.device.setState({ isOnline: false });
  store.dispatch(markUpdatesRead());
  store = await phone.launchStore();
}

test('refreshes when a push arrives', async () => {
  phone.account.notifications.set(laterUpdate.id, { ...laterUpdate });

  phone.device.pushMessages.emit({ id: 'push-1', title: '', body: '', url: '' });
  await flushPromises();

  expect(getUnreadIds()).toEqual(['update-2', 'update-1']);
});

test('keeps updates across an offline restart', async () => {
  phone.device.setState({ isOnline: false });

  store = await phone.launchStore();

  expect(getUnreadIds()).toEqual(['update-1']);
});

test('reports read updates to the server', async () => {
  store.dispatch(markUpdatesRead());
  await flushPromises();

  expect(phone.account.notifications.get('update-1').isRead).toBe(true);
});

test('keeps an offline read mark across a restart', async () => {
  await markReadOfflineAndRestart();

  expect(getUnreadIds()).toEqual([]);
});

test('reports an offline read mark on reconnect', async () => {
  await markReadOfflineAndRestart();

  phone.device.setState({ isOnline: true });
  await flushPromises();

  expect(phone.account.notifications.get('update-1').isRead).toBe(true);
});

test('leaves an update unread that was created while the phone was offline', async () => {
  phone.account.notifications.set(laterUpdate.id, { ...laterUpdate });
  await markReadOfflineAndRestart();

  phone.device.setState({ isOnline: true });
  await flushPromises();
  store = await phone.launchStore();

  expect(getUnreadIds()).toEqual(['update-2']);
});

test('clears updates at sign-out', async () => {
  await store.dispatch(signOut());

  expect(selectFirstUpdatesPage(store.getState())).toBeNull();
});

test('discards a response that arrives after sign-out', async () => {
  phone.network.handleRequest = async request => {
    const response = phone.server.handleRequest(request);
    if (request.path === '/notifications') {
      await store.dispatch(signOut());
    }
    return response;
  };

  store.dispatch(requestSync());
  await flushPromises();

  expect(selectFirstUpdatesPage(store.getState())).toBeNull();
});

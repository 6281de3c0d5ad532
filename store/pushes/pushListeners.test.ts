import {
  buildArtist,
  buildPerformance,
  buildTicket,
  buildUpdate,
  buildVenue,
} from '../../test/builders';
import {
  createTestPhone,
  flushPromises,
  interceptNextRequest,
  MEMBER_LOGIN,
} from '../../test/createTestPhone';
import { toggleFavorite } from '../member/memberThunks';
import { signIn, signOut } from '../session/sessionThunks';
import { requestSync } from '../sync/syncSlice';
import { markUpdatesRead } from '../updates/updatesSlice';
import { enqueueWrite } from '../writeQueue/writeQueueSlice';

const NEXT_LOGIN = { ...MEMBER_LOGIN, email: 'next@example.com' };

function getRegisteredUserIds(phone) {
  return [...phone.server.devices.values()];
}

/** Passes the next `method` request for /devices to `handleRequest`. */
function interceptDeviceRequest(phone, method, handleRequest) {
  const isMatch = request => request.method === method && request.path === '/devices';
  interceptNextRequest(phone, isMatch, handleRequest);
}

function delayDeviceRequest(phone, method, delayMs) {
  interceptDeviceRequest(phone, method, async request => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return phone.server.handleRequest(request);
  });
}

describe('registration', () => {
  test('registers a member at launch', async () => {
    const phone = await createTestPhone({ user: {} });

    await phone.launchStore();

    expect(getRegisteredUserIds(phone)).toEqual([phone.account.user.id]);
  });

  test('registers again at each launch', async () => {
    const phone = await createTestPhone({ user: {} });
    await phone.launchStore();
    phone.server.devices.clear();

    await phone.launchStore();

    expect(getRegisteredUserIds(phone)).toEqual([phone.account.user.id]);
  });

  test.each([
    ['a member', {}, 1],
    ['a guest', undefined, 0],
  ])('for %s, does not register on a later sync', async (_title, user, expectedCount) => {
    const phone = await createTestPhone({ user });
    const store = await phone.launchStore();

    store.dispatch(requestSync());
    await flushPromises();

    const deviceRequests = phone.network.requests.filter(({ path }) => path === '/devices');
    expect(deviceRequests).toHaveLength(expectedCount);
  });

  test('registers at sign-in', async () => {
    const phone = await createTestPhone();
    const store = await phone.launchStore();

    await store.dispatch(signIn('/auth/login', MEMBER_LOGIN));
    await flushPromises();

    expect(getRegisteredUserIds(phone)).toEqual([phone.account.user.id]);
  });

  test('retries a failed registration at the next launch', async () => {
    const phone = await createTestPhone({ user: {} });
    interceptDeviceRequest(phone, 'POST', () => ({ status: 503 }));
    await phone.launchStore();
    expect(getRegisteredUserIds(phone)).toEqual([]);

    await phone.launchStore();

    expect(getRegisteredUserIds(phone)).toEqual([phone.account.user.id]);
  });
});

describe('sign-out', () => {
  test('unregisters the device', async () => {
    const phone = await createTestPhone({ user: {} });
    const store = await phone.launchStore();

    await store.dispatch(signOut());
    await flushPromises();

    expect(getRegisteredUserIds(phone)).toEqual([]);
  });

  test('unregisters on reconnect after an offline sign-out and a restart', async () => {
    const phone = await createTestPhone({ user: {} });
    const store = await phone.launchStore();
    phone.device.setState({ isOnline: false });
    await store.dispatch(signOut());
    await phone.launchStore();

    phone.device.setState({ isOnline: true });
    await flushPromises();

    expect(getRegisteredUserIds(phone)).toEqual([]);
  });

  test('unregisters a registration that was still in flight', async () => {
    const phone = await createTestPhone({ user: {} });
    delayDeviceRequest(phone, 'POST', 5000);
    const store = await phone.launchStore();
    // Without its session token the app cannot log out, so the server accepts the late request.
    phone.device.setState({ sessionToken: null });

    await store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(5000);

    expect(getRegisteredUserIds(phone)).toEqual([]);
  });

  test.each([
    ['failed', phone => interceptDeviceRequest(phone, 'DELETE', () => ({ status: 503 }))],
    ['slow', phone => delayDeviceRequest(phone, 'DELETE', 5000)],
  ])(
    'keeps the next member registered after a %s unregistration',
    async (_title, degradeNetwork) => {
      const phone = await createTestPhone({ user: {} });
      const { user: nextUser } = phone.server.registerAccount(NEXT_LOGIN);
      const store = await phone.launchStore();
      degradeNetwork(phone);
      await store.dispatch(signOut());
      await flushPromises();

      await store.dispatch(signIn('/auth/login', NEXT_LOGIN));
      await flushPromises();
      store.dispatch(requestSync());
      await jest.advanceTimersByTimeAsync(5000);

      expect(getRegisteredUserIds(phone)).toEqual([nextUser.id]);
    },
  );
});

describe('notification permission', () => {
  const favoriteArtist = toggleFavorite({ targetType: 'artist', target: buildArtist() });
  const favoriteVenue = toggleFavorite({ targetType: 'venue', target: buildVenue() });
  const saveTicket = enqueueWrite({ kind: 'saveTicket', ticket: buildTicket() });
  const updateAccount = changes => enqueueWrite({ kind: 'updateAccount', changes });

  test.each([
    ['is not requested at launch', [], 0],
    ['is requested at the first favorite only', [favoriteArtist, favoriteVenue], 1],
    ['is requested at the first ticket', [saveTicket], 1],
    ['is requested when the first update is read', [markUpdatesRead()], 1],
    ['is requested again by a toggle', [favoriteArtist, updateAccount({ newsOptIn: true })], 2],
    ['is not requested after opting out', [updateAccount({ pushOptIn: false }), favoriteArtist], 0],
  ])('%s', async (_title, actions, expectedCount) => {
    const phone = await createTestPhone({
      user: {},
      catalog: { performances: [buildPerformance()] },
    });
    phone.account.notifications.set('update-1', buildUpdate());
    const requestPermission = jest.spyOn(phone.services.reminderScheduler, 'requestPermission');
    const store = await phone.launchStore();

    for (const action of actions) {
      store.dispatch(action);
      await flushPromises();
    }

    expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
  });
});

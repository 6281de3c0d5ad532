import axios, { AxiosError } from 'axios';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createFakeDevice } from '../dev/fakes/fakeDevice';
import { createInMemoryApi } from '../dev/inMemoryServer/createInMemoryApi';
import { createStore } from '../store/createStore';
import { buildArtist, buildVenue } from './builders';
import { buildStorageEntries } from './buildStorageEntries';

export const MEMBER_LOGIN = {
  email: 'member@example.com',
  password: 'correct horse',
  displayName: 'Member',
};

/** Lets every request and listener that needs no delay finish. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function createAdapter(network) {
  return async config => {
    const url = new URL(axios.getUri(config));
    const request = {
      method: config.method.toUpperCase(),
      path: url.pathname,
      query: url.searchParams,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    network.requests.push(request);
    const abortPromise = new Promise((_resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new AxiosError('Request aborted')));
    });
    const { status, body } = await Promise.race([network.handleRequest(request), abortPromise]);
    const response = { status, data: body ?? '', headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(
        `Request failed with status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

/**
 * Returns a fake phone that talks to an in-memory `server`. The catalog has the default artist and
 * venue unless `catalog` lists its own. `user` signs MEMBER_LOGIN in, with those fields overridden.
 * Assign `network.handleRequest` to delay, lose or replace responses.
 */
export async function createTestPhone({
  catalog = {},
  user = undefined,
  deviceState = {},
  slices = {},
} = {}) {
  const device = createFakeDevice(deviceState);
  const server = createInMemoryApi(
    { artists: [buildArtist()], venues: [buildVenue()], ...catalog },
    () => new Date(device.getNow()),
  );
  const session = server.registerAccount(MEMBER_LOGIN, user);
  if (user) {
    device.setState({ sessionToken: session.token });
  }
  const network = { requests: [], handleRequest: server.handleRequest };
  const storageEntries = await buildStorageEntries(user && session.user, slices);
  const services = createFakeServices({
    device,
    apiUrl: 'http://sidestage.test',
    adapter: createAdapter(network),
    storageEntries,
  });
  const errorMessages = [];
  let runningStore;

  return {
    device,
    server,
    /** What the server holds for MEMBER_LOGIN. */
    account: server.accounts.get(session.user.id),
    /** What `launchStore`'s store would have shown as toasts. */
    errorMessages,
    network,
    services,
    storageEntries,
    setTime: instant => device.setState({ clockOffsetMs: Date.parse(instant) - Date.now() }),

    /** Launches the app without its screens. Calling it again is a restart. */
    async launchStore() {
      await flushPromises();
      runningStore?.closeStore();
      runningStore = await createStore(services, message => errorMessages.push(message));
      await flushPromises();
      return runningStore;
    },
  };
}

/** Passes the next request that satisfies `isMatch` to `handleRequest` instead of the server. */
export function interceptNextRequest({ network, server }, isMatch, handleRequest) {
  network.handleRequest = request => {
    if (!isMatch(request)) {
      return server.handleRequest(request);
    }
    network.handleRequest = server.handleRequest;
    return handleRequest(request);
  };
}

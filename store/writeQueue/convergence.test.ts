import { delay, mapValues, pick, pickBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildArtist,
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildSlot,
  buildTicket,
  TEST_NOW,
} from '../../test/builders';
import { createTestPhone, flushPromises, MEMBER_LOGIN } from '../../test/createTestPhone';
import { selectIsSessionExpired } from '../session/sessionSlice';
import { signIn } from '../session/sessionThunks';
import { requestSync } from '../sync/syncSlice';
import { enqueueWrite } from './writeQueueSlice';

const IDS = ['a', 'b', 'c'];
const SLOW_RESPONSE_MS = 3000;
const catalog = {
  artists: IDS.map(id => buildArtist({ id })),
  festivals: [buildFestival()],
  performances: [
    buildPerformance(),
    buildFestivalDay({ lineup: IDS.map(id => buildSlot({ id, artistId: id })) }),
  ],
};

const operationArbitrary = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      collection: fc.constantFrom('favorites', 'picks', 'tickets'),
      id: fc.constantFrom(...IDS),
      // Null deletes the entry.
      seatText: fc.option(fc.stringMatching(/^[A-Z][0-9]{2}$/), { freq: 3 }),
    }),
  },
  fc.constantFrom(
    'loseResponse',
    'delayResponse',
    'toggleConnection',
    'restart',
    'expireToken',
    'signIn',
    'sync',
    'wait',
  ),
);

function buildWrite({ collection, id, seatText }) {
  const writesByCollection = {
    favorites: {
      kind: seatText ? 'addFavorite' : 'removeFavorite',
      favorite: {
        targetType: 'artist',
        targetId: id,
        target: buildArtist({ id }),
        createdAt: TEST_NOW,
      },
    },
    picks: {
      kind: seatText ? 'addPick' : 'removePick',
      pick: { lineupSlotId: id, festivalId: 'festival-1', createdAt: TEST_NOW },
    },
    tickets: {
      kind: seatText ? 'saveTicket' : 'deleteTicket',
      ticket: buildTicket({ id, seatText }),
    },
  };
  return writesByCollection[collection];
}

function summarizeData({ favorites, picks, tickets }) {
  return {
    favorites: Object.keys(favorites).sort(),
    picks: Object.keys(picks).sort(),
    tickets: mapValues(tickets, ticket => ticket.seatText),
  };
}

function getExpectedData(operations) {
  const data = { favorites: {}, picks: {}, tickets: {} };
  for (const operation of operations.filter(({ collection }) => collection)) {
    data[operation.collection][operation.id] = operation;
  }
  return summarizeData(
    mapValues(data, entries => pickBy(entries, entry => entry.seatText !== null)),
  );
}

/** Runs `operations`, then lets the phone reconnect, sign in and finish. */
async function runOperations(operations) {
  const phone = await createTestPhone({ catalog, user: {} });
  let store = await phone.launchStore();
  const pendingFaults = [];
  phone.network.handleRequest = async request => {
    const response = phone.server.handleRequest(request);
    await pendingFaults.shift()?.();
    return response;
  };
  const actions = {
    loseResponse: () => pendingFaults.push(() => Promise.reject(new Error('Connection reset'))),
    delayResponse: () => pendingFaults.push(() => delay(SLOW_RESPONSE_MS)),
    toggleConnection: () => phone.device.setState({ isOnline: !phone.device.getState().isOnline }),
    restart: async () => (store = await phone.launchStore()),
    expireToken: () => phone.server.sessions.clear(),
    signIn: () =>
      selectIsSessionExpired(store.getState()) &&
      Promise.allSettled([store.dispatch(signIn('/auth/login', MEMBER_LOGIN)), actions.wait()]),
    sync: () => store.dispatch(requestSync()),
    wait: () => jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS),
  };

  for (const operation of operations) {
    await (operation.collection
      ? store.dispatch(enqueueWrite(buildWrite(operation)))
      : actions[operation]());
    await flushPromises();
  }
  pendingFaults.length = 0;
  phone.device.setState({ isOnline: true });
  for (const name of ['sync', 'wait', 'signIn', 'sync', 'wait']) {
    await actions[name]();
  }
  store.closeStore();
  jest.clearAllTimers();
  return { state: store.getState(), account: phone.account };
}

test(
  'phone and server hold every write once, whatever is lost, restarted or expired',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(operationArbitrary, { minLength: 10, maxLength: 50 }),
        async operations => {
          const { state, account } = await runOperations(operations);

          const {
            favoritesByTargetId: favorites,
            picksBySlotId: picks,
            ticketsById: tickets,
          } = state.member;
          const expectedData = getExpectedData(operations);
          expect({
            phoneData: summarizeData({ favorites, picks, tickets }),
            serverData: summarizeData(
              mapValues(pick(account, ['favorites', 'picks', 'tickets']), entries =>
                Object.fromEntries(entries),
              ),
            ),
            queuedWrites: state.writeQueue.writes,
          }).toEqual({ phoneData: expectedData, serverData: expectedData, queuedWrites: [] });
        },
      ),
      { seed: 20270514, numRuns: 80 },
    ),
  300_000,
);

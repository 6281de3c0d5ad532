import { buildPerformance, buildTicket } from '../../test/builders';
import {
  createTestPhone,
  flushPromises,
  interceptNextRequest,
  MEMBER_LOGIN,
} from '../../test/createTestPhone';
import { selectTickets } from '../member/memberSelectors';
import { selectNotices } from '../noticesSlice';
import { signIn, signOut } from '../session/sessionThunks';
import { selectSignInPrompt } from '../session/signInPromptSlice';
import { enqueueWrite, selectQueuedWrites } from './writeQueueSlice';

const MAX_RETRY_DELAY_MS = 60_000;

let phone;
let store;

beforeEach(async () => {
  phone = await createTestPhone({ user: {}, catalog: { performances: [buildPerformance()] } });
  store = await phone.launchStore();
});

async function saveTickets(...tickets) {
  tickets.forEach(fields =>
    store.dispatch(enqueueWrite({ kind: 'saveTicket', ticket: buildTicket(fields) })),
  );
  await flushPromises();
}

/** Lets `handleWrite` answer the next PUT; the server answers everything else. */
function interceptNextWrite(handleWrite) {
  interceptNextRequest(phone, request => request.method === 'PUT', handleWrite);
}

function getServerTicketIds(account = phone.account) {
  return [...account.tickets.keys()];
}

test('shows a write before the server has it', async () => {
  phone.device.setState({ isOnline: false });

  await saveTickets({ id: 'a' });

  expect(selectTickets(store.getState())).toMatchObject([{ id: 'a' }]);
});

test('sends offline writes in order after a restart and a reconnect', async () => {
  phone.device.setState({ isOnline: false });
  await saveTickets({ id: 'b' }, { id: 'a' });
  await phone.launchStore();

  phone.device.setState({ isOnline: true });
  await flushPromises();

  expect(getServerTicketIds()).toEqual(['b', 'a']);
});

test('keeps one ticket when a response is lost and the write is replayed', async () => {
  interceptNextWrite(request => {
    phone.server.handleRequest(request);
    throw new Error('Connection reset');
  });

  await saveTickets({ id: 'a' });
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getServerTicketIds()).toEqual(['a']);
  expect(selectQueuedWrites(store.getState())).toEqual([]);
});

test.each([
  ['a timeout', () => new Promise(() => undefined)],
  ['429', () => ({ status: 429, body: { code: 'rate_limited', message: 'Slow down.' } })],
  ['503', () => ({ status: 503, body: { code: 'unavailable', message: 'Try later.' } })],
  [
    'a 403 page from a captive portal',
    () => ({ status: 403, body: '<html>Log in to Wi-Fi</html>' }),
  ],
])('retries a write after %s', async (_failureName, handleWrite) => {
  interceptNextWrite(handleWrite);

  await saveTickets({ id: 'a' });
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getServerTicketIds()).toEqual(['a']);
});

describe.each([401, 403, 422])('a write refused with %i', status => {
  beforeEach(async () => {
    interceptNextWrite(() => ({
      status,
      body: { code: 'refused', message: 'That show is gone.' },
    }));
    await saveTickets({ id: 'refused', seatText: 'Row C', bookingNo: 'CM-1' }, { id: 'later' });
  });

  test('is rolled back while later writes proceed', () => {
    expect(selectTickets(store.getState())).toMatchObject([{ id: 'later' }]);
    expect(getServerTicketIds()).toEqual(['later']);
  });

  test('shows the server’s message', () => {
    expect(phone.errorMessages).toEqual(['That show is gone.']);
  });

  test('keeps what was typed in a notice across a restart', async () => {
    const restartedStore = await phone.launchStore();

    expect(selectNotices(restartedStore.getState())).toMatchObject([
      { typedText: 'Seat: Row C\nBooking no.: CM-1' },
    ]);
  });
});

describe('with three writes queued under an expired token', () => {
  const otherLogin = {
    email: 'other@example.com',
    password: 'other password',
    displayName: 'Other',
  };

  async function signInAs(login) {
    await store.dispatch(signIn('/auth/login', login));
    await flushPromises();
  }

  beforeEach(async () => {
    phone.server.sessions.clear();
    await saveTickets({ id: 'a' }, { id: 'b' }, { id: 'c' });
  });

  test('asks the member to sign in', () => {
    expect(selectSignInPrompt(store.getState()).isOpen).toBe(true);
  });

  test('sends all three after sign-in', async () => {
    await signInAs(MEMBER_LOGIN);

    expect(getServerTicketIds()).toEqual(['a', 'b', 'c']);
  });

  test('neither sends nor shows them under another account', async () => {
    const { user } = phone.server.registerAccount(otherLogin);

    await signInAs(otherLogin);

    expect(getServerTicketIds(phone.server.accounts.get(user.id))).toEqual([]);
    expect(selectTickets(store.getState())).toEqual([]);
  });

  test('sends them when their member returns after another account', async () => {
    phone.server.registerAccount(otherLogin);
    await signInAs(otherLogin);
    await store.dispatch(signOut());

    await signInAs(MEMBER_LOGIN);

    expect(getServerTicketIds()).toEqual(['a', 'b', 'c']);
  });
});

import { buildArtist } from '../../test/builders';
import { createTestPhone, flushPromises, MEMBER_LOGIN } from '../../test/createTestPhone';
import { selectFavorites, selectUser } from '../member/memberSelectors';
import { toggleFavorite } from '../member/memberThunks';
import { resumePendingAction, signIn, signOut } from './sessionThunks';
import { dismissSignInPrompt, selectSignInPrompt } from './signInPromptSlice';

const favoriteArtist = toggleFavorite({ targetType: 'artist', target: buildArtist() });

test('runs a guest’s pending action once after sign-in', async () => {
  const phone = await createTestPhone();
  const { dispatch } = await phone.launchStore();
  dispatch(favoriteArtist);

  await dispatch(signIn('/auth/login', MEMBER_LOGIN));
  dispatch(resumePendingAction());
  dispatch(resumePendingAction());
  await flushPromises();

  expect(phone.network.requests.filter(request => request.method === 'PUT')).toMatchObject([
    { path: '/favorites/artist/artist-1' },
  ]);
});

test('discards the pending action when the prompt is dismissed', async () => {
  const phone = await createTestPhone();
  const { dispatch, getState } = await phone.launchStore();
  dispatch(favoriteArtist);
  dispatch(dismissSignInPrompt());

  await dispatch(signIn('/auth/login', MEMBER_LOGIN));
  dispatch(resumePendingAction());

  expect(selectFavorites(getState())).toEqual([]);
});

test('clears member data at an offline sign-out', async () => {
  const phone = await createTestPhone({ user: {}, deviceState: { isOnline: false } });
  const { dispatch } = await phone.launchStore();
  dispatch(favoriteArtist);

  await dispatch(signOut());

  const state = (await phone.launchStore()).getState();
  expect({ user: selectUser(state), favorites: selectFavorites(state) }).toEqual({
    user: null,
    favorites: [],
  });
});

test('ends the server’s session at sign-out', async () => {
  const phone = await createTestPhone({ user: {} });
  const { dispatch } = await phone.launchStore();

  await dispatch(signOut());
  await flushPromises();

  expect(phone.server.sessions.size).toBe(0);
});

test('clears a token that an earlier install left in the keychain', async () => {
  const phone = await createTestPhone({ deviceState: { sessionToken: 'earlier-install' } });

  await phone.launchStore();

  expect(phone.device.getState().sessionToken).toBeNull();
});

describe('with an expired session and a server that cannot be reached', () => {
  let phone;
  let store;

  beforeEach(async () => {
    phone = await createTestPhone({ user: {}, slices: { session: { isExpired: true } } });
    phone.network.handleRequest = () => Promise.reject(new Error('Connection reset'));
    store = await phone.launchStore();
    store.dispatch(favoriteArtist);
  });

  test('queues a write without asking for a sign-in', () => {
    expect(selectFavorites(store.getState())).toHaveLength(1);
  });

  test('asks for a sign-in once the server answers', async () => {
    phone.network.handleRequest = phone.server.handleRequest;

    await jest.advanceTimersByTimeAsync(60_000);

    expect(selectSignInPrompt(store.getState()).isOpen).toBe(true);
  });
});

import { buildArtist } from '../../test/builders';
import { createTestPhone, flushPromises, MEMBER_LOGIN } from '../../test/createTestPhone';
import { selectFavorites, selectUser } from '../member/memberSelectors';
import { toggleFavorite } from '../member/memberThunks';
import { resumePendingAction, signIn, signOut } from './sessionThunks';
import { dismissSignInPrompt } from './signInPromptSlice';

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

import { createTestPhone } from '../../test/createTestPhone';
import { selectUser } from '../member/memberSelectors';
import { selectSignInPrompt } from '../session/signInPromptSlice';
import { deleteAccount } from './accountThunks';

async function launchMemberStore() {
  const phone = await createTestPhone({ user: {} });
  return { phone, store: await phone.launchStore() };
}

test('deletes the account on the server', async () => {
  const { phone, store } = await launchMemberStore();

  await store.dispatch(deleteAccount());

  expect(phone.server.accounts.size).toBe(0);
});

test('signs out after the account is deleted', async () => {
  const { phone, store } = await launchMemberStore();

  await store.dispatch(deleteAccount());

  expect(selectUser(store.getState())).toBeNull();
  expect(phone.device.getState().sessionToken).toBeNull();
});

test('stays signed in when the deletion request fails', async () => {
  const { phone, store } = await launchMemberStore();
  phone.device.setState({ isOnline: false });

  await expect(store.dispatch(deleteAccount())).rejects.toThrow();

  expect(selectUser(store.getState())).not.toBeNull();
});

test('asks for a sign-in when deletion finds the session expired', async () => {
  const { phone, store } = await launchMemberStore();
  phone.server.sessions.clear();

  await expect(store.dispatch(deleteAccount())).rejects.toThrow();

  expect(selectSignInPrompt(store.getState()).isOpen).toBe(true);
});

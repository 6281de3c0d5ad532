import { createTestPhone, flushPromises } from '../../test/createTestPhone';
import { deleteAccount } from '../account/accountThunks';
import { selectIsMember } from '../member/memberSelectors';
import { requestSync } from '../sync/syncSlice';

let phone;
let store;

/** Requests the account's deletion and gets no answer. `handleDeletion` is what the server does. */
async function loseDeletionResponse(handleDeletion) {
  phone = await createTestPhone({ user: {} });
  store = await phone.launchStore();
  phone.network.handleRequest = request => {
    phone.network.handleRequest = phone.server.handleRequest;
    handleDeletion(request);
    throw new Error('Connection reset');
  };
  await expect(store.dispatch(deleteAccount())).rejects.toThrow();
}

async function syncStore() {
  store.dispatch(requestSync());
  await flushPromises();
}

test.each([
  ['the next sync', syncStore],
  ['a second attempt', () => store.dispatch(deleteAccount())],
])('clears an account whose deletion went unanswered at %s', async (_stepName, runStep) => {
  await loseDeletionResponse(request => phone.server.handleRequest(request));

  await runStep();

  expect(selectIsMember(store.getState())).toBe(false);
});

test('keeps the member at a later expiry if the unanswered deletion never arrived', async () => {
  await loseDeletionResponse(() => undefined);
  await syncStore();

  phone.server.sessions.clear();
  await syncStore();

  expect(selectIsMember(store.getState())).toBe(true);
});

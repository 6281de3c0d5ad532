import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { buildFeedbackInput, TEST_EMAIL } from '../../test/accountFixtures.ts';
import { fetchAllItems } from '../../test/requests.ts';
import { TEST_START_TIME, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

function postFeedback(client, fields = {}) {
  return client.post('/feedback').send(buildFeedbackInput(fields));
}

function fetchFeedback() {
  return fetchAllItems(server.editor, '/editor/feedback');
}

test('stores the feedback of a guest', async () => {
  const input = buildFeedbackInput({ id: randomUUID() });

  await postFeedback(server.guest, input).expect(204);

  expect(await fetchFeedback()).toEqual([
    { ...input, userId: null, email: null, createdAt: TEST_START_TIME },
  ]);
});

test('asks a sender with an expired token to sign in, so that consent keeps its address', async () => {
  const response = await postFeedback(server.createClient('revoked-token'));

  expect(response).toMatchObject({ status: 401, body: { code: 'token_expired' } });
});

test('includes the address of a member who consents to contact', async () => {
  const member = await server.createMember({ email: TEST_EMAIL });

  await postFeedback(member, { contactOk: true });

  expect(await fetchFeedback()).toMatchObject([{ userId: member.userId, email: TEST_EMAIL }]);
});

test('omits the address of a member who does not consent to contact', async () => {
  const member = await server.createMember({ email: TEST_EMAIL });

  await postFeedback(member, { contactOk: false });

  expect(await fetchFeedback()).toMatchObject([{ userId: member.userId, email: null }]);
});

test('ignores a request that repeats an id', async () => {
  const id = randomUUID();
  await postFeedback(server.guest, { id, text: 'The first message' });

  await postFeedback(server.guest, { id, text: 'The second message' }).expect(204);

  expect(await fetchFeedback()).toMatchObject([{ text: 'The first message' }]);
});

test.each([
  [9, 422],
  [10, 204],
  [1000, 204],
  [1001, 422],
])('answers text of %i characters with status %i', async (length, expectedStatus) => {
  await postFeedback(server.guest, { text: 'x'.repeat(length) }).expect(expectedStatus);
});

test('pages feedback newest first', async () => {
  await postFeedback(server.guest, { category: 'bug' });
  server.now = addMinutes(server.now, 1);
  await postFeedback(server.guest, { category: 'dataError' });

  expect(await fetchFeedback()).toMatchObject([{ category: 'dataError' }, { category: 'bug' }]);
});

test('refuses to list feedback for a member who is not an editor', async () => {
  const member = await server.createMember();

  await member.get('/editor/feedback').expect(403);
});

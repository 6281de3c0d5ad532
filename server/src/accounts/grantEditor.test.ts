import { expect, test } from 'vitest';
import { TEST_EMAIL } from '../../test/accountFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { grantEditor } from './grantEditor.ts';

const server = useTestServer();

async function fetchEditorFlags(members) {
  const responses = await Promise.all(members.map(member => member.get('/account')));
  return responses.map(response => response.body.isEditor);
}

function createMembers(emails) {
  return Promise.all(emails.map(email => server.createMember({ email })));
}

test('grants to the account of an address in any case', async () => {
  const members = await createMembers([TEST_EMAIL, 'other@example.com']);

  await grantEditor(server.database, TEST_EMAIL.toUpperCase());

  expect(await fetchEditorFlags(members)).toEqual([true, false]);
});

test('reports the usage without an argument', async () => {
  await expect(grantEditor(server.database, undefined)).rejects.toThrow('grant-editor -- EMAIL');
});

test('reports an unknown address', async () => {
  await expect(grantEditor(server.database, TEST_EMAIL)).rejects.toThrow('No account matches');
});

test('grants to none of several accounts that share the address', async () => {
  const members = await createMembers([TEST_EMAIL, TEST_EMAIL]);

  await expect(grantEditor(server.database, TEST_EMAIL)).rejects.toThrow(members[1].userId);

  expect(await fetchEditorFlags(members)).toEqual([false, false]);
});

test('selects one of several accounts by its id', async () => {
  const members = await createMembers([TEST_EMAIL, TEST_EMAIL]);

  await grantEditor(server.database, members[1].userId);

  expect(await fetchEditorFlags(members)).toEqual([false, true]);
});

import { expect, test } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

const editorOperations = Object.entries(openApiDocument.paths)
  .filter(([path]) => path.startsWith('/editor/'))
  .flatMap(([path, operations]) => Object.keys(operations).map(method => ({ method, path })));

/** Calls every editor operation as `client`, and returns those that answer another status. */
async function findUnexpectedResponses(client, expectedStatus) {
  const responses = [];
  for (const { method, path } of editorOperations) {
    const { status } = await client[method](path.replace('{id}', crypto.randomUUID()));
    responses.push({ method, path, status });
  }
  return responses.filter(response => response.status !== expectedStatus);
}

test('finds the editor operations in openapi.json', () => {
  expect(editorOperations).toContainEqual({ method: 'delete', path: '/editor/albums/{id}' });
});

test('answers 401 to a guest on every editor route', async () => {
  expect(await findUnexpectedResponses(server.guest, 401)).toEqual([]);
});

test('answers 403 to a member on every editor route', async () => {
  expect(await findUnexpectedResponses(await server.createMember(), 403)).toEqual([]);
});

import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

test('returns 204 when the database answers', async () => {
  const response = await server.guest.get('/health');

  expect(response.status).toBe(204);
});

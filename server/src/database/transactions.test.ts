import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';
import { runTransaction } from './transactions.ts';

const server = useTestServer();

test('releases a connection that closes before BEGIN', async () => {
  const pool = server.database.$client;
  pool.once('acquire', client => client.end());

  await Promise.allSettled([runTransaction(server.database, () => Promise.resolve())]);

  expect(pool.idleCount).toBe(pool.totalCount);
});

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { lockTable } from '../../test/lockTable.ts';
import { useTestServer } from '../../test/testServer.ts';
import { writeCatalog } from './writeCatalog.ts';

const server = useTestServer();

test('serves reads while more writers than connections wait for the catalog lock', async () => {
  const lock = await lockTable(server, 'catalog_version');
  const writes = Promise.allSettled(
    range(20).map(() => writeCatalog(server.dependencies, () => Promise.resolve())),
  );
  await lock.waitForBlockedWriter();

  const response = await server.guest.get('/artists');
  await Promise.all([lock.release(), writes]);

  expect(response.status).toBe(200);
});

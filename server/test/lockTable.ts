import { vi } from 'vitest';

/** Blocks writes to `tableName`, so that a transaction stops at a known step. */
export async function lockTable(server, tableName) {
  const connection = await server.database.$client.connect();
  await connection.query(`begin; lock table ${tableName} in exclusive mode`);
  return {
    waitForBlockedWriter: () =>
      vi.waitUntil(
        async () => {
          const result = await connection.query(
            'select from pg_locks where relation = $1::regclass and not granted and database = (select oid from pg_database where datname = current_database())',
            [tableName],
          );
          return result.rowCount > 0;
        },
        { timeout: 30_000 },
      ),
    async release() {
      await connection.query('rollback');
      connection.release();
    },
  };
}

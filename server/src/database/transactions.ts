import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { COLUMN_CASING, type Database, type DatabaseConnection } from './connectDatabase.ts';

/**
 * Runs `runQueries` in a transaction. It replaces `database.transaction`, which in Drizzle 0.45
 * never releases a connection whose BEGIN fails, so that each PostgreSQL restart can shrink the pool.
 */
export async function runTransaction<Result>(
  database: DatabaseConnection,
  runQueries: (transaction: Database) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DrizzleQueryError('begin', [], error as Error);
  });
  try {
    return await drizzle({ client, casing: COLUMN_CASING }).transaction(runQueries, config);
  } finally {
    client.release();
  }
}

/** Runs `runQueries` in a read-only transaction, so that all of them see the same data. */
export function readSnapshot<Result>(
  database: DatabaseConnection,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, runQueries, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

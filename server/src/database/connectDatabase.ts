import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export const COLUMN_CASING = 'snake_case';

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabaseConnection = NodePgDatabase & { $client: pg.Pool };

export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c timezone=UTC -c jit=off',
  });

  // An 'error' event without a listener would end the process when PostgreSQL restarts.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'Database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return drizzle({ client: pool, casing: COLUMN_CASING });
}

import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { connectDatabase } from '../src/database/connectDatabase.ts';
import { getPostgresErrorCode } from '../src/database/getPostgresErrorCode.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { createLogger } from '../src/logger.ts';

const DUPLICATE_DATABASE_SQLSTATE = '42P04';

/** `DATABASE_URL`, or `sidestage_dev` on localhost as the operating-system user. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/sidestage_dev`;

/** Returns the address of `databaseName` on the same PostgreSQL server as `DEV_DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function generateDatabaseName(): string {
  return `sidestage_test_${randomBytes(6).toString('hex')}`;
}

export async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}. Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      { cause: error },
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` as a copy of `templateName`, unless it exists. */
export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  try {
    await runAdminStatement(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  } catch (error) {
    if (getPostgresErrorCode(error) !== DUPLICATE_DATABASE_SQLSTATE) {
      throw error;
    }
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminStatement(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Creates the database at `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabase(getDatabaseName(databaseUrl));
  const database = connectDatabase(databaseUrl, createLogger('warn'));
  await migrateDatabase(database);
  await database.$client.end();
}

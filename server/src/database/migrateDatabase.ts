import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { describeError } from '../describeError.ts';
import type { DatabaseConnection } from './connectDatabase.ts';
import { getPostgresErrorCode } from './getPostgresErrorCode.ts';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

async function assertDatabaseReachable(database: DatabaseConnection): Promise<void> {
  try {
    await database.$client.query('select 1');
  } catch (error) {
    throw new Error(`Cannot connect to PostgreSQL (${describeError(error)}). Check DATABASE_URL.`, {
      cause: error,
    });
  }
}

export async function migrateDatabase(database: DatabaseConnection): Promise<void> {
  await assertDatabaseReachable(database);
  await migrate(database, MIGRATION_CONFIG);
}

async function countAppliedMigrations(database: DatabaseConnection): Promise<number> {
  try {
    return await database.$count(sql`drizzle.__drizzle_migrations`);
  } catch (error) {
    if (getPostgresErrorCode(error) === UNDEFINED_TABLE_SQLSTATE) {
      return 0;
    }
    throw error;
  }
}

export async function assertDatabaseMigrated(database: DatabaseConnection): Promise<void> {
  await assertDatabaseReachable(database);
  const appliedCount = await countAppliedMigrations(database);
  if (appliedCount < readMigrationFiles(MIGRATION_CONFIG).length) {
    throw new Error('The database has pending migrations. Run `npm run migrate`.');
  }
}

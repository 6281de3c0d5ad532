import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { DatabaseConnection } from './connectDatabase.ts';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

async function assertDatabaseReachable(database: DatabaseConnection): Promise<void> {
  try {
    await database.$client.query('select 1');
  } catch (error) {
    throw new Error(`Cannot connect to PostgreSQL (${String(error)}). Check DATABASE_URL.`, {
      cause: error,
    });
  }
}

export async function migrateDatabase(database: DatabaseConnection): Promise<void> {
  await assertDatabaseReachable(database);
  await migrate(database, MIGRATION_CONFIG);
}

export async function assertDatabaseMigrated(database: DatabaseConnection): Promise<void> {
  await assertDatabaseReachable(database);
  // The table does not exist before the first migration.
  const appliedCount = await database.$count(sql`drizzle.__drizzle_migrations`).catch(() => 0);
  if (appliedCount < readMigrationFiles(MIGRATION_CONFIG).length) {
    throw new Error('The database has pending migrations. Run `npm run migrate`.');
  }
}

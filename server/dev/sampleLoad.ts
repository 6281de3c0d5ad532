import { and, eq, getTableName, sql } from 'drizzle-orm';
import { rotateCatalogEpoch } from '../src/catalog/catalogVersion.ts';
import { catalogChanges, catalogVersion } from '../src/catalog/tables.ts';
import { users } from '../src/accounts/tables.ts';
import type { Database } from '../src/database/connectDatabase.ts';

/** This table exists from the start of a sample load until its end. */
const MARKER_TABLE_NAME = 'incomplete_sample_load';

async function listTableNames(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = current_schema()`,
  );
  return rows.map(row => row.tablename);
}

export async function getCatalogStatus(
  database: Database,
): Promise<'empty' | 'incomplete' | 'loaded'> {
  if ((await database.$count(catalogChanges)) === 0) {
    return 'empty';
  }
  return (await listTableNames(database)).includes(MARKER_TABLE_NAME) ? 'incomplete' : 'loaded';
}

export async function beginSampleLoad(database: Database): Promise<void> {
  await database.execute(sql`create table if not exists ${sql.identifier(MARKER_TABLE_NAME)} ()`);
}

export async function finishSampleLoad(database: Database): Promise<void> {
  await database.execute(sql`drop table ${sql.identifier(MARKER_TABLE_NAME)}`);
}

/** Deletes all data. Throws unless `testEditorEmail` is an editor, which marks a sample database. */
export async function clearSampleDatabase(
  database: Database,
  testEditorEmail: string,
): Promise<void> {
  const tableNames = await listTableNames(database);
  const isTestEditor = and(eq(users.email, testEditorEmail), eq(users.isEditor, true));
  if (
    !tableNames.includes(getTableName(catalogVersion)) ||
    (await database.$count(users, isTestEditor)) === 0
  ) {
    throw new Error(
      `Refusing to reset a database without the test editor ${testEditorEmail}. \`npm run dev\` loads the sample catalog into an empty database.`,
    );
  }
  const tables = tableNames
    .filter(name => name !== getTableName(catalogVersion))
    .map(name => sql.identifier(name));
  await database.transaction(async transaction => {
    await rotateCatalogEpoch(transaction);
    await transaction.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
  });
}

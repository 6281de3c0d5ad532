import {
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
  prepareDatabase,
} from '../dev/databases.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase({ provide }) {
  const templateName = generateDatabaseName();
  await prepareDatabase(getDatabaseUrl(templateName));
  provide('templateName', templateName);

  return () => dropDatabase(templateName);
}

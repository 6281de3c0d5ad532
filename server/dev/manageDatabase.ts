import { connectDatabase, type Database } from '../src/database/connectDatabase.ts';
import { describeError } from '../src/describeError.ts';
import { createLogger } from '../src/logger.ts';
import { runCommand } from '../src/runCommand.ts';
import { grantEditor } from '../src/accounts/grantEditor.ts';
import {
  DEV_DATABASE_URL,
  dropDatabase,
  generateDatabaseName,
  getDatabaseName,
  getDatabaseUrl,
  prepareDatabase,
} from './databases.ts';
import {
  beginSampleLoad,
  clearSampleDatabase,
  finishSampleLoad,
  getCatalogStatus,
} from './sampleLoad.ts';

// Usage: manageDatabase.ts ACTION [ARGUMENT]. The app's dev/commands/ spawn it and read its output.

const TEMPORARY_DATABASE_NAME = /^sidestage_test_[0-9a-f]+$/;

async function runOnDatabase<Result>(
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(DEV_DATABASE_URL, createLogger('warn'));
  await database.$client.query('select 1').catch((error: unknown) => {
    throw new Error(
      `Cannot open database ${getDatabaseName(DEV_DATABASE_URL)} (${describeError(error)}). Start PostgreSQL or set DATABASE_URL; \`npm run dev\` creates the database.`,
      { cause: error },
    );
  });
  const result = await action(database);
  await database.$client.end();
  return result;
}

async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl(generateDatabaseName());
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

async function dropTemporaryDatabase(): Promise<void> {
  const databaseName = getDatabaseName(DEV_DATABASE_URL);
  if (!TEMPORARY_DATABASE_NAME.test(databaseName)) {
    throw new Error(`Refusing to drop ${databaseName}, which is not a temporary database.`);
  }
  await dropDatabase(databaseName);
}

function runAction(actionName: string, argument: string): Promise<unknown> {
  switch (actionName) {
    case 'create-temporary':
      return createTemporaryDatabase();
    case 'drop-temporary':
      return dropTemporaryDatabase();
    case 'get-status':
      return runOnDatabase(getCatalogStatus);
    case 'begin-load':
      return runOnDatabase(beginSampleLoad);
    case 'finish-load':
      return runOnDatabase(finishSampleLoad);
    case 'grant-editor':
      return runOnDatabase(database => grantEditor(database, argument));
    case 'clear':
      return runOnDatabase(database => clearSampleDatabase(database, argument));
    default:
      throw new Error(`Unknown action "${actionName}"`);
  }
}

await runCommand(async () => {
  const [actionName = '', argument = ''] = process.argv.slice(2);
  console.log((await runAction(actionName, argument)) ?? '');
});

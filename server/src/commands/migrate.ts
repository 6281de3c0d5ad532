import { migrateDatabase } from '../database/migrateDatabase.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async database => {
  await migrateDatabase(database);
  return 'The database is up to date.';
});

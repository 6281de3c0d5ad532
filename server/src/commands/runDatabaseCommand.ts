import { parseConfig } from '../config.ts';
import { connectDatabase, type DatabaseConnection } from '../database/connectDatabase.ts';
import { createLogger } from '../logger.ts';
import { runCommand } from '../runCommand.ts';

/** Runs `command` on the database at `DATABASE_URL` and prints the line that it returns. */
export function runDatabaseCommand(
  command: (database: DatabaseConnection) => Promise<string>,
): Promise<void> {
  return runCommand(async () => {
    const config = parseConfig(process.env);
    const database = connectDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
    console.log(await command(database));
    await database.$client.end();
  });
}

import type { Config } from './config.ts';
import { connectDatabase } from './database/connectDatabase.ts';
import { assertDatabaseMigrated } from './database/migrateDatabase.ts';
import type { Dependencies, Providers } from './dependencies.ts';
import { createLogger } from './logger.ts';
import { startJobQueue } from './pushes/jobQueue.ts';

export async function createDependencies(
  config: Config,
  providers: Providers,
): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL, logger);
  await assertDatabaseMigrated(database);
  const jobQueue = await startJobQueue(config.DATABASE_URL, logger);
  return { ...providers, config, database, jobQueue, logger, getNow: () => new Date() };
}

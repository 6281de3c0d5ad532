import assert from 'node:assert';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/connectDatabase.ts';

export const RELEASE_QUEUE_NAME = 'release-pushes';
export const SEND_QUEUE_NAME = 'send-pushes';

/** The job of a killed process is retried after a minute. Retries back off over 3 to 6 hours. */
const QUEUE_OPTIONS = { expireInSeconds: 60, retryLimit: 11, retryDelay: 5, retryBackoff: true };

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: 2,
    maintenanceIntervalSeconds: 15,
    schedule: false,
  });
  jobQueue.on('error', error => {
    logger.error({ err: error }, 'Job queue error');
  });
  await jobQueue.start();
  for (const name of [RELEASE_QUEUE_NAME, SEND_QUEUE_NAME]) {
    await jobQueue.createQueue(name, { name, ...QUEUE_OPTIONS });
  }
  return jobQueue;
}

/** Runs pg-boss's statements, which have `$1` placeholders, through Drizzle's `transaction`. */
function createTransactionAdapter(transaction: Database): PgBoss.Db {
  return {
    executeSql: (text, values: unknown[]) => {
      const chunks = text
        .split(/(\$\d+)/)
        .map(part =>
          /^\$\d+$/.test(part) ? sql.param(values[Number(part.slice(1)) - 1]) : sql.raw(part),
        );
      return transaction.execute(sql.join(chunks));
    },
  };
}

/** Enqueues a job that commits or rolls back with `transaction`. */
export async function enqueueJob(
  jobQueue: PgBoss,
  transaction: Database,
  queueName: string,
  data: object = {},
): Promise<void> {
  const jobId = await jobQueue.send(queueName, data, { db: createTransactionAdapter(transaction) });
  assert(jobId, `queue ${queueName} does not exist`);
}

/**
 * Runs `handleJobs` on up to `batchSize` due jobs, and returns whether there were any.
 * It replaces `PgBoss.work`, which in version 10 does not await `complete` and `fail`, so that a
 * PostgreSQL restart during a job ends the process with an unhandled rejection.
 */
export async function processJobs<JobData>(
  jobQueue: PgBoss,
  queueName: string,
  batchSize: number,
  handleJobs: (jobs: PgBoss.Job<JobData>[]) => Promise<void>,
): Promise<boolean> {
  const jobs = await jobQueue.fetch<JobData>(queueName, { batchSize });
  if (jobs.length === 0) {
    return false;
  }
  const jobIds = jobs.map(job => job.id);
  try {
    await handleJobs(jobs);
  } catch (error) {
    await jobQueue.fail(queueName, jobIds);
    throw error;
  }
  await jobQueue.complete(queueName, jobIds);
  return true;
}

import { setTimeout } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import { noop } from 'es-toolkit';
import type { Dependencies } from '../dependencies.ts';
import { announceDueEntities, pruneNotificationData } from '../notifications/scheduledTasks.ts';
import { processJobs, RELEASE_QUEUE_NAME, SEND_QUEUE_NAME } from './jobQueue.ts';
import { releasePushes } from './releasePushes.ts';
import { sendPushes, type SendJobData } from './sendPushes.ts';

const JOB_POLLING_INTERVAL_MS = 500;
const SCHEDULE_INTERVAL_MS = 30_000;
const RELEASE_JOB_BATCH_SIZE = 100;

interface Worker {
  /** Resolves to true to run again without waiting for `intervalMs`. */
  runTask: (dependencies: Dependencies) => Promise<boolean> | Promise<void>;
  intervalMs: number;
}

export function processReleaseJobs(dependencies: Dependencies): Promise<boolean> {
  return processJobs(dependencies.jobQueue, RELEASE_QUEUE_NAME, RELEASE_JOB_BATCH_SIZE, () =>
    releasePushes(dependencies),
  );
}

export function processSendJob(dependencies: Dependencies): Promise<boolean> {
  return processJobs<SendJobData>(dependencies.jobQueue, SEND_QUEUE_NAME, 1, jobs => {
    const pushIds = jobs.flatMap(job => job.data.pushIds);
    return sendPushes(dependencies, pushIds);
  });
}

// Scheduled tasks read what is due from the database, so they catch up after any downtime.
const WORKERS: Worker[] = [
  { runTask: processReleaseJobs, intervalMs: JOB_POLLING_INTERVAL_MS },
  { runTask: processSendJob, intervalMs: JOB_POLLING_INTERVAL_MS },
  { runTask: releasePushes, intervalMs: SCHEDULE_INTERVAL_MS },
  { runTask: announceDueEntities, intervalMs: SCHEDULE_INTERVAL_MS },
  { runTask: pruneNotificationData, intervalMs: millisecondsInHour },
];

async function runWorker(
  { runTask, intervalMs }: Worker,
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const hasMoreWork = await runTask(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error, task: runTask.name }, 'Background task failed');
    });
    if (hasMoreWork !== true) {
      // The timer rejects only when `signal` aborts.
      await setTimeout(intervalMs, undefined, { signal }).catch(noop);
    }
  }
}

/** Starts every worker. The returned function stops them and waits for their running tasks. */
export function startWorkers(dependencies: Dependencies): () => Promise<void> {
  const controller = new AbortController();
  const runningWorkers = WORKERS.map(worker => runWorker(worker, dependencies, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(runningWorkers);
  };
}

import { once } from 'node:events';
import type { Express } from 'express';
import type { Dependencies } from './dependencies.ts';
import { startWorkers } from './pushes/workers.ts';

const DRAIN_TIMEOUT_MS = 20_000;

/** Serves `app` until SIGTERM or SIGINT, then drains open requests and jobs. */
export async function startServer(app: Express, dependencies: Dependencies): Promise<void> {
  const { config, database, jobQueue, logger, pushSender } = dependencies;
  const server = app.listen(config.PORT, config.HOST);
  await once(server, 'listening');
  const stopWorkers = startWorkers(dependencies);
  logger.info({ address: server.address() }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Draining requests');
  setTimeout(() => {
    server.closeAllConnections();
  }, DRAIN_TIMEOUT_MS).unref();
  await Promise.all([once(server.close(), 'close'), stopWorkers()]);
  await jobQueue.stop();
  pushSender?.close();
  await database.$client.end();
}

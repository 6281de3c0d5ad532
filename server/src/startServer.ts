import { once } from 'node:events';
import type { Express } from 'express';
import type { Dependencies } from './dependencies.ts';
import { prepareDrain } from './http/prepareDrain.ts';
import { startWorkers } from './pushes/workers.ts';

/** Serves `app` until SIGTERM or SIGINT, then drains open requests and jobs. */
export async function startServer(app: Express, dependencies: Dependencies): Promise<void> {
  const { config, database, jobQueue, logger, pushSender } = dependencies;
  const server = app.listen(config.PORT, config.HOST);
  const drainRequests = prepareDrain(server);
  await once(server, 'listening');
  const stopWorkers = startWorkers(dependencies);
  logger.info({ address: server.address() }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Draining requests');
  await Promise.all([drainRequests(), stopWorkers()]);
  await jobQueue.stop();
  pushSender?.close();
  await database.$client.end();
}

import { once } from 'node:events';
import { createHttpServer } from '../inMemoryServer/createHttpServer';
import { createSampleApi } from '../inMemoryServer/createSampleApi';
import { getConfiguredPort, LOOPBACK_HOST, resolveFreePort } from './ports';
import { runCommand } from './runCommand';
import { startPreview } from './startPreview';

runCommand(async () => {
  const port = await resolveFreePort(getConfiguredPort('PORT'));
  const server = createHttpServer(createSampleApi(() => new Date()));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  const metro = await startPreview(`http://${LOOPBACK_HOST}:${port}`);
  throw await metro.exitError;
});

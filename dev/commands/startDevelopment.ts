import { runDatabaseAction } from './databases';
import { getConfiguredPort } from './ports';
import { runCommand } from './runCommand';
import { seedDatabase } from './seedDatabase';
import { startApiServer } from './startApiServer';
import { startPreview } from './startPreview';

runCommand(async () => {
  const server = await startApiServer({ port: getConfiguredPort('PORT'), host: process.env.HOST });
  const catalogStatus = await runDatabaseAction(server, 'get-status');
  if (catalogStatus === 'incomplete') {
    throw new Error('The sample catalog is only partly loaded. Run `npm run dev:reset`.');
  }
  if (catalogStatus === 'empty') {
    console.log('Loading the sample catalog…');
    await seedDatabase(server, new Date());
  } else {
    console.log(
      'Using the existing catalog. `npm run dev:reset` reloads the sample, dated from today.',
    );
  }
  const metro = await startPreview(server.apiUrl);
  throw await Promise.race([server.exitError, metro.exitError]);
});

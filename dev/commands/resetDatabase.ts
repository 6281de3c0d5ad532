import { TEST_LOGINS } from '../testLogins';
import { runDatabaseAction } from './databases';
import { runCommand } from './runCommand';
import { seedDatabase } from './seedDatabase';
import { startApiServer } from './startApiServer';

runCommand(async () => {
  await runDatabaseAction({}, 'clear', TEST_LOGINS.editor.email);
  console.log('Loading the sample catalog…');
  // Server processes can share a database, so this works beside a running `npm run dev`.
  const server = await startApiServer({ port: 0 });
  await seedDatabase(server, new Date());
  await server.stopProcess();
  console.log('Reloaded the sample catalog and the test logins. Sign in again in the app.');
});

import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './childProcesses';

/** Returns the server's directory; throws if its packages are not installed. */
export function getServerDirectory(): string {
  const serverDirectory = path.join(PROJECT_DIRECTORY, 'server');
  if (!existsSync(path.join(serverDirectory, 'node_modules/tsx'))) {
    throw new Error('The server’s packages are not installed. Run `npm ci --prefix server`.');
  }
  return serverDirectory;
}

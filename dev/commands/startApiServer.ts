import { startServerProcess, type ServerProcess } from './childProcesses';
import { getDatabaseEnvironment, type DatabaseOptions } from './databases';
import { LOOPBACK_HOST, resolveFreePort } from './ports';
import { getServerDirectory } from './serverPackage';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

export interface ApiServer extends ServerProcess, DatabaseOptions {
  apiUrl: string;
}

interface ApiServerOptions extends DatabaseOptions {
  /** 0 selects a free port. */
  port: number;
  host?: string;
}

/** Starts server/dev/main.ts, which creates and migrates its database. */
export async function startApiServer({
  port,
  host = LOOPBACK_HOST,
  databaseUrl,
}: ApiServerOptions): Promise<ApiServer> {
  const workingDirectory = getServerDirectory();
  const freePort = await resolveFreePort(port, host);
  const apiUrl = `http://${WILDCARD_HOSTS.includes(host) ? LOOPBACK_HOST : host}:${freePort}`;
  const serverProcess = await startServerProcess({
    name: 'The server',
    nodeArguments: ['--import', 'tsx', 'dev/main.ts'],
    workingDirectory,
    environment: { HOST: host, PORT: String(freePort), ...getDatabaseEnvironment({ databaseUrl }) },
    healthUrl: `${apiUrl}/health`,
  });
  return { ...serverProcess, apiUrl, databaseUrl };
}

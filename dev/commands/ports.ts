import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = { PORT: 4000, RCT_METRO_PORT: 8081 };
const MAX_PORT = 65_535;

export function getConfiguredPort(variableName: keyof typeof DEFAULT_PORTS): number {
  const value = String(process.env[variableName] ?? DEFAULT_PORTS[variableName]);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${variableName} must be an integer from 1 to ${MAX_PORT}, received "${value}".`,
    );
  }
  return port;
}

/**
 * Returns `port`, or any free port if it is 0. Throws if `port` is in use, since a health check
 * would then mistake the other process for the one being started.
 */
export async function resolveFreePort(port: number, host = LOOPBACK_HOST): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: unknown) => {
    throw new Error(
      `Port ${port} is not available (${String(error)}). Stop the process that uses it, or set PORT (server) or RCT_METRO_PORT.`,
    );
  });
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

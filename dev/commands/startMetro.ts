import { PROJECT_DIRECTORY, startServerProcess, type ServerProcess } from './childProcesses';
import { resolveFreePort } from './ports';

export interface MetroServer extends ServerProcess {
  previewUrl: string;
}

interface MetroOptions {
  /** 0 selects a free port. */
  port: number;
  apiUrl: string;
}

/** Starts the bundler that serves both the phone app and its browser preview. */
export async function startMetro({ port, apiUrl }: MetroOptions): Promise<MetroServer> {
  const freePort = await resolveFreePort(port);
  const previewUrl = `http://localhost:${freePort}`;
  const serverProcess = await startServerProcess({
    name: 'Metro',
    nodeArguments: [require.resolve('expo/bin/cli'), 'start', '--web', '--port', String(freePort)],
    workingDirectory: PROJECT_DIRECTORY,
    environment: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Without this, the CLI rewrites tsconfig.json.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    healthUrl: `${previewUrl}/status`,
  });
  return { ...serverProcess, previewUrl };
}

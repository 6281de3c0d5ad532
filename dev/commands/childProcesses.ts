import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import axios from 'axios';
import { delay } from 'es-toolkit';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 120_000;

/** The failure of a child process that has already printed its own error. */
export class ReportedError extends Error {}

export interface ServerProcess {
  /** Resolves, with an error that describes the exit, when the process ends for any reason. */
  exitError: Promise<Error>;
  stopProcess: () => Promise<void>;
}

interface ServerProcessOptions {
  name: string;
  nodeArguments: string[];
  workingDirectory: string;
  environment: Record<string, string | undefined>;
  healthUrl: string;
}

export function createExitError(name: string, exitCode: number | null): Error {
  const message =
    exitCode === null ? `${name} was killed by a signal.` : `${name} exited with code ${exitCode}.`;
  return exitCode === 1 ? new ReportedError(message) : new Error(message);
}

function isHealthy(healthUrl: string): Promise<boolean> {
  return axios.get(healthUrl, { proxy: false, timeout: STARTUP_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

/** Spawns Node and resolves once `healthUrl` answers. The child is stopped when this process exits. */
export async function startServerProcess({
  name,
  nodeArguments,
  workingDirectory,
  environment,
  healthUrl,
}: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const exitError = once(child, 'exit').then(() => {
    process.off('exit', killChild);
    return createExitError(name, child.exitCode);
  });

  async function stopProcess(): Promise<void> {
    killChild();
    await exitError;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(healthUrl))) {
    const startupError = await Promise.race([exitError, delay(POLL_INTERVAL_MS)]);
    if (startupError) {
      throw startupError;
    }
    if (Date.now() > deadline) {
      await stopProcess();
      throw new Error(`${name} did not answer at ${healthUrl} within ${STARTUP_TIMEOUT_MS} ms.`);
    }
  }
  return { exitError, stopProcess };
}

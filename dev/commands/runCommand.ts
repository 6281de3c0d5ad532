import { existsSync } from 'node:fs';
import { constants } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY, ReportedError } from './childProcesses';

const ENVIRONMENT_FILE_PATH = path.join(PROJECT_DIRECTORY, '.env');
const SIGNAL_EXIT_CODE_BASE = 128;

/**
 * Runs an entry point with the variables of `.env`. A failure prints one line. A failure or a
 * signal calls `process.exit`, whose listeners stop the child processes.
 */
export function runCommand(command: () => Promise<void>): void {
  if (existsSync(ENVIRONMENT_FILE_PATH)) {
    process.loadEnvFile(ENVIRONMENT_FILE_PATH);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
  }
  command().catch((error: unknown) => {
    if (!(error instanceof ReportedError)) {
      console.error(error instanceof Error ? error.message : error);
    }
    process.exit(1);
  });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createExitError } from './childProcesses';
import { getServerDirectory } from './serverPackage';

type DatabaseAction =
  | 'create-temporary'
  | 'drop-temporary'
  | 'get-status'
  | 'begin-load'
  | 'finish-load'
  | 'grant-editor'
  | 'clear';

interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<void>;
}

export interface DatabaseOptions {
  /** Defaults to `DATABASE_URL`, then to `sidestage_dev` on localhost. */
  databaseUrl?: string;
}

export function getDatabaseEnvironment({ databaseUrl }: DatabaseOptions): Record<string, string> {
  return databaseUrl ? { DATABASE_URL: databaseUrl } : {};
}

/** Runs `action` of server/dev/manageDatabase.ts and returns its output. */
export async function runDatabaseAction(
  database: DatabaseOptions,
  action: DatabaseAction,
  ...actionArguments: string[]
): Promise<string> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/manageDatabase.ts', action, ...actionArguments],
    {
      cwd: getServerDirectory(),
      env: { ...process.env, ...getDatabaseEnvironment(database) },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const [output] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  if (child.exitCode !== 0) {
    throw createExitError(`Database action ${action}`, child.exitCode);
  }
  return output.trim();
}

/** Creates an empty, migrated database beside the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseUrl = await runDatabaseAction({}, 'create-temporary');
  return {
    databaseUrl,
    async dropDatabase() {
      await runDatabaseAction({ databaseUrl }, 'drop-temporary');
    },
  };
}

import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

/** Returns the standard output of `executable`. Throws with its standard error if it fails. */
export function runCommand(
  executable: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function getPackageBinary(name: string): string {
  return path.join('node_modules', '.bin', name);
}

/** Returns the files under `directories` that git does not ignore, which omits build output. */
export function listProjectFiles(directories: readonly string[]): string[] {
  const options = ['-z', '--cached', '--others', '--exclude-standard'];
  return runCommand('git', ['ls-files', ...options, '--', ...directories])
    .split('\0')
    .filter(filePath => existsSync(filePath));
}

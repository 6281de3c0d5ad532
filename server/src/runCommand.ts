import { describeError } from './describeError.ts';

/** Runs a process entry point. A failure prints one line and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

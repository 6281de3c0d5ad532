import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

/** Starts src/main.ts on `databaseUrl`. `client` sends its requests with `token`. */
export async function startServerProcess(databaseUrl, token) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(() => sendSignal('SIGKILL'));
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  const { port } = JSON.parse(firstLogLine).address;

  /** Resolves to the exit code. */
  function sendSignal(signal) {
    child.kill(signal);
    return exitCode;
  }

  return {
    sendSignal,
    client: supertest.agent(`http://127.0.0.1:${port}`).auth(token, { type: 'bearer' }),
  };
}

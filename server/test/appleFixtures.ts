import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const APPLE_PUBLIC_KEY = publicKey;

export const APPLE_ENVIRONMENT = {
  APPLE_BUNDLE_ID: 'com.example.sidestage',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

/** Starts a loopback server for one test that records form bodies by path and answers `status`. */
export async function startFakeAppleServer() {
  const appleServer = { status: 200, formsByPath: {} };
  const httpServer = express()
    .use(express.urlencoded(), (request, response) => {
      appleServer.formsByPath[request.path] = request.body;
      const body = request.path === '/auth/token' ? { refresh_token: 'refresh-token-1' } : '';
      response.status(appleServer.status).send(body);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => {
    httpServer.close();
  });
  return Object.assign(appleServer, { origin: `http://127.0.0.1:${httpServer.address().port}` });
}

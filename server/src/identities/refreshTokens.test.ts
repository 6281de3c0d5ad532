import { jwtVerify } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createFakeIdentityIssuer } from '../../dev/fakeIdentityIssuer.ts';
import { buildOAuthInput } from '../../test/accountFixtures.ts';
import {
  APPLE_ENVIRONMENT,
  APPLE_PUBLIC_KEY,
  startFakeAppleServer,
} from '../../test/appleFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { createAppleTokenClient } from './appleTokenClient.ts';

const issuer = await createFakeIdentityIssuer(() => server.now);
const server = useTestServer({ environment: APPLE_ENVIRONMENT });
let appleServer;

beforeEach(async () => {
  appleServer = await startFakeAppleServer();
  const tokenClient = createAppleTokenClient(server.dependencies.config, appleServer.origin);
  server.dependencies.identityProviders.apple = { ...issuer.identityProviders.apple, tokenClient };
});

async function signInWithApple() {
  const input = await buildOAuthInput(server, issuer, 'apple');
  const response = await server.guest
    .post('/auth/oauth')
    .send({ ...input, authorizationCode: 'code-1' })
    .expect(200);
  return server.createClient(response.body.token);
}

test('exchanges the authorization code at sign-in', async () => {
  await signInWithApple();

  expect(appleServer.formsByPath['/auth/token']).toEqual({
    grant_type: 'authorization_code',
    code: 'code-1',
    client_id: APPLE_ENVIRONMENT.APPLE_BUNDLE_ID,
    client_secret: expect.any(String),
  });
});

test('signs the client secret with the sign-in key', async () => {
  await signInWithApple();
  const clientSecret = appleServer.formsByPath['/auth/token'].client_secret;

  expect(await jwtVerify(clientSecret, APPLE_PUBLIC_KEY)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: APPLE_ENVIRONMENT.APPLE_SIGN_IN_KEY_ID },
    payload: {
      iss: APPLE_ENVIRONMENT.APPLE_TEAM_ID,
      sub: APPLE_ENVIRONMENT.APPLE_BUNDLE_ID,
      aud: 'https://appleid.apple.com',
    },
  });
});

test('signs in when the exchange fails', async () => {
  appleServer.status = 400;

  const member = await signInWithApple();

  await member.get('/account').expect(200);
});

test('revokes the refresh token when the account is deleted', async () => {
  const member = await signInWithApple();

  await member.delete('/account');

  expect(appleServer.formsByPath['/auth/revoke']).toMatchObject({
    token: 'refresh-token-1',
    token_type_hint: 'refresh_token',
  });
});

test('deletes the account when revocation fails', async () => {
  const member = await signInWithApple();
  appleServer.status = 500;

  await member.delete('/account').expect(204);

  await member.get('/account').expect(401);
});

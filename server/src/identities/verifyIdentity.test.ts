import { addMinutes } from 'date-fns';
import { createLocalJWKSet, createRemoteJWKSet, decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createFakeIdentityIssuer } from '../../dev/fakeIdentityIssuer.ts';
import { buildOAuthInput } from '../../test/accountFixtures.ts';
import { startFakeAppleServer } from '../../test/appleFixtures.ts';
import { countStatuses } from '../../test/requests.ts';
import { useTestServer } from '../../test/testServer.ts';
import { hashNonce } from './nonces.ts';
import { signInNonces } from './tables.ts';

const issuer = await createFakeIdentityIssuer(() => server.now);
const server = useTestServer({
  createProviders: () => ({ identityProviders: issuer.identityProviders }),
});

function postOAuth(input) {
  return server.guest.post('/auth/oauth').send(input);
}

function buildAppleInput(claimOverrides = {}) {
  return buildOAuthInput(server, issuer, 'apple', claimOverrides);
}

function setAppleKeySet(getKey) {
  server.dependencies.identityProviders = { apple: { ...issuer.identityProviders.apple, getKey } };
}

test.each([
  ['another issuer', { iss: 'https://other.invalid' }],
  ['another audience', { aud: 'other-app' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
  ['another nonce', { nonce: hashNonce('other-nonce') }],
  ['no nonce', { nonce: undefined }],
])('refuses a token with %s', async (_description, claimOverrides) => {
  const response = await postOAuth(await buildAppleInput(claimOverrides)).expect(401);

  expect(response.body.code).toBe('invalid_identity_token');
});

test('refuses a token signed with another key', async () => {
  const otherIssuer = await createFakeIdentityIssuer(() => server.now);

  await postOAuth(await buildOAuthInput(server, otherIssuer, 'google')).expect(401);
});

test('refuses an unsigned token', async () => {
  const input = await buildAppleInput();
  const identityToken = new UnsecuredJWT(decodeJwt(input.identityToken)).encode();

  await postOAuth({ ...input, identityToken }).expect(401);
});

test('refuses a malformed token', async () => {
  await postOAuth({ provider: 'google', identityToken: 'not-a-jwt' }).expect(401);
});

test('refuses a token whose key is not in the key set', async () => {
  setAppleKeySet(createLocalJWKSet({ keys: [] }));

  await postOAuth(await buildAppleInput()).expect(401);
});

test('refuses a provider that is not configured', async () => {
  server.dependencies.identityProviders = {};

  await postOAuth(await buildAppleInput()).expect(422);
});

test('returns 503 when the key endpoint fails', async () => {
  const appleServer = await startFakeAppleServer();
  appleServer.status = 500;
  setAppleKeySet(createRemoteJWKSet(new URL('/auth/keys', appleServer.origin)));

  await postOAuth(await buildAppleInput()).expect(503);
});

test('accepts the same request once the key endpoint is reachable', async () => {
  const input = await buildAppleInput();
  setAppleKeySet(() => Promise.reject(new TypeError('fetch failed')));
  await postOAuth(input).expect(503);

  setAppleKeySet(issuer.identityProviders.apple.getKey);

  await postOAuth(input).expect(200);
});

test('requires a nonce for Apple', async () => {
  const input = await buildAppleInput({ nonce: undefined });

  await postOAuth({ ...input, nonce: undefined }).expect(401);
});

test('ignores the nonce claim of a Google token', async () => {
  await postOAuth(await buildOAuthInput(server, issuer, 'google', { nonce: 'any' })).expect(200);
});

test('refuses a nonce that the server did not issue', async () => {
  const input = await buildAppleInput({ nonce: hashNonce('client-nonce') });

  await postOAuth({ ...input, nonce: 'client-nonce' }).expect(401);
});

test('accepts a nonce once among concurrent requests', async () => {
  const input = await buildAppleInput();

  expect(await countStatuses(4, () => postOAuth(input))).toEqual({ 200: 1, 401: 3 });
});

test('refuses an expired nonce in an unexpired token', async () => {
  const input = await buildAppleInput({ exp: Number.MAX_SAFE_INTEGER });
  server.now = addMinutes(server.now, 16);

  await postOAuth(input).expect(401);
});

test('deletes expired nonces when it issues one', async () => {
  await server.guest.post('/auth/nonce').expect(200);
  server.now = addMinutes(server.now, 16);

  await server.guest.post('/auth/nonce').expect(200);

  expect(await server.database.$count(signInNonces)).toBe(1);
});

test('hashes a nonce as lowercase hexadecimal SHA-256', () => {
  expect(hashNonce('abc')).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

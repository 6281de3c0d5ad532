import { expect, test } from 'vitest';
import { createFakeIdentityIssuer } from '../../dev/fakeIdentityIssuer.ts';
import { createFakeMailer } from '../../dev/fakeMailer.ts';
import { buildOAuthInput, postRegistration, TEST_EMAIL } from '../../test/accountFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const issuer = await createFakeIdentityIssuer(() => server.now);
const server = useTestServer({
  createProviders: () => ({ identityProviders: issuer.identityProviders }),
});

async function signInWith(provider, { claims, displayName } = {}) {
  const input = await buildOAuthInput(server, issuer, provider, claims);
  const response = await server.guest
    .post('/auth/oauth')
    .send({ ...input, displayName })
    .expect(200);
  return response.body;
}

test('offers only what is configured', async () => {
  server.dependencies.identityProviders = { google: issuer.identityProviders.google };

  await server.guest
    .get('/auth/options')
    .expect(200, { identityProviders: ['google'], isPasswordResetAvailable: false });
});

test('offers password reset with a mailer', async () => {
  server.dependencies.mailer = createFakeMailer();

  expect((await server.guest.get('/auth/options')).body.isPasswordResetAvailable).toBe(true);
});

test.each(['apple', 'google'])('starts a session from a token of %s', async provider => {
  const { token } = await signInWith(provider);

  const response = await server.createClient(token).get('/account');

  expect(response.body.email).toBe(TEST_EMAIL);
});

test('keeps the account when the address of its subject changes', async () => {
  const { user } = await signInWith('google');

  const result = await signInWith('google', { claims: { email: 'new@example.com' } });

  expect(result.user).toEqual({ ...user, email: 'new@example.com' });
});

test('creates one account from concurrent first sign-ins', async () => {
  const results = await Promise.all([1, 2, 3, 4].map(() => signInWith('google')));

  expect(new Set(results.map(result => result.user.id)).size).toBe(1);
});

test('does not merge with a password account of the same address', async () => {
  const { user } = (await postRegistration(server)).body;

  expect((await signInWith('google')).user.id).not.toBe(user.id);
});

test('does not merge two subjects of the same address', async () => {
  const { user } = await signInWith('google');

  expect((await signInWith('google', { claims: { sub: 'subject-2' } })).user.id).not.toBe(user.id);
});

test('does not merge the same subject of two providers', async () => {
  const { user } = await signInWith('google');

  expect((await signInWith('apple')).user.id).not.toBe(user.id);
});

test.each([
  [{ email_verified: 'true' }, TEST_EMAIL],
  [{ email_verified: 'false' }, null],
  [{ email_verified: false }, null],
  [{ email_verified: undefined, email: undefined }, null],
])('maps the claims %o to the address %s', async (claims, expectedEmail) => {
  expect((await signInWith('apple', { claims })).user.email).toBe(expectedEmail);
});

test('keeps the displayName of the first sign-in', async () => {
  await signInWith('apple', { displayName: 'Fan' });

  expect((await signInWith('apple')).user.displayName).toBe('Fan');
});

test('uses the name claim without a displayName', async () => {
  expect((await signInWith('google', { claims: { name: 'Fan' } })).user.displayName).toBe('Fan');
});

test('uses a default for an empty displayName', async () => {
  expect((await signInWith('apple', { displayName: '' })).user.displayName).toBe('Music fan');
});

test('truncates a displayName to 60 characters', async () => {
  const { user } = await signInWith('apple', { displayName: 'x'.repeat(100) });

  expect(user.displayName).toHaveLength(60);
});

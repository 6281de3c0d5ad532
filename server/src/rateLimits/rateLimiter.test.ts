import { like } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createFakeMailer } from '../../dev/fakeMailer.ts';
import {
  buildFeedbackInput,
  postLogin,
  postRegistration,
  TEST_EMAIL,
  TEST_PASSWORD,
} from '../../test/accountFixtures.ts';
import { countStatuses } from '../../test/requests.ts';
import { useTestServer } from '../../test/testServer.ts';
import { RATE_LIMITS } from './limits.ts';
import { rateLimits } from './tables.ts';

const CREDENTIALS = { email: TEST_EMAIL, password: TEST_PASSWORD };

const server = useTestServer({
  createProviders: () => ({ mailer: createFakeMailer() }),
  environment: { TRUSTED_PROXY_COUNT: '1' },
});

function postIncorrectLogins(requestCount) {
  return countStatuses(requestCount, () => postLogin(server, { password: 'incorrect' }));
}

/** Raises the existing counters of `limitName` to the limit. */
function exhaustCounters(limitName) {
  return server.database
    .update(rateLimits)
    .set({ points: RATE_LIMITS[limitName].points })
    .where(like(rateLimits.key, `${limitName}:%`));
}

test('verifies at most 10 concurrent logins for one account', async () => {
  expect(await postIncorrectLogins(15)).toEqual({ 401: 10, 429: 5 });
});

test('sets Retry-After in seconds', async () => {
  await postIncorrectLogins(10);

  const retryAfterSeconds = Number((await postLogin(server)).headers['retry-after']);

  expect(Math.ceil(retryAfterSeconds / 60)).toBe(15);
});

test('states the delay in the message', async () => {
  await postIncorrectLogins(10);

  expect((await postLogin(server)).body.message).toContain('Try again in 15 minutes.');
});

test('accepts a login after the window expires', async () => {
  await postRegistration(server);
  await postIncorrectLogins(11);

  await server.database.update(rateLimits).set({ expire: Date.now() });

  await postLogin(server).expect(200);
});

test('does not count successful logins against the account', async () => {
  await postRegistration(server);

  for (let loginCount = 0; loginCount < 12; loginCount++) {
    await postLogin(server).expect(200);
  }
});

test('accepts a login from an IP address with 100 failed logins for another account', async () => {
  await postRegistration(server, { email: 'other@example.com' });

  await postIncorrectLogins(100);

  await postLogin(server, { email: 'other@example.com' }).expect(200);
});

test.each([
  ['/auth/register', 'registrationPerAddress', { ...CREDENTIALS, displayName: 'Fan' }],
  ['/auth/login', 'signInPerAddress', CREDENTIALS],
  ['/auth/oauth', 'signInPerAddress', { provider: 'google', identityToken: 'token' }],
  ['/auth/nonce', 'noncePerAddress', {}],
  ['/auth/password-reset/request', 'resetPerAddress', { email: TEST_EMAIL }],
  ['/auth/password-reset/confirm', 'resetPerAddress', { ...CREDENTIALS, code: '123456' }],
  ['/feedback', 'feedbackPerAddress', buildFeedbackInput()],
])('limits POST %s by %s', async (path, limitName, body) => {
  await server.guest.post(path).send(body);

  await exhaustCounters(limitName);

  await server.guest.post(path).send(body).expect(429);
});

test('counts each client behind a trusted proxy separately', async () => {
  await server.guest.post('/auth/nonce').set('X-Forwarded-For', '192.0.2.1');

  await exhaustCounters('noncePerAddress');

  await server.guest.post('/auth/nonce').set('X-Forwarded-For', '192.0.2.2').expect(200);
});

test('limits the feedback of one member', async () => {
  const member = await server.createMember();

  const statusCounts = await countStatuses(11, () =>
    member.post('/feedback').send(buildFeedbackInput()),
  );

  expect(statusCounts).toEqual({ 204: 10, 429: 1 });
});

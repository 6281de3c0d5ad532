export const TEST_EMAIL = 'fan@example.com';
export const TEST_PASSWORD = 'front row forever';

// Each function returns a request for the account of `TEST_EMAIL`. `fields` overrides its body.

export function postRegistration(server, fields = {}) {
  return server.guest
    .post('/auth/register')
    .send({ email: TEST_EMAIL, password: TEST_PASSWORD, displayName: 'Fan', ...fields });
}

export function postLogin(server, fields = {}) {
  return server.guest
    .post('/auth/login')
    .send({ email: TEST_EMAIL, password: TEST_PASSWORD, ...fields });
}

/** Returns a valid body for POST /auth/oauth, unless `claimOverrides` invalidates its token. */
export async function buildOAuthInput(server, issuer, provider, claimOverrides = {}) {
  const nonce =
    provider === 'apple' ? (await server.guest.post('/auth/nonce')).body.nonce : undefined;
  const identityToken = await issuer.createIdentityToken(
    { provider, subject: 'subject-1', email: TEST_EMAIL, nonce },
    claimOverrides,
  );
  return { provider, identityToken, nonce };
}

export function buildFeedbackInput(fields = {}) {
  return {
    category: 'idea',
    text: 'Add a map of the stages.',
    contactOk: false,
    appVersion: '1.0.0',
    ...fields,
  };
}

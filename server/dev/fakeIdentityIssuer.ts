import { addMinutes, getUnixTime } from 'date-fns';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { IdentityProvider, IdentityProviders } from '../src/identities/identityProviders.ts';
import { hashNonce } from '../src/identities/nonces.ts';
import { providerNameSchema, type ProviderName } from '../src/identities/schemas.ts';

const AUDIENCE = 'sidestage-dev';
const TOKEN_TTL_MINUTES = 10;

export const identityTokenRequestSchema = z.object({
  provider: providerNameSchema,
  subject: z.string().min(1),
  email: z.string(),
  nonce: z.string().optional(),
});

export interface FakeIdentityIssuer {
  identityProviders: Required<IdentityProviders>;
  /** Signs a valid identity token, unless `claimOverrides` invalidates it. */
  createIdentityToken: (
    tokenRequest: z.infer<typeof identityTokenRequestSchema>,
    claimOverrides?: JWTPayload,
  ) => Promise<string>;
}

function getIssuer(provider: ProviderName): string {
  return `https://${provider}.issuer.invalid`;
}

/** Replaces Apple and Google with a new RS256 key, so that the real token verification runs. */
export async function createFakeIdentityIssuer(getNow: () => Date): Promise<FakeIdentityIssuer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const getKey = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });

  function createProvider(provider: ProviderName): IdentityProvider {
    return { issuers: [getIssuer(provider)], audiences: [AUDIENCE], getKey };
  }

  return {
    identityProviders: { apple: createProvider('apple'), google: createProvider('google') },
    createIdentityToken({ provider, subject, email, nonce }, claimOverrides) {
      const claims = {
        iss: getIssuer(provider),
        aud: AUDIENCE,
        sub: subject,
        exp: getUnixTime(addMinutes(getNow(), TOKEN_TTL_MINUTES)),
        email,
        email_verified: true,
        nonce: nonce && hashNonce(nonce),
        ...claimOverrides,
      };
      return new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
    },
  };
}

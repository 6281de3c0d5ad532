import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../config.ts';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface TokenClient {
  /** Returns the refresh token for `authorizationCode`. */
  exchangeCode: (authorizationCode: string) => Promise<string>;
  revokeToken: (refreshToken: string) => Promise<void>;
}

interface AppleCredentials {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

function signClientSecret(credentials: AppleCredentials): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
    .setIssuer(credentials.teamId)
    .setSubject(credentials.bundleId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(createPrivateKey(credentials.privateKey));
}

async function postForm(
  url: URL,
  credentials: AppleCredentials,
  fields: Record<string, string>,
): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: credentials.bundleId,
      client_secret: await signClientSecret(credentials),
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`POST ${url.href} returned ${response.status}: ${responseText}`);
  }
  return responseText;
}

/** Returns a client for Apple's token endpoints at `origin`, if `config` has a sign-in key. */
export function createAppleTokenClient(config: Config, origin: string): TokenClient | undefined {
  const {
    APPLE_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_PRIVATE_KEY: privateKey,
  } = config;
  if (!bundleId || !teamId || !keyId || !privateKey) {
    return undefined;
  }
  const credentials = { bundleId, teamId, keyId, privateKey };

  return {
    async exchangeCode(authorizationCode) {
      const responseText = await postForm(new URL('/auth/token', origin), credentials, {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      return tokenResponseSchema.parse(JSON.parse(responseText)).refresh_token;
    },
    async revokeToken(refreshToken) {
      await postForm(new URL('/auth/revoke', origin), credentials, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}

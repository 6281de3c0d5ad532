import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import type { Config } from '../config.ts';
import { APPLE_ORIGIN, createAppleTokenClient, type TokenClient } from './appleTokenClient.ts';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export interface IdentityProvider {
  issuers: string[];
  audiences: string[];
  getKey: JWTVerifyGetKey;
  tokenClient?: TokenClient;
}

export interface IdentityProviders {
  apple?: IdentityProvider;
  google?: IdentityProvider;
}

/** Returns the providers that `config` enables. Their keys are fetched at the first sign-in. */
export function createIdentityProviders(config: Config): IdentityProviders {
  const providers: IdentityProviders = {};
  if (config.APPLE_BUNDLE_ID) {
    providers.apple = {
      issuers: [APPLE_ORIGIN],
      audiences: [config.APPLE_BUNDLE_ID],
      getKey: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
      tokenClient: createAppleTokenClient(config, APPLE_ORIGIN),
    };
  }
  if (config.GOOGLE_CLIENT_IDS) {
    providers.google = {
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audiences: config.GOOGLE_CLIENT_IDS,
      getKey: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
    };
  }
  return providers;
}

import type { JWTVerifyGetKey } from 'jose';

export interface IdentityProvider {
  issuers: string[];
  audiences: string[];
  getKey: JWTVerifyGetKey;
}

export interface IdentityProviders {
  apple?: IdentityProvider;
  google?: IdentityProvider;
}

import type { ApiSchemas } from './api/types';

export type ProviderName = ApiSchemas['OAuthInput']['provider'];

/** A field that the provider did not supply is omitted, because the server refuses null. */
export type IdentityCredential = Omit<ApiSchemas['OAuthInput'], 'provider'>;

export interface IdentityProvider {
  /** Shows the provider's sign-in. Resolves to null if the user cancels. */
  requestCredential: (nonce: string) => Promise<IdentityCredential | null>;
}

/** A provider that this build or platform does not support is absent. */
export type IdentityProviders = Partial<Record<ProviderName, IdentityProvider>>;

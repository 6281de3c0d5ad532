export interface IdentityCredential {
  identityToken: string;
  nonce?: string;
  authorizationCode?: string;
  displayName?: string;
}

export interface IdentityProvider {
  /** Shows the provider's sign-in. Resolves to null if the user cancels. */
  requestCredential: (nonce: string) => Promise<IdentityCredential | null>;
}

/** A provider that this build or platform does not support is absent. */
export type IdentityProviders = Partial<Record<'apple' | 'google', IdentityProvider>>;

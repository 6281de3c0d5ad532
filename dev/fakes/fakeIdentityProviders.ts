import type { ApiClient } from '../../services/api/createApiClient';
import type {
  IdentityProvider,
  IdentityProviders,
  ProviderName,
} from '../../services/identityProviders';

/** Each provider has one user, whose tokens the dev server's fake issuer signs. */
export function createFakeIdentityProviders(api: ApiClient): IdentityProviders {
  function createProvider(provider: ProviderName, displayName: string): IdentityProvider {
    const subject = `${provider}-fan`;
    return {
      async requestCredential(nonce) {
        const { identityToken } = await api.sendRequest<{ identityToken: string }>({
          method: 'POST',
          url: '/dev/identity-token',
          data: { provider, subject, email: `${subject}@example.com`, nonce },
        });
        return { identityToken, nonce, displayName };
      },
    };
  }

  return {
    apple: createProvider('apple', 'Apple Fan'),
    google: createProvider('google', 'Google Fan'),
  };
}

import type { ApiClient } from '../../services/api/createApiClient';
import type { IdentityProviders } from '../../services/identityProviders';

export function createFakeIdentityProviders(api: ApiClient): IdentityProviders {
  return {};
}

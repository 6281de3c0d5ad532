import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import type { OAuthInput } from './schemas.ts';
import { identities, type Identity } from './tables.ts';

/** Stores the refresh token for `authorizationCode`. A failure is logged and does not stop sign-in. */
export async function storeRefreshToken(
  { database, identityProviders, logger }: Dependencies,
  userId: string,
  { provider, authorizationCode }: OAuthInput,
): Promise<void> {
  const tokenClient = identityProviders[provider]?.tokenClient;
  if (!tokenClient || !authorizationCode) {
    return;
  }
  try {
    const refreshToken = await tokenClient.exchangeCode(authorizationCode);
    await database.update(identities).set({ refreshToken }).where(eq(identities.userId, userId));
  } catch (error) {
    logger.warn({ err: error, provider }, 'Authorization code exchange failed');
  }
}

/** Revokes `refreshToken` at its provider. A failure is logged and does not stop account deletion. */
export async function revokeRefreshToken(
  { identityProviders, logger }: Dependencies,
  { provider, refreshToken }: Identity,
): Promise<void> {
  const tokenClient = identityProviders[provider]?.tokenClient;
  if (!tokenClient || !refreshToken) {
    return;
  }
  try {
    await tokenClient.revokeToken(refreshToken);
  } catch (error) {
    logger.warn({ err: error, provider }, 'Refresh token revocation failed');
  }
}

import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { emailSchema, MAX_DISPLAY_NAME_LENGTH } from '../accounts/schemas.ts';
import type { Dependencies } from '../dependencies.ts';
import { HttpError } from '../http/errors.ts';
import { nameSchema } from '../http/fieldSchemas.ts';
import { consumeNonce, hashNonce } from './nonces.ts';
import type { OAuthInput, ProviderName } from './schemas.ts';

const PROVIDER_LABELS = { apple: 'Apple', google: 'Google' };
const CLOCK_TOLERANCE_SECONDS = 60;
const DEFAULT_DISPLAY_NAME = 'Music fan';

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string().optional(),
  // The user cannot correct a profile claim, so an unusable one is ignored.
  name: nameSchema.nullable().catch(null),
  email: emailSchema.nullable().catch(null),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

type Claims = z.infer<typeof claimsSchema>;

export interface VerifiedIdentity {
  provider: ProviderName;
  subject: string;
  /** Null unless the provider has verified it. */
  email: string | null;
  displayName: string;
}

function createInvalidTokenError(provider: ProviderName): HttpError {
  const message = `We couldn’t confirm your ${PROVIDER_LABELS[provider]} sign-in. Try again.`;
  return new HttpError(401, 'invalid_identity_token', message);
}

async function verifyIdentityToken(
  { identityProviders, logger, getNow }: Dependencies,
  { provider, identityToken }: OAuthInput,
): Promise<Claims> {
  const label = PROVIDER_LABELS[provider];
  const identityProvider = identityProviders[provider];
  if (!identityProvider) {
    throw new HttpError(422, 'not_configured', `Signing in with ${label} isn’t available.`);
  }

  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await identityProvider.getKey(header, token);
    } catch (error) {
      // These two mean that the key set was fetched and the token does not name one of its keys.
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      logger.error({ err: error, provider }, 'Key set request failed');
      throw new HttpError(503, 'unavailable', `We can’t reach ${label} right now. Try again soon.`);
    }
  };

  try {
    const { payload } = await jwtVerify(identityToken, getKey, {
      algorithms: ['RS256'],
      issuer: identityProvider.issuers,
      audience: identityProvider.audiences,
      requiredClaims: ['exp'],
      currentDate: getNow(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof HttpError) {
      throw error;
    }
    logger.info({ provider, reason: String(error) }, 'Identity token refused');
    throw createInvalidTokenError(provider);
  }
}

async function verifyNonce(
  dependencies: Dependencies,
  { provider, nonce }: OAuthInput,
  claims: Claims,
): Promise<void> {
  if (!nonce || claims.nonce !== hashNonce(nonce) || !(await consumeNonce(dependencies, nonce))) {
    throw createInvalidTokenError(provider);
  }
}

/** Throws 401 for an invalid token or nonce, and 503 if the provider's keys cannot be fetched. */
export async function verifyIdentity(
  dependencies: Dependencies,
  input: OAuthInput,
): Promise<VerifiedIdentity> {
  const claims = await verifyIdentityToken(dependencies, input);
  // The app's Google sign-in library has no nonce parameter.
  if (input.provider === 'apple') {
    await verifyNonce(dependencies, input, claims);
  }
  const fullName = [input.displayName, claims.name].find(Boolean) ?? DEFAULT_DISPLAY_NAME;
  return {
    provider: input.provider,
    subject: claims.sub,
    email: claims.email_verified ? claims.email : null,
    displayName: Array.from(fullName).slice(0, MAX_DISPLAY_NAME_LENGTH).join(''),
  };
}

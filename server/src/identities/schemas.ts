import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../http/fieldSchemas.ts';

export const PROVIDER_NAMES = ['apple', 'google'] as const;

export const providerNameSchema = z.enum(PROVIDER_NAMES, { error: 'Choose Apple or Google' });

export const authOptionsSchema = z
  .object({ identityProviders: z.array(providerNameSchema), isPasswordResetAvailable: z.boolean() })
  .meta({ id: 'AuthOptions' });

export const nonceResultSchema = z.object({ nonce: z.string() });

export const oauthInputSchema = z
  .object({
    provider: providerNameSchema,
    identityToken: createTextSchema(10_000),
    nonce: createTextSchema(200)
      .optional()
      .describe('From `POST /auth/nonce`, not hashed. Required for Apple; ignored for Google.'),
    authorizationCode: createTextSchema(2000)
      .optional()
      .describe('From Apple. It lets the server revoke the sign-in when the account is deleted.'),
    displayName: createTextSchema(MAX_NAME_LENGTH)
      .optional()
      .describe('Names a new account. Apple gives the name once, outside the token.'),
  })
  .meta({ id: 'OAuthInput' });

export type ProviderName = z.infer<typeof providerNameSchema>;
export type OAuthInput = z.infer<typeof oauthInputSchema>;

import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../http/fieldSchemas.ts';

export const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .check(z.email('Enter an e-mail address, like name@example.com'));

const passwordSchema = z
  .string({ error: 'Enter your password' })
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name');

const leadMinutesSchema = z.literal([5, 10, 15, 30], { error: 'Choose 5, 10, 15 or 30 minutes' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    displayName: z.string(),
    isEditor: z.boolean(),
    pushOptIn: z.boolean(),
    newsOptIn: z.boolean(),
    defaultLeadMin: leadMinutesSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const authResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'AuthResult' });

export const registrationInputSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, displayName: displayNameSchema })
  .meta({ id: 'RegistrationInput' });

export const loginInputSchema = z
  .object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password') })
  .meta({ id: 'LoginInput' });

export const accountInputSchema = z
  .object({
    displayName: displayNameSchema,
    pushOptIn: z.boolean(),
    newsOptIn: z.boolean(),
    defaultLeadMin: leadMinutesSchema,
  })
  .partial()
  .meta({ id: 'AccountInput' });

export type User = z.infer<typeof userSchema>;
export type AuthResult = z.infer<typeof authResultSchema>;
export type RegistrationInput = z.infer<typeof registrationInputSchema>;
export type LoginInput = z.infer<typeof loginInputSchema>;
export type AccountInput = z.infer<typeof accountInputSchema>;

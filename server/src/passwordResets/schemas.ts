import { z } from 'zod';
import { emailSchema, newPasswordSchema } from '../accounts/schemas.ts';
import { createTextSchema } from '../http/fieldSchemas.ts';

export const RESET_CODE_LENGTH = 6;

const resetCodeSchema = createTextSchema(20)
  .overwrite(text => text.replaceAll(/\s/g, ''))
  .refine(
    code => code.length === RESET_CODE_LENGTH && /^\d+$/.test(code),
    `Enter the ${RESET_CODE_LENGTH}-digit code from the e-mail`,
  )
  .describe(`${RESET_CODE_LENGTH} digits. Spaces are ignored.`);

export const passwordResetRequestInputSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequestInput' });

export const passwordResetInputSchema = z
  .object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema })
  .meta({ id: 'PasswordResetInput' });

export type PasswordResetInput = z.infer<typeof passwordResetInputSchema>;

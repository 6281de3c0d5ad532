import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { findPasswordAccount } from '../accounts/queries.ts';
import { hashSecret } from '../accounts/secretHashes.ts';
import type { Dependencies } from '../dependencies.ts';
import { HttpError } from '../http/errors.ts';
import type { MailMessage } from './mailer.ts';
import { RESET_CODE_LENGTH } from './schemas.ts';
import { passwordResets } from './tables.ts';

const CODE_TTL_MINUTES = 15;

function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

function buildResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Sidestage password',
    text: [
      `Your Sidestage code is ${code}`,
      `Enter it in the app within ${CODE_TTL_MINUTES} minutes to choose a new password.`,
      'If you didn’t ask for a code, ignore this e-mail. Your password stays the same.',
    ].join('\n\n'),
  };
}

/** Replaces the reset code of the password account of `email`, if there is one, and mails it. */
export async function requestPasswordReset(
  { database, mailer, logger, getNow }: Dependencies,
  email: string,
): Promise<void> {
  if (!mailer) {
    throw new HttpError(422, 'not_configured', 'Resetting a password by e-mail isn’t available.');
  }
  // Hashed before the lookup, so that an unknown address takes as long as a known one.
  const code = generateResetCode();
  const codeHash = await hashSecret(code);
  const account = await findPasswordAccount(database, email);
  if (!account) {
    return;
  }

  const expiresAt = addMinutes(getNow(), CODE_TTL_MINUTES).toISOString();
  const row = { userId: account.userId, codeHash, attemptCount: 0, expiresAt };
  await database
    .insert(passwordResets)
    .values(row)
    .onConflictDoUpdate({ target: passwordResets.userId, set: row });

  // Not awaited: the SMTP server's latency or failure would reveal that the account exists.
  mailer.sendMail(buildResetMessage(email, code)).catch((error: unknown) => {
    logger.error({ err: error }, 'Password reset mail delivery failed');
  });
}

import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { findPasswordAccount } from '../accounts/queries.ts';
import { hashSecret, verifySecret } from '../accounts/secretHashes.ts';
import { users } from '../accounts/tables.ts';
import { runTransaction } from '../database/transactions.ts';
import type { Dependencies } from '../dependencies.ts';
import { createValidationError, type HttpError } from '../http/errors.ts';
import { deleteUserSessions } from '../sessions/queries.ts';
import type { PasswordResetInput } from './schemas.ts';
import { passwordResets } from './tables.ts';

/** Attempts on one code. The `resetAttemptPerAccount` rate limit counts them across codes. */
const MAX_ATTEMPT_COUNT = 5;

function createInvalidCodeError(): HttpError {
  return createValidationError({
    code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  });
}

/** Counts an attempt on the reset of `email`, and returns it unless it is expired or exhausted. */
async function recordAttempt(
  { database, getNow }: Dependencies,
  email: string,
): Promise<typeof passwordResets.$inferSelect | undefined> {
  const account = await findPasswordAccount(database, email);
  if (!account) {
    return undefined;
  }
  // One statement checks and increments the count, so concurrent guesses cannot exceed the limit.
  const [reset] = await database
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        eq(passwordResets.userId, account.userId),
        lt(passwordResets.attemptCount, MAX_ATTEMPT_COUNT),
        gte(passwordResets.expiresAt, getNow().toISOString()),
      ),
    )
    .returning();
  return reset;
}

/** Sets `password`, ends the user's sessions and returns their id. Throws 422 for an invalid `code`. */
export async function confirmPasswordReset(
  dependencies: Dependencies,
  { email, code, password }: PasswordResetInput,
): Promise<string> {
  const reset = await recordAttempt(dependencies, email);
  const isCodeCorrect = await verifySecret(reset?.codeHash, code);
  if (!reset || !isCodeCorrect) {
    throw createInvalidCodeError();
  }
  const { userId, codeHash } = reset;
  const passwordHash = await hashSecret(password);

  await runTransaction(dependencies.database, async transaction => {
    const { rowCount } = await transaction
      .delete(passwordResets)
      .where(and(eq(passwordResets.userId, userId), eq(passwordResets.codeHash, codeHash)));
    // A concurrent request has used or replaced the code.
    if (rowCount === 0) {
      throw createInvalidCodeError();
    }
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await deleteUserSessions(transaction, userId);
  });
  return userId;
}

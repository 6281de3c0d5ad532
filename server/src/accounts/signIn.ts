import type { Database } from '../database/connectDatabase.ts';
import type { Dependencies } from '../dependencies.ts';
import { HttpError } from '../http/errors.ts';
import { createSession } from '../sessions/queries.ts';
import { findPasswordAccount, getUser } from './queries.ts';
import type { AuthResult, LoginInput, RegistrationInput } from './schemas.ts';
import { hashSecret, verifySecret } from './secretHashes.ts';
import { users } from './tables.ts';

/** Creates a password account and returns its user id; throws 409 if `email` has one. */
export async function registerUser(
  { database, getNow }: Dependencies,
  { email, password, displayName }: RegistrationInput,
): Promise<string> {
  const passwordHash = await hashSecret(password);
  const [user] = await database
    .insert(users)
    .values({ email, passwordHash, displayName, createdAt: getNow().toISOString() })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) {
    const message = 'That e-mail address already has an account. Sign in instead.';
    throw new HttpError(409, 'email_taken', message, { email: message });
  }
  return user.id;
}

/** Returns the id of the user with `email` and `password`; throws 401 if there is none. */
export async function verifyCredentials(
  database: Database,
  { email, password }: LoginInput,
): Promise<string> {
  const account = await findPasswordAccount(database, email);
  const isPasswordCorrect = await verifySecret(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) {
    throw new HttpError(401, 'invalid_credentials', 'That e-mail and password don’t match.');
  }
  return account.userId;
}

/** Starts a session for `userId`, whom the caller has authenticated. */
export async function signInUser(dependencies: Dependencies, userId: string): Promise<AuthResult> {
  const user = await getUser(dependencies.database, userId);
  return { token: await createSession(dependencies, userId), user };
}

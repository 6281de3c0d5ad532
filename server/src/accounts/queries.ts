import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Database } from '../database/connectDatabase.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { AccountInput, User } from './schemas.ts';
import { users } from './tables.ts';

export const userColumns = omit(getTableColumns(users), ['passwordHash']);

export async function getUser(database: Database, userId: string): Promise<User> {
  const [user] = await database.select(userColumns).from(users).where(eq(users.id, userId));
  if (!user) {
    throw createNotFoundError();
  }
  return user;
}

/** Finds the account that signs in with the lowercase `email` and a password. */
export async function findPasswordAccount(
  database: Database,
  email: string,
): Promise<{ userId: string; passwordHash: string | null } | undefined> {
  const [account] = await database
    .select({ userId: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(sql`lower(${users.email})`, email), isNotNull(users.passwordHash)));
  return account;
}

export async function updateUser(
  database: Database,
  userId: string,
  input: AccountInput,
): Promise<User> {
  if (Object.keys(input).length > 0) {
    await database.update(users).set(input).where(eq(users.id, userId));
  }
  return getUser(database, userId);
}

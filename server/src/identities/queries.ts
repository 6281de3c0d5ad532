import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/connectDatabase.ts';
import { runTransaction } from '../database/transactions.ts';
import type { Dependencies } from '../dependencies.ts';
import { identities, type Identity } from './tables.ts';
import type { VerifiedIdentity } from './verifyIdentity.ts';

export async function findUserIdentity(
  database: Database,
  userId: string,
): Promise<Identity | undefined> {
  const [identity] = await database.select().from(identities).where(eq(identities.userId, userId));
  return identity;
}

/**
 * Creates the user of `provider` and `subject`, or updates their `email`, and returns their id.
 * An existing account is never matched by `email`.
 */
export function upsertIdentityUser(
  { database, getNow }: Dependencies,
  { provider, subject, email, displayName }: VerifiedIdentity,
): Promise<string> {
  return runTransaction(database, async transaction => {
    // Serializes concurrent first sign-ins, which have no row to lock yet.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`,
    );
    const [identity] = await transaction
      .select()
      .from(identities)
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));

    if (!identity) {
      const userId = randomUUID();
      const createdAt = getNow().toISOString();
      await transaction.insert(users).values({ id: userId, email, displayName, createdAt });
      await transaction.insert(identities).values({ provider, subject, userId });
      return userId;
    }
    if (email) {
      await transaction.update(users).set({ email }).where(eq(users.id, identity.userId));
    }
    return identity.userId;
  });
}

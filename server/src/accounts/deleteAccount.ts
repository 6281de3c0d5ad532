import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { findUserIdentity } from '../identities/queries.ts';
import { revokeRefreshToken } from '../identities/refreshTokens.ts';
import { users } from './tables.ts';

/** Deletes the user. Foreign keys detach their feedback and delete all their other rows. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const identity = await findUserIdentity(dependencies.database, userId);
  await dependencies.database.delete(users).where(eq(users.id, userId));
  if (identity) {
    await revokeRefreshToken(dependencies, identity);
  }
}

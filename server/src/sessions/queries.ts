import { addMilliseconds, differenceInMilliseconds } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gte, lt } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/connectDatabase.ts';
import type { Dependencies } from '../dependencies.ts';
import { sessions } from './tables.ts';
import { generateToken, hashToken } from './tokens.ts';

/** A session is renewed after this fraction of its lifetime, so that most requests write nothing. */
const RENEWAL_FRACTION = 0.1;

export interface ActiveSession {
  tokenHash: string;
  userId: string;
  isEditor: boolean;
  expiresAt: string;
}

function getLifetimeMs({ config }: Dependencies): number {
  return config.SESSION_TTL_DAYS * millisecondsInDay;
}

function calculateExpiry(dependencies: Dependencies): string {
  return addMilliseconds(dependencies.getNow(), getLifetimeMs(dependencies)).toISOString();
}

/**
 * Starts a session for `userId` and returns its token. Only the token's hash is stored.
 * Also deletes the expired sessions of all users.
 */
export async function createSession(dependencies: Dependencies, userId: string): Promise<string> {
  const { database, getNow } = dependencies;
  const token = generateToken();
  await database.delete(sessions).where(lt(sessions.expiresAt, getNow().toISOString()));
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: calculateExpiry(dependencies) });
  return token;
}

export async function findActiveSession(
  { database, getNow }: Dependencies,
  token: string,
): Promise<ActiveSession | undefined> {
  const [session] = await database
    .select({
      tokenHash: sessions.tokenHash,
      userId: sessions.userId,
      isEditor: users.isEditor,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, hashToken(token)),
        gte(sessions.expiresAt, getNow().toISOString()),
      ),
    );
  return session;
}

export async function renewSessionIfDue(
  dependencies: Dependencies,
  session: ActiveSession,
): Promise<void> {
  const expiresAt = calculateExpiry(dependencies);
  const elapsedMs = differenceInMilliseconds(expiresAt, session.expiresAt);
  if (elapsedMs >= getLifetimeMs(dependencies) * RENEWAL_FRACTION) {
    await dependencies.database
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.tokenHash, session.tokenHash));
  }
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}

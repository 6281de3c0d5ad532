import { isAfter } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import { users } from '../accounts/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Permission } from '../http/defineRoute.ts';
import { HttpError } from '../http/errors.ts';
import { sessions } from './tables.ts';
import { hashToken } from './tokens.ts';

export interface Session {
  userId: string;
  tokenHash: string;
}

/** Returns the bearer token of `request`; throws 401 without one. */
export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new HttpError(401, 'unauthenticated', 'Sign in to continue.');
  }
  return token;
}

/** Returns the request's session, or null on a guest route. Throws 401 or 403. */
export async function authorizeRequest(
  request: Request,
  permission: Permission,
  { database, getNow }: Dependencies,
): Promise<Session | null> {
  if (permission === 'guest') {
    return null;
  }
  const tokenHash = hashToken(getBearerToken(request));
  const [session] = await database
    .select({ userId: users.id, isEditor: users.isEditor, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, tokenHash));

  // A revoked token gets the same code as an expired one, so that the app keeps its queued writes.
  if (!session || isAfter(getNow(), session.expiresAt)) {
    throw new HttpError(401, 'token_expired', 'Your session has ended. Sign in again.');
  }
  if (permission === 'editor' && !session.isEditor) {
    throw new HttpError(403, 'forbidden', 'Only editors can do that.');
  }
  return { userId: session.userId, tokenHash };
}

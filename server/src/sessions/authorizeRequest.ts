import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import type { Permission } from '../http/defineRoute.ts';
import { HttpError } from '../http/errors.ts';
import { findActiveSession, renewSessionIfDue } from './queries.ts';

export interface Session {
  userId: string;
  tokenHash: string;
}

function findBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Returns the bearer token of `request`; throws 401 without one. */
export function getBearerToken(request: Request): string {
  const token = findBearerToken(request);
  if (!token) {
    throw new HttpError(401, 'unauthenticated', 'Sign in to continue.');
  }
  return token;
}

/** Returns null for a request without a bearer token; throws 401 for one with an expired token. */
export async function findOptionalSession(
  request: Request,
  dependencies: Dependencies,
): Promise<Session | null> {
  return authorizeRequest(request, findBearerToken(request) ? 'member' : 'guest', dependencies);
}

/** Returns the request's session, or null on a guest route. Throws 401 or 403. */
export async function authorizeRequest(
  request: Request,
  permission: Permission,
  dependencies: Dependencies,
): Promise<Session | null> {
  if (permission === 'guest') {
    return null;
  }
  const session = await findActiveSession(dependencies, getBearerToken(request));

  // A revoked token gets the same code as an expired one, so that the app keeps its queued writes.
  if (!session) {
    throw new HttpError(401, 'token_expired', 'Your session has ended. Sign in again.');
  }
  if (permission === 'editor' && !session.isEditor) {
    throw new HttpError(403, 'forbidden', 'Only editors can do that.');
  }
  await renewSessionIfDue(dependencies, session);
  return session;
}

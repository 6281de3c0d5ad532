import { addMilliseconds } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { Dependencies } from '../dependencies.ts';
import { sessions } from './tables.ts';
import { generateToken, hashToken } from './tokens.ts';

/** Starts a session for `userId` and returns its token. Only the token's hash is stored. */
export async function createSession(
  { database, config, getNow }: Dependencies,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(getNow(), config.SESSION_TTL_DAYS * millisecondsInDay);
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: expiresAt.toISOString() });
  return token;
}

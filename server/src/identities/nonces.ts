import { hash } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { generateToken } from '../sessions/tokens.ts';
import { signInNonces } from './tables.ts';

const NONCE_TTL_MINUTES = 15;

/** Returns the `nonce` claim that the app's Apple sign-in library derives from `nonce`. */
export function hashNonce(nonce: string): string {
  return hash('sha256', nonce, 'hex');
}

/** Issues a nonce, and deletes the expired ones. */
export async function createNonce({ database, getNow }: Dependencies): Promise<string> {
  const nonce = generateToken();
  const expiresAt = addMinutes(getNow(), NONCE_TTL_MINUTES).toISOString();
  await database.delete(signInNonces).where(lt(signInNonces.expiresAt, getNow().toISOString()));
  await database.insert(signInNonces).values({ nonceHash: hashNonce(nonce), expiresAt });
  return nonce;
}

/** Invalidates `nonce`; returns whether it was issued here, unused and unexpired. */
export async function consumeNonce(
  { database, getNow }: Dependencies,
  nonce: string,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInNonces)
    .where(
      and(
        eq(signInNonces.nonceHash, hashNonce(nonce)),
        gte(signInNonces.expiresAt, getNow().toISOString()),
      ),
    );
  return rowCount === 1;
}

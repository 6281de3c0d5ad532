import { hash, verify } from '@node-rs/argon2';

/** OWASP's recommended argon2id parameters. argon2id is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards encode the same accented character in different ways. */
function normalizeSecret(secret: string): string {
  return secret.normalize('NFKC');
}

/** Hashes a password or a reset code. */
export function hashSecret(secret: string): Promise<string> {
  return hash(normalizeSecret(secret), ARGON2_OPTIONS);
}

/** Computes one hash even without `secretHash`, so that timing does not reveal a missing row. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, normalizeSecret(secret));
}

import { hash } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { mapValues, memoize } from 'es-toolkit';
import type { Request, Response } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DatabaseConnection } from '../database/connectDatabase.ts';
import { HttpError } from '../http/errors.ts';
import { RATE_LIMITS, type RateLimitName } from './limits.ts';
import { rateLimits } from './tables.ts';

// Memoized, because each limiter starts a timer that deletes expired rows.
const getLimiters = memoize((database: DatabaseConnection) =>
  mapValues(
    RATE_LIMITS,
    (limit, limitName) =>
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: limitName,
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
      }),
  ),
);

/** Bounds the length of `key`, and keeps e-mail addresses out of the table. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

/** Returns the client's IP address, which is unknown once its socket has closed. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'unknown';
}

/** Counts one request for `key`. Past the limit, sets Retry-After on `response` and throws 429. */
export async function consumeRateLimit(
  database: DatabaseConnection,
  response: Response,
  limitName: RateLimitName,
  key: string,
): Promise<void> {
  try {
    await getLimiters(database)[limitName].consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const delayMs = rejection.msBeforeNext;
    const delayText = formatDistanceStrict(0, Math.max(delayMs, millisecondsInMinute), {
      roundingMethod: 'ceil',
    });
    response.setHeader('Retry-After', Math.ceil(delayMs / millisecondsInSecond));
    throw new HttpError(429, 'rate_limited', `That’s a lot of tries. Try again in ${delayText}.`);
  }
}

export async function resetRateLimit(
  database: DatabaseConnection,
  limitName: RateLimitName,
  key: string,
): Promise<void> {
  await getLimiters(database)[limitName].delete(hashKey(key));
}

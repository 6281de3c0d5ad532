import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';
import { describeError } from './describeError.ts';

/** Omits query parameters and request bodies, which errors carry and which can hold secrets. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...serializeError(error.cause) };
  }
  if (error instanceof Error) {
    return { type: error.name, message: describeError(error), stack: error.stack };
  }
  return { message: String(error) };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

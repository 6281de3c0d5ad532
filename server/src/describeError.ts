import { DrizzleQueryError } from 'drizzle-orm';

/** Returns the message that names the cause of `error`. */
export function describeError(error: unknown): string {
  // Its own message holds the query and its parameters, but not the cause.
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  // A host with several addresses fails with one error for each, and an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

import pg from 'pg';

/** Returns the SQLSTATE of `error`, which Drizzle wraps, or undefined for any other error. */
export function getPostgresErrorCode(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) {
    return error.code;
  }
  return error instanceof Error ? getPostgresErrorCode(error.cause) : undefined;
}

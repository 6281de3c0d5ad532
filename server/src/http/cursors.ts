import type { z } from 'zod';
import { HttpError } from './errors.ts';

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Decodes `cursor`; throws 400 unless its content matches `schema`. */
export function decodeCursor<Value>(schema: z.ZodType<Value>, cursor: string): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalid_cursor', 'This list is out of date. Refresh it.');
  }
}

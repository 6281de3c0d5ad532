import type { z } from 'zod';
import { createValidationError, type FieldErrors } from './errors.ts';

const MAX_FIELD_ERROR_COUNT = 100;

/** Parses `input` with `schema`; throws 422 with the first message of each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw createValidationError(fieldErrors);
}

import { createValidationError, type HttpError } from '../http/errors.ts';

/** Invalidates one row. The editor sees `message` beside the row's line number. */
export class RowError extends Error {}

/** Returns the 422 that refuses the whole text. */
export function createTextError(message: string): HttpError {
  return createValidationError({ timetableText: message });
}

/** Returns the first 40 characters of `value` in quotation marks. */
export function quoteValue(value: string): string {
  return `“${value.replace(/^(.{40}).+/su, '$1…')}”`;
}

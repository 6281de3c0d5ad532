import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string().describe('Shown to the user as it is.'),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .describe('Messages by dotted field path, such as `tracks.0.title`.'),
  })
  .meta({ id: 'ErrorResponse' });

export type FieldErrors = Record<string, string>;

/** A refusal. The app shows `message` and `fieldErrors`, so they are in the user's words. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }
}

export function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'We can’t find that. It may have been removed.');
}

export function createValidationError(fieldErrors: FieldErrors): HttpError {
  const [firstMessage = 'Check what you entered'] = Object.values(fieldErrors);
  return new HttpError(422, 'validation_failed', firstMessage, fieldErrors);
}

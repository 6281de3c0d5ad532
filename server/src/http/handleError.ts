import { DrizzleQueryError } from 'drizzle-orm';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { getPostgresErrorCode } from '../database/getPostgresErrorCode.ts';
import { HttpError } from './errors.ts';

/** The shape of the errors that Express and its body parser raise for a malformed request. */
const requestErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

/** SQLSTATE classes: connection, resources, prerequisite state and operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|55|57)/;

/** The rate limiter reports a refused connection without Drizzle's wrapper. */
const refusedConnectionSchema = z.object({ code: z.literal('ECONNREFUSED') });

function isDatabaseUnavailable(error: unknown): boolean {
  const errorCode = getPostgresErrorCode(error);
  if (errorCode) {
    return UNAVAILABLE_SQLSTATE.test(errorCode);
  }
  return error instanceof DrizzleQueryError || refusedConnectionSchema.safeParse(error).success;
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.limit) {
    const limitMegabytes = Number((requestError.limit / 2 ** 20).toFixed(2));
    return new HttpError(
      413,
      'too_large',
      `That is too much to send. The limit is ${limitMegabytes} MB.`,
    );
  }
  if (requestError) {
    return new HttpError(
      requestError.status,
      'malformed_request',
      'We couldn’t read that request.',
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'unavailable', 'Sidestage is briefly unavailable. Try again soon.');
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again soon.');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fieldErrors } = convertToHttpError(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  response.status(status).json({ code, message, fieldErrors });
}

import express, {
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { idParamsSchema } from '../http/fieldSchemas.ts';
import { createTextError } from './errors.ts';
import { importTimetable } from './importTimetable.ts';
import {
  MAX_TEXT_BYTES,
  TEXT_TOO_LARGE_MESSAGE,
  timetableImportInputSchema,
  timetableImportResultSchema,
} from './schemas.ts';

// JSON escapes make the body larger than its text.
const parseJson: RequestHandler = express.json({ limit: 3 * MAX_TEXT_BYTES });

/** Reports an oversized body with the limit of the text, which is the one that an editor can meet. */
function parseImportBody(request: Request, response: Response, next: NextFunction): void {
  parseJson(request, response, (error: unknown) => {
    const isTooLarge = error instanceof Error && 'limit' in error;
    next(isTooLarge ? createTextError(TEXT_TOO_LARGE_MESSAGE) : error);
  });
}

export const timetableImportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/editor/festivals/{id}/timetable-import',
    summary: 'Preview or apply a pasted festival timetable',
    permission: 'editor',
    params: idParamsSchema,
    bodyParser: { mediaType: 'application/json', middleware: parseImportBody },
    body: timetableImportInputSchema,
    response: timetableImportResultSchema,
    handle: ({ params, body }, dependencies) => importTimetable(dependencies, params.id, body),
  }),
];

import { z } from 'zod';
import { dateSchema, instantSchema } from '../http/fieldSchemas.ts';

export const MAX_TEXT_BYTES = 2 * 2 ** 20;
export const TEXT_TOO_LARGE_MESSAGE = 'This timetable is too big. The limit is 2 MB.';

export const timetableImportInputSchema = z
  .object({
    // Not trimmed: leading blank lines count towards line numbers, and a leading tab is a cell.
    timetableText: z
      .string({ error: 'Paste a timetable' })
      .min(1)
      .max(MAX_TEXT_BYTES, { error: TEXT_TOO_LARGE_MESSAGE, abort: true })
      .refine(text => Buffer.byteLength(text) <= MAX_TEXT_BYTES, TEXT_TOO_LARGE_MESSAGE)
      .describe('CSV or spreadsheet cells with a header row.'),
    isDryRun: z.boolean().default(false),
    skipInvalidRows: z.boolean().default(false),
  })
  .meta({ id: 'TimetableImportInput' });

const setScheduleSchema = z
  .object({
    stage: z.string(),
    festivalDate: dateSchema,
    startAt: instantSchema,
    endAt: instantSchema,
  })
  .meta({ id: 'TimetableSetSchedule' });

const addedSetSchema = setScheduleSchema
  .extend({
    artistName: z.string(),
    lineNumber: z.int(),
    isEndInferred: z
      .boolean()
      .describe('The row has no end, so it ends at the next start on its stage, within an hour.'),
  })
  .meta({ id: 'TimetableAddedSet' });

const changedSetSchema = addedSetSchema
  .extend({ previous: setScheduleSchema, pickCount: z.int() })
  .meta({ id: 'TimetableChangedSet' });

const removedSetSchema = setScheduleSchema
  .extend({ artistName: z.string(), pickCount: z.int() })
  .meta({ id: 'TimetableRemovedSet' });

const rowErrorSchema = z
  .object({ lineNumber: z.int(), message: z.string() })
  .meta({ id: 'TimetableRowError' });

export const timetableImportResultSchema = z
  .object({
    isApplied: z
      .boolean()
      .describe('False for a dry run, and for row errors that are not skipped.'),
    addedCount: z.int(),
    changedCount: z.int(),
    removedCount: z.int(),
    unchangedCount: z.int(),
    retainedCount: z.int().describe('Sets that stay because a row with an error may mean them.'),
    rowErrors: z.array(rowErrorSchema),
    addedSets: z.array(addedSetSchema),
    changedSets: z.array(changedSetSchema),
    removedSets: z.array(removedSetSchema),
    newArtistNames: z.array(z.string()),
    newStageNames: z.array(z.string()),
    timeZone: z.string().describe('The venue’s zone, in which the text was read.'),
  })
  .meta({ id: 'TimetableImportResult' });

export type SetSchedule = z.infer<typeof setScheduleSchema>;
export type TimetableImportInput = z.infer<typeof timetableImportInputSchema>;
export type TimetableImportResult = z.infer<typeof timetableImportResultSchema>;

import { z } from 'zod';
import { findTimeErrors } from '../../../../domain/editor/showTimes';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import type { ApiSchemas, Performance } from '../../../../services/api/types';
import {
  allowBlank,
  baseFieldSchemas,
  createListSchema,
  createRequiredReferenceSchema,
  createTextSchema,
  createWebUrlSchema,
  referenceSchema,
} from '../fieldSchemas';

const LIMITS = INPUT_LIMITS.PerformanceInput;

const slotSchema = z
  .object({
    /** Members' picks and reminders refer to it. Undefined for a new slot. */
    slotId: z.string().optional(),
    artist: createRequiredReferenceSchema('Choose an artist'),
    stage: allowBlank(createTextSchema(INPUT_LIMITS.LineupSlotInput.stage)),
    startAt: z.string(),
    endAt: z.string(),
  })
  .transform(({ slotId, artist, ...fields }): ApiSchemas['LineupSlotInput'] => ({
    ...fields,
    id: slotId,
    artistId: artist,
  }));

export const performanceSchema = z
  .object({
    ...baseFieldSchemas,
    title: createTextSchema(LIMITS.title),
    posterUrl: z.string().nullable(),
    venue: createRequiredReferenceSchema('Choose a venue'),
    startAt: z.string(),
    endAt: z.string(),
    lineup: createListSchema(slotSchema, LIMITS.lineup),
    type: z.custom<Performance['type']>(),
    status: z.custom<Performance['status']>(),
    priceText: createTextSchema(LIMITS.priceText),
    ticketUrl: allowBlank(createWebUrlSchema(LIMITS.ticketUrl)),
    ticketOpenAt: z.string().nullable(),
    festival: referenceSchema.nullable(),
    festivalDate: z.string().nullable(),
    /** The zone in which times are entered: the venue's, or the server's until one is chosen. */
    timeZone: z.string(),
    /** The `startAt` that the lineup was timed for. */
    lineupBaseAt: z.string(),
  })
  .superRefine((show, context) => {
    for (const error of findTimeErrors(show, show.festival !== null)) {
      context.addIssue({ code: 'custom', ...error });
    }
  })
  .transform(
    ({ venue, festival, timeZone, lineupBaseAt, ...fields }): ApiSchemas['PerformanceInput'] => ({
      ...fields,
      venueId: venue,
      festivalId: festival,
    }),
  );

export type PerformanceValues = z.input<typeof performanceSchema>;

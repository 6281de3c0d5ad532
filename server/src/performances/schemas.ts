import { z } from 'zod';
import {
  catalogFields,
  catalogInputFields,
  createTextSchema,
  dateSchema,
  idSchema,
  imageUrlSchema,
  instantSchema,
  nameSchema,
  webUrlSchema,
} from '../http/fieldSchemas.ts';

export const PERFORMANCE_TYPES = ['gig', 'tour', 'festival', 'special'] as const;
export const PERFORMANCE_STATUSES = ['scheduled', 'changed', 'cancelled'] as const;

const lineupSlotSchema = z
  .object({
    id: idSchema,
    performanceId: idSchema,
    artistId: idSchema,
    stage: z.string().nullable(),
    startAt: instantSchema,
    endAt: instantSchema,
    order: z.int(),
  })
  .meta({ id: 'LineupSlot' });

export const performanceSchema = z
  .object({
    ...catalogFields,
    title: z.string(),
    type: z.enum(PERFORMANCE_TYPES),
    status: z.enum(PERFORMANCE_STATUSES),
    venueId: idSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    priceText: z.string(),
    ticketUrl: z.string().nullable(),
    ticketOpenAt: instantSchema.nullable(),
    posterUrl: z.string().nullable(),
    festivalId: idSchema.nullable(),
    festivalDate: dateSchema.nullable(),
    lineup: z.array(lineupSlotSchema).describe('Sorted by `startAt`, then `order`.'),
    hasSetlist: z.boolean(),
  })
  .meta({ id: 'Performance' });

const lineupSlotInputSchema = z
  .object({
    id: idSchema.optional().describe('The id of an existing slot, which keeps its picks.'),
    artistId: idSchema,
    stage: nameSchema.nullable().default(null),
    startAt: instantSchema,
    endAt: instantSchema,
    order: z.int().min(0).max(100_000).optional(),
  })
  .meta({ id: 'LineupSlotInput' });

export const performanceInputSchema = z
  .object({
    ...catalogInputFields,
    title: nameSchema,
    type: z.enum(PERFORMANCE_TYPES, { error: 'Choose gig, tour, festival or special' }),
    status: z.enum(PERFORMANCE_STATUSES).optional().describe('Defaults to the stored status.'),
    venueId: idSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    priceText: createTextSchema(100).default(''),
    ticketUrl: webUrlSchema.nullable().default(null),
    ticketOpenAt: instantSchema.nullable().default(null),
    posterUrl: imageUrlSchema.nullable().default(null),
    festivalId: idSchema.nullable().default(null),
    festivalDate: dateSchema.nullable().default(null),
    lineup: z.array(lineupSlotInputSchema).max(10_000, 'List at most 10,000 sets').default([]),
  })
  .meta({ id: 'PerformanceInput' });

export type LineupSlot = z.infer<typeof lineupSlotSchema>;
export type LineupSlotInput = z.infer<typeof lineupSlotInputSchema>;
export type Performance = z.infer<typeof performanceSchema>;
export type PerformanceInput = z.infer<typeof performanceInputSchema>;

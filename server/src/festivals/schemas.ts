import { z } from 'zod';
import {
  catalogFields,
  catalogInputFields,
  dateSchema,
  idSchema,
  imageUrlSchema,
  nameSchema,
} from '../http/fieldSchemas.ts';

export const MAX_STAGE_COUNT = 300;

export const festivalSchema = z
  .object({
    ...catalogFields,
    name: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    venueId: idSchema,
    stages: z.array(z.string()),
    posterUrl: z.string().nullable(),
  })
  .meta({ id: 'Festival' });

export const festivalInputSchema = z
  .object({
    ...catalogInputFields,
    name: nameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    venueId: idSchema,
    stages: z
      .array(nameSchema)
      .max(MAX_STAGE_COUNT, `List at most ${MAX_STAGE_COUNT} stages`)
      .default([]),
    posterUrl: imageUrlSchema.nullable().default(null),
  })
  .refine(festival => festival.endDate >= festival.startDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first day',
  })
  .meta({ id: 'FestivalInput' });

export type Festival = z.infer<typeof festivalSchema>;
export type FestivalInput = z.infer<typeof festivalInputSchema>;

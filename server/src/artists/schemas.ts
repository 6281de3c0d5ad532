import { z } from 'zod';
import {
  catalogFields,
  catalogInputFields,
  createTextSchema,
  imageUrlSchema,
  nameSchema,
} from '../http/fieldSchemas.ts';

export const artistSummarySchema = z
  .object({
    ...catalogFields,
    name: z.string(),
    genre: z.string(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'ArtistSummary' });

export const artistSchema = artistSummarySchema
  .extend({ bio: z.string(), members: z.array(z.object({ name: z.string(), role: z.string() })) })
  .meta({ id: 'Artist' });

export const artistInputSchema = z
  .object({
    ...catalogInputFields,
    name: nameSchema,
    genre: createTextSchema(60).default(''),
    photoUrl: imageUrlSchema.nullable().default(null),
    bio: createTextSchema(5000).default(''),
    members: z
      .array(z.object({ name: nameSchema, role: createTextSchema(100).default('') }))
      .max(100, 'List at most 100 members')
      .default([]),
  })
  .meta({ id: 'ArtistInput' });

export type ArtistSummary = z.infer<typeof artistSummarySchema>;
export type Artist = z.infer<typeof artistSchema>;
export type ArtistInput = z.infer<typeof artistInputSchema>;

import { z } from 'zod';
import {
  catalogFields,
  catalogInputFields,
  createTextSchema,
  idSchema,
  nameSchema,
  webUrlSchema,
} from '../http/fieldSchemas.ts';

const songSchema = z
  .object({
    order: z.int(),
    title: z.string(),
    lyrics: z.string().nullable(),
    mvUrl: z.string().nullable(),
    isEncore: z.boolean(),
  })
  .meta({ id: 'Song' });

export const setlistSchema = z
  .object({
    ...catalogFields,
    performanceId: idSchema,
    artistId: idSchema,
    songs: z.array(songSchema),
  })
  .meta({ id: 'Setlist' });

const songInputSchema = z.object({
  order: z.int().min(0).max(999),
  title: nameSchema,
  lyrics: createTextSchema(10_000).nullable().default(null),
  mvUrl: webUrlSchema.nullable().default(null),
  isEncore: z.boolean().default(false),
});

export const setlistInputSchema = z
  .object({
    ...catalogInputFields,
    performanceId: idSchema,
    artistId: idSchema,
    songs: z
      .array(songInputSchema)
      .min(1, 'Add at least one song')
      .max(200, 'List at most 200 songs'),
  })
  .meta({ id: 'SetlistInput' });

export type Setlist = z.infer<typeof setlistSchema>;
export type SetlistInput = z.infer<typeof setlistInputSchema>;

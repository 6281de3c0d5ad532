import { z } from 'zod';
import {
  catalogFields,
  catalogInputFields,
  createTextSchema,
  dateSchema,
  idSchema,
  imageUrlSchema,
  nameSchema,
  webUrlSchema,
} from '../http/fieldSchemas.ts';

export const RELEASE_TYPES = ['album', 'ep', 'single'] as const;

export const albumSchema = z
  .object({
    ...catalogFields,
    artistId: idSchema,
    additionalArtistIds: z.array(idSchema),
    title: z.string(),
    releaseDate: dateSchema,
    releaseType: z.enum(RELEASE_TYPES),
    recordLabel: z.string(),
    description: z.string(),
    coverUrl: z.string().nullable(),
    tracks: z.array(
      z.object({ no: z.int(), title: z.string(), durationSeconds: z.int().nullable() }),
    ),
    links: z.array(z.object({ label: z.string(), url: z.string() })),
    externalId: z.string().nullable(),
  })
  .meta({ id: 'Album' });

const trackInputSchema = z.object({
  no: z.int({ error: 'Enter a track number from 1 to 999' }).min(1).max(999),
  title: nameSchema,
  durationSeconds: z
    .int({ error: 'Enter a length, like 3:42' })
    .min(1)
    .max(86_400)
    .nullable()
    .default(null),
});

export const albumInputSchema = z
  .object({
    ...catalogInputFields,
    artistId: idSchema,
    additionalArtistIds: z.array(idSchema).max(30, 'Add at most 30 other artists').default([]),
    title: nameSchema,
    releaseDate: dateSchema,
    releaseType: z.enum(RELEASE_TYPES, { error: 'Choose album, EP or single' }).default('album'),
    recordLabel: createTextSchema(100).default(''),
    description: createTextSchema(2000).default(''),
    coverUrl: imageUrlSchema.nullable().default(null),
    tracks: z.array(trackInputSchema).max(200, 'List at most 200 tracks').default([]),
    links: z
      .array(
        z.object({ label: createTextSchema(60).min(1, 'Name the service'), url: webUrlSchema }),
      )
      .max(20, 'Add at most 20 links')
      .default([]),
    externalId: createTextSchema(200).nullable().default(null),
  })
  .meta({ id: 'AlbumInput' });

export type Album = z.infer<typeof albumSchema>;
export type AlbumInput = z.infer<typeof albumInputSchema>;

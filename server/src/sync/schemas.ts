import { z } from 'zod';
import { albumSchema } from '../albums/schemas.ts';
import { artistSummarySchema } from '../artists/schemas.ts';
import { entityTypeSchema } from '../catalog/schemas.ts';
import { festivalSchema } from '../festivals/schemas.ts';
import { dateSchema, idSchema, instantSchema } from '../http/fieldSchemas.ts';
import { newsSummarySchema } from '../news/schemas.ts';
import { performanceSchema } from '../performances/schemas.ts';
import { venueSchema } from '../venues/schemas.ts';

const syncWindowSchema = z
  .object({
    minEndAt: instantSchema.describe('Of performances and festivals.'),
    minReleaseDate: dateSchema.describe('Of albums.'),
    minPublishedAt: instantSchema.describe('Of news.'),
  })
  .meta({ id: 'SyncWindow', description: 'Lower bounds of what sync carries.' });

const changeSetSchema = z
  .object({
    artists: z.array(artistSummarySchema),
    venues: z.array(venueSchema),
    albums: z.array(albumSchema),
    performances: z.array(performanceSchema),
    festivals: z.array(festivalSchema),
    news: z.array(newsSummarySchema),
    deletions: z
      .array(z.object({ entityType: entityTypeSchema, id: idSchema }))
      .describe('Changed entities that are deleted, hidden or outside the window.'),
  })
  .meta({ id: 'ChangeSet' });

export const syncPageSchema = z
  .object({
    changes: changeSetSchema.nullable().describe('Null when nothing changed.'),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.boolean().describe('True on the first page of a sync from the start.'),
    window: syncWindowSchema,
  })
  .meta({ id: 'SyncPage' });

export type SyncWindow = z.infer<typeof syncWindowSchema>;
export type ChangeSet = z.infer<typeof changeSetSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;

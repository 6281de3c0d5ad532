import { z } from 'zod';
import { entityReferenceSchema, entityTypeSchema } from '../catalog/schemas.ts';
import {
  catalogFields,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  searchQuerySchema,
} from '../http/fieldSchemas.ts';
import { pageQuerySchema } from '../http/pagination.ts';

export const entitySummarySchema = z
  .object({
    ...entityReferenceSchema.shape,
    ...catalogFields,
    subtitle: z.string().describe('The genre, city, artist, venue, show or summary, by type.'),
    startDate: dateSchema.nullable().describe('A release date, or a festival’s first day.'),
    startAt: instantSchema.nullable().describe('A show’s start, or the time of a news item.'),
    timeZone: z.string().nullable().describe('The zone of a venue, or of a show’s venue.'),
    isCancelled: z.boolean(),
    hiddenBy: z.array(entityReferenceSchema).describe('The drafts that hide the whole entity.'),
    draftPartCount: z.int().describe('Draft artists and festival days that hide a part of it.'),
  })
  .meta({ id: 'EntitySummary' });

export const summaryQuerySchema = pageQuerySchema.extend({
  entityType: entityTypeSchema,
  q: searchQuerySchema.optional(),
  visibility: z
    .enum(['draft', 'hidden'])
    .optional()
    .describe('`hidden` is published, but hidden by a draft.'),
  festivalId: idSchema.optional().describe('Keeps only the days of this festival.'),
});

export const similarQuerySchema = z.object({
  entityType: z.enum(['artist', 'venue', 'album']),
  title: nameSchema,
});

export const overviewSchema = z
  .object({
    counts: z.array(
      z.object({
        entityType: entityTypeSchema,
        totalCount: z.int(),
        draftCount: z.int(),
        hiddenCount: z.int(),
      }),
    ),
    defaultTimeZone: z.string(),
  })
  .meta({ id: 'EditorOverview' });

export const publicationInputSchema = z
  .object({ ids: z.array(idSchema).max(20_000, 'Publish at most 20,000 drafts at once') })
  .meta({ id: 'PublicationInput' });

export type EntitySummary = z.infer<typeof entitySummarySchema>;
export type SummaryQuery = z.infer<typeof summaryQuerySchema>;
export type SimilarQuery = z.infer<typeof similarQuerySchema>;
export type EntityCounts = z.infer<typeof overviewSchema>['counts'][number];

import { z } from 'zod';
import { entityReferenceSchema } from '../catalog/schemas.ts';
import {
  catalogFields,
  catalogInputFields,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../http/fieldSchemas.ts';

export const newsSummarySchema = z
  .object({ ...catalogFields, title: z.string(), summary: z.string(), publishedAt: instantSchema })
  .meta({ id: 'NewsSummary' });

export const newsItemSchema = newsSummarySchema
  .extend({
    body: z.string(),
    relatedIds: z.array(idSchema),
    related: z.array(entityReferenceSchema),
  })
  .meta({ id: 'NewsItem' });

export const newsItemInputSchema = z
  .object({
    ...catalogInputFields,
    title: nameSchema,
    summary: createTextSchema(500).min(1, 'Fill in this field'),
    body: createTextSchema(20_000).min(1, 'Fill in this field'),
    publishedAt: instantSchema,
    relatedIds: z.array(idSchema).max(50, 'Link at most 50 items').default([]),
  })
  .meta({ id: 'NewsItemInput' });

export type NewsSummary = z.infer<typeof newsSummarySchema>;
export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsItemInput = z.infer<typeof newsItemInputSchema>;

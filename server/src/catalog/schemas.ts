import { z } from 'zod';
import { idSchema } from '../http/fieldSchemas.ts';

export const ENTITY_TYPES = [
  'artist',
  'venue',
  'album',
  'performance',
  'festival',
  'setlist',
  'news',
] as const;

export const entityTypeSchema = z.enum(ENTITY_TYPES).meta({ id: 'EntityType' });

export const entityReferenceSchema = z
  .object({
    entityType: entityTypeSchema,
    id: idSchema,
    title: z.string(),
    imageUrl: z.string().nullable(),
  })
  .meta({ id: 'EntityReference' });

export type EntityType = z.infer<typeof entityTypeSchema>;
export type EntityReference = z.infer<typeof entityReferenceSchema>;

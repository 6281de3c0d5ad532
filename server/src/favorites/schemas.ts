import { z } from 'zod';
import { albumSchema } from '../albums/schemas.ts';
import { artistSummarySchema } from '../artists/schemas.ts';
import { idSchema, instantSchema } from '../http/fieldSchemas.ts';
import { performanceSchema } from '../performances/schemas.ts';
import { venueSchema } from '../venues/schemas.ts';

export const FAVORITE_TARGET_TYPES = ['artist', 'performance', 'venue', 'album'] as const;

const favoriteFields = { targetId: idSchema, createdAt: instantSchema };

export const favoriteSchema = z
  .discriminatedUnion('targetType', [
    z.object({ ...favoriteFields, targetType: z.literal('artist'), target: artistSummarySchema }),
    z.object({
      ...favoriteFields,
      targetType: z.literal('performance'),
      target: performanceSchema,
    }),
    z.object({ ...favoriteFields, targetType: z.literal('venue'), target: venueSchema }),
    z.object({ ...favoriteFields, targetType: z.literal('album'), target: albumSchema }),
  ])
  .meta({ id: 'Favorite' });

export const favoriteKeySchema = z.object({
  targetType: z.enum(FAVORITE_TARGET_TYPES, { error: 'Choose an artist, show, venue or album' }),
  targetId: idSchema,
});

export type Favorite = z.infer<typeof favoriteSchema>;
export type FavoriteKey = z.infer<typeof favoriteKeySchema>;

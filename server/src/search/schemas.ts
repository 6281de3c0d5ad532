import { z } from 'zod';
import { artistSummarySchema } from '../artists/schemas.ts';
import { performanceSchema } from '../performances/schemas.ts';
import { venueSchema } from '../venues/schemas.ts';

export const searchResultsSchema = z
  .object({
    performances: z.array(performanceSchema),
    artists: z.array(artistSummarySchema),
    venues: z.array(venueSchema),
  })
  .meta({ id: 'SearchResults' });

export type SearchResults = z.infer<typeof searchResultsSchema>;

import { z } from 'zod';
import {
  catalogFields,
  catalogInputFields,
  createTextSchema,
  imageUrlSchema,
  nameSchema,
  timeZoneSchema,
} from '../http/fieldSchemas.ts';

export const venueSchema = z
  .object({
    ...catalogFields,
    name: z.string(),
    addressText: z.string(),
    city: z.string(),
    lat: z.number(),
    lng: z.number(),
    capacity: z.int().nullable(),
    photoUrl: z.string().nullable(),
    timeZone: z.string(),
  })
  .meta({ id: 'Venue' });

export const venueInputSchema = z
  .object({
    ...catalogInputFields,
    name: nameSchema,
    addressText: nameSchema,
    city: createTextSchema(100).default(''),
    lat: z.number({ error: 'Enter a latitude from -90 to 90' }).min(-90).max(90),
    lng: z.number({ error: 'Enter a longitude from -180 to 180' }).min(-180).max(180),
    capacity: z
      .int({ error: 'Enter a whole number from 1 to 1,000,000' })
      .min(1)
      .max(1_000_000)
      .nullable()
      .default(null),
    photoUrl: imageUrlSchema.nullable().default(null),
    timeZone: timeZoneSchema.optional().describe('Defaults to the server’s `TIME_ZONE`.'),
  })
  .meta({ id: 'VenueInput' });

export type Venue = z.infer<typeof venueSchema>;
export type VenueInput = z.infer<typeof venueInputSchema>;

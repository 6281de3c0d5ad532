import { createPublicRoutes, listQuerySchema } from '../catalog/createPublicRoutes.ts';
import type { CatalogResource } from '../catalog/resource.ts';
import type { Route } from '../http/defineRoute.ts';
import { nameSchema } from '../http/fieldSchemas.ts';
import { findVenues, findVisibleVenues, saveVenue } from './queries.ts';
import { venueInputSchema, venueSchema, type Venue, type VenueInput } from './schemas.ts';
import { venues } from './tables.ts';

export const venueResource: CatalogResource<Venue, VenueInput> = {
  entityType: 'venue',
  path: 'venues',
  table: venues,
  schema: venueSchema,
  inputSchema: venueInputSchema,
  finders: { public: findVisibleVenues, editor: findVenues },
  saveEntity: saveVenue,
};

export const venueRoutes: Route[] = createPublicRoutes(venueResource, {
  querySchema: listQuerySchema,
  getOrder: () => ({
    column: venues.name,
    direction: 'asc',
    valueSchema: nameSchema,
    getValue: venue => venue.name,
  }),
});

import { createPublicRoutes, listQuerySchema } from '../catalog/createPublicRoutes.ts';
import type { CatalogResource } from '../catalog/resource.ts';
import type { Route } from '../http/defineRoute.ts';
import { nameSchema } from '../http/fieldSchemas.ts';
import { findArtists, findVisibleArtists, saveArtist } from './queries.ts';
import { artistInputSchema, artistSchema, type Artist, type ArtistInput } from './schemas.ts';
import { artists } from './tables.ts';

export const artistResource: CatalogResource<Artist, ArtistInput> = {
  entityType: 'artist',
  path: 'artists',
  table: artists,
  schema: artistSchema,
  inputSchema: artistInputSchema,
  finders: { public: findVisibleArtists, editor: findArtists },
  saveEntity: saveArtist,
};

export const artistRoutes: Route[] = createPublicRoutes(artistResource, {
  querySchema: listQuerySchema,
  getOrder: () => ({
    column: artists.name,
    direction: 'asc',
    valueSchema: nameSchema,
    getValue: artist => artist.name,
  }),
});

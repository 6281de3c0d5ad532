import { and, eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { artists } from '../artists/tables.ts';
import { createPublicRoutes, listQuerySchema } from '../catalog/createPublicRoutes.ts';
import type { CatalogResource } from '../catalog/resource.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Route } from '../http/defineRoute.ts';
import { dateSchema, idSchema, nameSchema, searchQuerySchema } from '../http/fieldSchemas.ts';
import {
  findAlbums,
  findVisibleAlbums,
  hasAlbumArtist,
  matchesAlbumQuery,
  saveAlbum,
} from './queries.ts';
import {
  albumInputSchema,
  albumSchema,
  RELEASE_TYPES,
  type Album,
  type AlbumInput,
} from './schemas.ts';
import { albums } from './tables.ts';

export const albumResource: CatalogResource<Album, AlbumInput> = {
  entityType: 'album',
  path: 'albums',
  table: albums,
  schema: albumSchema,
  inputSchema: albumInputSchema,
  finders: { public: findVisibleAlbums, editor: findAlbums },
  saveEntity: saveAlbum,
};

export const albumRoutes: Route[] = createPublicRoutes(albumResource, {
  querySchema: listQuerySchema.extend({
    q: searchQuerySchema.optional().describe('Matches album, artist and track names.'),
    artistId: z
      .union([idSchema, z.array(idSchema).max(100)])
      .optional()
      .describe('Repeat it to match any of up to 100 artists.'),
    genre: nameSchema.optional(),
    releaseType: z.enum(RELEASE_TYPES).optional(),
    maxReleaseDate: dateSchema.optional(),
  }),
  getFilter: query =>
    and(
      query.q ? matchesAlbumQuery(query.q) : undefined,
      query.artistId ? hasAlbumArtist(isAnyOf(artists.id, [query.artistId].flat())) : undefined,
      query.genre ? hasAlbumArtist(eq(artists.genre, query.genre)) : undefined,
      query.releaseType ? eq(albums.releaseType, query.releaseType) : undefined,
      query.maxReleaseDate ? lte(albums.releaseDate, query.maxReleaseDate) : undefined,
    ),
  getOrder: () => ({
    column: albums.releaseDate,
    direction: 'desc',
    valueSchema: dateSchema,
    getValue: album => album.releaseDate,
  }),
});

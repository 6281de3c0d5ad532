import { createApi } from '@reduxjs/toolkit/query/react';
import type {
  Album,
  Artist,
  EntityType,
  Festival,
  NewsItem,
  Page,
  Performance,
  QueryOf,
  Setlist,
  Venue,
} from '../../services/api/types';
import { baseQuery, cursorPagination } from './baseQuery';

export const ENTITY_TYPES: EntityType[] = [
  'artist',
  'venue',
  'album',
  'performance',
  'festival',
  'setlist',
  'news',
];

/** The API's path segment for each entity type. */
export const RESOURCE_PATHS = {
  artist: 'artists',
  venue: 'venues',
  album: 'albums',
  performance: 'performances',
  festival: 'festivals',
  setlist: 'setlists',
  news: 'news',
} as const satisfies Record<EntityType, string>;

/** Ids get a prefix: RTK Query keys a plain object by them, and a link can supply "constructor". */
export function createTags(
  type: EntityType,
  entities: { id: string }[] = [],
): { type: EntityType; id: string }[] {
  return entities.map(({ id }) => ({ type, id: `id:${id}` }));
}

/**
 * Published content that sync does not carry. Results are persisted, shown at once and revalidated
 * in the background. `refetchOnReconnect` must stay off: it deletes every result that is not on screen.
 */
export const catalogApi = createApi({
  reducerPath: 'catalogApi',
  baseQuery,
  tagTypes: ENTITY_TYPES,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: build => {
    const defineDetail = <Entity>(
      type: EntityType,
    ): ReturnType<typeof build.query<Entity | null, string>> =>
      build.query<Entity | null, string>({
        query: id => ({
          url: `/${RESOURCE_PATHS[type]}/${encodeURIComponent(id)}`,
          isNullable: true,
        }),
        providesTags: (_entity, _error, id) => createTags(type, [{ id }]),
      });

    const definePages = <Entity extends { id: string }, Query extends object>(
      type: EntityType,
    ): ReturnType<typeof build.infiniteQuery<Page<Entity>, Query, string | null>> =>
      build.infiniteQuery<Page<Entity>, Query, string | null>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({
          url: `/${RESOURCE_PATHS[type]}`,
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: result =>
          createTags(
            type,
            result?.pages.flatMap(page => page.items),
          ),
      });

    return {
      getAlbum: defineDetail<Album>('album'),
      getArtist: defineDetail<Artist>('artist'),
      getFestival: defineDetail<Festival>('festival'),
      getNewsItem: defineDetail<NewsItem>('news'),
      getPerformance: defineDetail<Performance>('performance'),
      getSetlist: defineDetail<Setlist>('setlist'),
      getVenue: defineDetail<Venue>('venue'),
      getAlbumPages: definePages<Album, QueryOf<'/albums'>>('album'),
      getNewsPages: definePages<NewsItem, QueryOf<'/news'>>('news'),
      getPerformancePages: definePages<Performance, QueryOf<'/performances'>>('performance'),
      getArtistAlbums: build.query<Album[], string>({
        query: artistId => ({ url: '/albums', params: { artistId }, isEveryPage: true }),
        providesTags: albums => createTags('album', albums),
      }),
      getAllPerformances: build.query<Performance[], QueryOf<'/performances'>>({
        query: params => ({ url: '/performances', params, isEveryPage: true }),
        providesTags: performances => createTags('performance', performances),
      }),
      getPerformanceSetlists: build.query<Setlist[], string>({
        query: performanceId => ({
          url: '/setlists',
          params: { performanceId },
          isEveryPage: true,
        }),
        // The server resends a performance whenever one of its setlists changes.
        providesTags: (setlists, _error, performanceId) => [
          ...createTags('performance', [{ id: performanceId }]),
          ...createTags('setlist', setlists),
        ],
      }),
    };
  },
});

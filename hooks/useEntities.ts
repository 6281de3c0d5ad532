import { isNotFound } from '../services/api/apiError';
import type {
  Album,
  ArtistSummary,
  Favorite,
  Festival,
  Performance,
  Venue,
} from '../services/api/types';
import { catalogApi } from '../store/api/catalogApi';
import {
  selectAlbumsById,
  selectArtistsById,
  selectFestivalsById,
  selectPerformancesById,
  selectVenuesById,
} from '../store/catalog/catalogSelectors';
import { selectFavoritesByTargetId } from '../store/member/memberSelectors';
import type { RootState } from '../store/types';
import { useAppSelector } from './useStore';

// Each hook reads the synced catalog first, and requests the entity only when it is not there.

export type Loadable<Entity> =
  | { status: 'ready'; entity: Entity }
  | { status: 'loading' | 'notFound' | 'error'; retry: () => void };

interface QueryState<Entity> {
  currentData?: Entity | null;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Converts a query's state. `staleEntity` is shown until the server answers, and offline. */
export function getLoadable<Entity>(
  query: QueryState<Entity>,
  staleEntity?: Entity,
): Loadable<Entity> {
  const retry = (): void => void query.refetch();
  if (query.currentData === null || isNotFound(query.error)) {
    return { status: 'notFound', retry };
  }
  const entity = query.currentData ?? staleEntity;
  if (entity) {
    return { status: 'ready', entity };
  }
  return { status: query.error && !query.isFetching ? 'error' : 'loading', retry };
}

/** `id` can come from a link, so an inherited key such as "constructor" must not match. */
export function useStoredEntity<Entity>(
  selectEntitiesById: (state: RootState) => Record<string, Entity>,
  id: string,
): Entity | undefined {
  return useAppSelector(state =>
    Object.hasOwn(selectEntitiesById(state), id) ? selectEntitiesById(state)[id] : undefined,
  );
}

function useFavorite(targetId: string): Favorite | undefined {
  return useStoredEntity(selectFavoritesByTargetId, targetId);
}

export function useAlbum(albumId: string): Loadable<Album> {
  const entity = useStoredEntity(selectAlbumsById, albumId);
  const query = catalogApi.useGetAlbumQuery(albumId, { skip: Boolean(entity) });
  const favorite = useFavorite(albumId);
  return entity
    ? { status: 'ready', entity }
    : getLoadable(query, favorite?.targetType === 'album' ? favorite.target : undefined);
}

export function usePerformance(performanceId: string): Loadable<Performance> {
  const entity = useStoredEntity(selectPerformancesById, performanceId);
  const query = catalogApi.useGetPerformanceQuery(performanceId, { skip: Boolean(entity) });
  const favorite = useFavorite(performanceId);
  return entity
    ? { status: 'ready', entity }
    : getLoadable(query, favorite?.targetType === 'performance' ? favorite.target : undefined);
}

export function useArtistSummary(artistId: string): Loadable<ArtistSummary> {
  const entity = useStoredEntity(selectArtistsById, artistId);
  const query = catalogApi.useGetArtistQuery(artistId, { skip: Boolean(entity) });
  return entity ? { status: 'ready', entity } : getLoadable(query);
}

export function useFestival(festivalId: string): Loadable<Festival> {
  const entity = useStoredEntity(selectFestivalsById, festivalId);
  const query = catalogApi.useGetFestivalQuery(festivalId, { skip: Boolean(entity) });
  return entity ? { status: 'ready', entity } : getLoadable(query);
}

export function useVenue(venueId: string): Loadable<Venue> {
  const entity = useStoredEntity(selectVenuesById, venueId);
  const query = catalogApi.useGetVenueQuery(venueId, { skip: Boolean(entity) });
  return entity ? { status: 'ready', entity } : getLoadable(query);
}

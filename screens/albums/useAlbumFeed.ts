import { skipToken } from '@reduxjs/toolkit/query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { isReleased, matchesAlbumFilters, sortAlbums } from '../../domain/albums';
import { addDaysToDate } from '../../domain/dates';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePages, type Pages } from '../../hooks/usePages';
import { useAppSelector } from '../../hooks/useStore';
import type { Album } from '../../services/api/types';
import { selectAlbumFilters } from '../../store/albums/albumFeedSlice';
import { selectMatchingAlbums } from '../../store/albums/albumSelectors';
import { catalogApi } from '../../store/api/catalogApi';
import { selectArtistsById, selectSyncCheckpoint } from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import { selectFavoriteArtistIds } from '../../store/member/memberSelectors';

/** The API's limit. With more favorite artists, older pages are filtered on the phone only. */
const MAX_ARTIST_FILTER_COUNT = 100;

export type ReleaseTab = 'released' | 'comingSoon';

/** Pages through the releases that are older than the synced ones. */
function useOlderAlbums(tab: ReleaseTab, query: string, favoriteArtistIds: string[]): Pages<Album> {
  const filters = useAppSelector(selectAlbumFilters);
  const minSyncedDate = useAppSelector(state => selectSyncCheckpoint(state)?.window.minReleaseDate);
  const isTyping = useDebouncedValue(query) !== query;
  const artistIds = filters.isFavoriteArtistsOnly ? favoriteArtistIds : undefined;
  const canHaveOlderAlbums = tab === 'released' && artistIds?.length !== 0;

  const pages = usePages(
    catalogApi.useGetAlbumPagesInfiniteQuery(
      canHaveOlderAlbums && minSyncedDate && !isTyping
        ? {
            maxReleaseDate: addDaysToDate(minSyncedDate, -1),
            q: query || undefined,
            genre: filters.genre ?? undefined,
            releaseType: filters.releaseType ?? undefined,
            artistId:
              artistIds && artistIds.length <= MAX_ARTIST_FILTER_COUNT ? artistIds : undefined,
          }
        : skipToken,
    ),
  );
  return canHaveOlderAlbums && isTyping ? { ...pages, status: 'loading' } : pages;
}

/** Returns the albums of `tab` that match `query` and the remembered filters, in display order. */
export function useAlbumFeed(
  tab: ReleaseTab,
  query: string,
): { albums: Album[]; olderPages: Pages<Album> } {
  const today = useAppSelector(selectToday);
  const filters = useAppSelector(selectAlbumFilters);
  const artistsById = useAppSelector(selectArtistsById);
  const favoriteArtistIds = useAppSelector(selectFavoriteArtistIds, shallowEqual);
  const syncedAlbums = useAppSelector(state => selectMatchingAlbums(state, query), shallowEqual);
  const olderPages = useOlderAlbums(tab, query, favoriteArtistIds);

  const albums = useMemo(() => {
    const isReleasedTab = tab === 'released';
    const matchingAlbums = uniqBy([...syncedAlbums, ...olderPages.items], album => album.id).filter(
      album =>
        isReleased(album, today) === isReleasedTab &&
        matchesAlbumFilters(album, filters, artistsById, favoriteArtistIds),
    );
    return sortAlbums(matchingAlbums, artistsById, isReleasedTab ? 'desc' : 'asc');
  }, [artistsById, favoriteArtistIds, filters, olderPages.items, syncedAlbums, tab, today]);

  return { albums, olderPages };
}

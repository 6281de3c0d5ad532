import { createSelector } from '@reduxjs/toolkit';
import { compact, difference, uniq } from 'es-toolkit';
import {
  buildAlbumSearchText,
  filterRecentAlbums,
  getAlbumArtistIds,
  getAlbumArtists,
  sortAlbums,
} from '../../domain/albums';
import { normalizeSearchText } from '../../domain/normalizeSearchText';
import type { Album } from '../../services/api/types';
import { selectAlbumsById, selectArtistsById } from '../catalog/catalogSelectors';
import { selectToday } from '../deviceSlice';
import type { RootState } from '../types';
import { selectSeenAlbumIds } from './albumFeedSlice';

export const selectAlbums = createSelector([selectAlbumsById], albumsById =>
  Object.values(albumsById),
);

/** Released in the last 30 days, newest first. */
export const selectRecentAlbums = createSelector(
  [selectAlbums, selectArtistsById, selectToday],
  (albums, artistsById, today) =>
    sortAlbums(filterRecentAlbums(albums, today), artistsById, 'desc'),
);

/** The artist's newest release of the last 30 days. */
export function selectRecentRelease(state: RootState, artistId: string): Album | undefined {
  return selectRecentAlbums(state).find(album => getAlbumArtistIds(album).includes(artistId));
}

/** The recent albums that were not there at the last visit. Empty before the first visit. */
export const selectUnseenAlbumIds = createSelector(
  [selectRecentAlbums, selectSeenAlbumIds],
  (albums, seenAlbumIds) =>
    seenAlbumIds
      ? difference(
          albums.map(album => album.id),
          seenAlbumIds,
        )
      : [],
);

export const selectAlbumGenres = createSelector(
  [selectAlbums, selectArtistsById],
  (albums, artistsById) => {
    const genres = albums.flatMap(album =>
      getAlbumArtists(album, artistsById).map(artist => artist.genre),
    );
    return uniq(compact(genres)).sort((first, second) => first.localeCompare(second));
  },
);

const selectAlbumSearchIndex = createSelector(
  [selectAlbums, selectArtistsById],
  (albums, artistsById) =>
    albums.map(album => ({ album, searchText: buildAlbumSearchText(album, artistsById) })),
);

/** The albums whose title, artists or tracks contain `query`. The first query builds the index. */
export function selectMatchingAlbums(state: RootState, query: string): Album[] {
  if (!query) {
    return selectAlbums(state);
  }
  const normalizedQuery = normalizeSearchText(query);
  return selectAlbumSearchIndex(state)
    .filter(entry => entry.searchText.includes(normalizedQuery))
    .map(entry => entry.album);
}

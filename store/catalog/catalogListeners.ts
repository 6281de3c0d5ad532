import { isAnyOf } from '@reduxjs/toolkit';
import { compact, uniq } from 'es-toolkit';
import { resolveImageUrl } from '../../services/api/resolveImageUrl';
import { selectRecentAlbums } from '../albums/albumSelectors';
import { catalogApi } from '../api/catalogApi';
import { fetchQueries, refreshCachedQueries } from '../api/refreshCachedQueries';
import { selectNow } from '../deviceSlice';
import { selectFavoriteArtistIds, selectPickedSlots } from '../member/memberSelectors';
import { completeSync } from '../sync/syncSlice';
import type { RootState, StartListening } from '../types';
import { acknowledgeWrite, selectQueuedWrites } from '../writeQueue/writeQueueSlice';
import {
  selectArtistsById,
  selectFestivals,
  selectPerformanceArtworkUrl,
  selectPerformances,
} from './catalogSelectors';
import { receiveSyncPages } from './catalogSlice';

const MAX_PREFETCHED_ARTIST_COUNT = 150;
const MAX_PREFETCHED_IMAGES_PER_KIND = 40;

function selectMemberArtistIds(state: RootState): string[] {
  return uniq([
    ...selectPickedSlots(state).map(slot => slot.artistId),
    ...selectFavoriteArtistIds(state),
  ]);
}

/** The artwork that a member is most likely to see before the next sync. */
function selectPrefetchedImageUrls(state: RootState): string[] {
  const upcomingPerformances = selectPerformances(state).filter(
    performance => performance.endAt > selectNow(state),
  );
  const urlsByKind = [
    selectRecentAlbums(state).map(album => album.coverUrl),
    upcomingPerformances.map(performance => selectPerformanceArtworkUrl(state, performance)),
    selectFestivals(state).map(festival => festival.posterUrl),
    selectMemberArtistIds(state).map(artistId => selectArtistsById(state)[artistId]?.photoUrl),
  ];
  return uniq(urlsByKind.flatMap(urls => compact(urls).slice(0, MAX_PREFETCHED_IMAGES_PER_KIND)));
}

export function addCatalogListeners(startListening: StartListening): void {
  startListening({
    actionCreator: receiveSyncPages,
    effect: ({ payload: { pages } }, { dispatch }) => dispatch(refreshCachedQueries(pages)),
  });

  startListening({
    // Queued writes have the connection first.
    predicate: (action, state) =>
      isAnyOf(completeSync, acknowledgeWrite)(action) && selectQueuedWrites(state).length === 0,
    async effect(_action, { dispatch, getState }) {
      const missingArtistIds = selectMemberArtistIds(getState())
        .slice(0, MAX_PREFETCHED_ARTIST_COUNT)
        .filter(artistId => !catalogApi.endpoints.getArtist.select(artistId)(getState()).data);
      await dispatch(
        fetchQueries(
          missingArtistIds.map(artistId => ({ endpointName: 'getArtist', originalArgs: artistId })),
        ),
      );
    },
  });

  startListening({
    actionCreator: completeSync,
    async effect(_action, { getState, extra: { api, system } }) {
      await system.prefetchImages(
        selectPrefetchedImageUrls(getState()).map(url => resolveImageUrl(url, 'list', api.baseUrl)),
      );
    },
  });
}

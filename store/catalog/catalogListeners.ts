import { compact, uniq } from 'es-toolkit';
import { resolveImageUrl } from '../../services/api/resolveImageUrl';
import type { ChangeSet } from '../../services/api/types';
import { selectRecentAlbums } from '../albums/albumSelectors';
import { catalogApi, createTags, ENTITY_TYPES } from '../api/catalogApi';
import { selectNow } from '../deviceSlice';
import { selectFavoriteArtistIds, selectPickedSlots } from '../member/memberSelectors';
import { completeSync } from '../sync/syncSlice';
import type { RootState, StartListening } from '../types';
import { acknowledgeWrite } from '../writeQueue/writeQueueSlice';
import {
  selectArtistsById,
  selectFestivals,
  selectPerformanceArtworkUrl,
  selectPerformances,
} from './catalogSelectors';
import { COLLECTION_ENTITY_TYPES, COLLECTION_NAMES, receiveSyncPages } from './catalogSlice';

const MAX_PREFETCHED_ARTIST_COUNT = 150;
const MAX_PREFETCHED_IMAGES_PER_KIND = 40;

function getChangedTags(changes: ChangeSet): ReturnType<typeof createTags> {
  return [
    ...COLLECTION_NAMES.flatMap(name => createTags(COLLECTION_ENTITY_TYPES[name], changes[name])),
    ...changes.deletions.flatMap(deletion => createTags(deletion.entityType, [deletion])),
  ];
}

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
    effect({ payload: { pages } }, { dispatch }) {
      const staleTags = pages.some(page => page.isReset)
        ? ENTITY_TYPES
        : pages.flatMap(page => (page.changes ? getChangedTags(page.changes) : []));
      dispatch(catalogApi.util.invalidateTags(staleTags));
    },
  });

  startListening({
    predicate: action => completeSync.match(action) || acknowledgeWrite.match(action),
    effect(_action, { dispatch, getState }) {
      const artistIds = selectMemberArtistIds(getState()).slice(0, MAX_PREFETCHED_ARTIST_COUNT);
      for (const artistId of artistIds) {
        if (!catalogApi.endpoints.getArtist.select(artistId)(getState()).data) {
          void dispatch(catalogApi.util.prefetch('getArtist', artistId, {}));
        }
      }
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

import { getAlbumArtistIds, getAlbumArtistNames } from '../../domain/albums';
import { formatLiveLabel, formatReleaseLine } from '../../formatters/albums';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Album } from '../../services/api/types';
import { selectArtistsById, selectUpcomingSlots } from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';

interface AlbumSummary {
  artistNames: string;
  releaseLine: string;
  /** Undefined when the album's artists have no upcoming show. */
  liveLabel: string | undefined;
  openAlbum: () => void;
}

/** What an album's tile and its row both show. */
export function useAlbumSummary(album: Album): AlbumSummary {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const artistNames = useAppSelector(state => getAlbumArtistNames(album, selectArtistsById(state)));
  const nextStartAt = useAppSelector(
    state => selectUpcomingSlots(state, getAlbumArtistIds(album))[0]?.startAt,
  );
  return {
    artistNames,
    releaseLine: formatReleaseLine(album, today),
    liveLabel: nextStartAt && formatLiveLabel(nextStartAt, today),
    openAlbum: () => navigation.push('Album', { albumId: album.id }),
  };
}

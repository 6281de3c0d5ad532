import type { ReactElement } from 'react';
import { Artwork } from '../../components/artwork/Artwork';
import { MediaRow } from '../../components/lists/MediaRow';
import { showErrorToast } from '../../components/states/toasts';
import { getAlbumArtistNames } from '../../domain/albums';
import { formatDateRange } from '../../formatters/dates';
import { formatShowStart } from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { EntityReference, EntityType } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import {
  selectAlbumsById,
  selectArtistsById,
  selectFestivalsById,
  selectPerformanceArtworkUrl,
  selectPerformancesById,
  selectVenuesById,
} from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import type { RootState } from '../../store/types';

const TYPE_LABELS: Record<EntityType, string> = {
  album: 'Album',
  artist: 'Artist',
  festival: 'Festival',
  news: 'News',
  performance: 'Show',
  setlist: 'Setlist',
  venue: 'Venue',
};

/** Returns a line about the entity `id`, if the synced catalog has it. */
function selectEntityDetails(state: RootState, id: string): string {
  const album = selectAlbumsById(state)[id];
  const festival = selectFestivalsById(state)[id];
  const performance = selectPerformancesById(state)[id];
  return joinDetails(
    album && getAlbumArtistNames(album, selectArtistsById(state)),
    festival && formatDateRange(festival.startDate, festival.endDate),
    performance && formatShowStart(performance, selectToday(state)),
    selectArtistsById(state)[id]?.genre,
    selectVenuesById(state)[id]?.city,
  );
}

function selectImageUrl(state: RootState, { id, imageUrl }: EntityReference): string | null {
  const performance = selectPerformancesById(state)[id];
  return performance ? selectPerformanceArtworkUrl(state, performance) : imageUrl;
}

function useOpenEntity({ entityType, id }: EntityReference): () => void {
  const navigation = useAppNavigation();
  const [fetchSetlist] = catalogApi.useLazyGetSetlistQuery();

  /** The Setlist route takes the performance's id, which a reference does not have. */
  async function openSetlist(): Promise<void> {
    const { data: setlist } = await fetchSetlist(id, true);
    if (setlist) {
      navigation.navigate('Setlist', {
        performanceId: setlist.performanceId,
        artistId: setlist.artistId,
      });
    } else {
      showErrorToast('Can’t load this setlist right now.');
    }
  }

  const openersByType = {
    album: () => navigation.navigate('Album', { albumId: id }),
    artist: () => navigation.navigate('Artist', { artistId: id }),
    festival: () => navigation.navigate('Festival', { festivalId: id }),
    news: () => navigation.push('NewsDetail', { newsId: id }),
    performance: () => navigation.navigate('Performance', { performanceId: id }),
    setlist: () => void openSetlist(),
    venue: () => navigation.navigate('Venue', { venueId: id }),
  };
  return openersByType[entityType];
}

export function RelatedEntityRow({ reference }: { reference: EntityReference }): ReactElement {
  const { entityType, id, title } = reference;
  const details = useAppSelector(state => selectEntityDetails(state, id));
  const imageUrl = useAppSelector(state => selectImageUrl(state, reference));
  const openEntity = useOpenEntity(reference);
  return (
    <MediaRow
      artwork={
        <Artwork
          id={id}
          name={title}
          imageUrl={imageUrl}
          width={56}
          shape={entityType === 'artist' ? 'circle' : 'rounded'}
        />
      }
      title={title}
      subtitle={joinDetails(TYPE_LABELS[entityType], details)}
      onPress={openEntity}
    />
  );
}

import type { ReactElement } from 'react';
import { MessageState } from '../../components/states/MessageState';
import { hasAlbumFilters, NO_ALBUM_FILTERS } from '../../domain/albums';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAlbumFilters, updateAlbumFilters } from '../../store/albums/albumFeedSlice';
import { selectFavoriteArtistIds } from '../../store/member/memberSelectors';
import type { AlbumFeedProps } from './AlbumFeed';

export function AlbumFeedEmptyState({ tab, query, onChangeTab }: AlbumFeedProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const filters = useAppSelector(selectAlbumFilters);
  const hasFavoriteArtists = useAppSelector(state => selectFavoriteArtistIds(state).length > 0);

  if (filters.isFavoriteArtistsOnly && !hasFavoriteArtists) {
    return (
      <MessageState
        icon="star-outline"
        title="No favorite artists yet"
        message="Star an artist and their releases gather here."
        action={{ label: 'Find artists', onPress: () => navigation.navigate('Search') }}
      />
    );
  }
  if (hasAlbumFilters(filters)) {
    return (
      <MessageState
        icon="filter-off-outline"
        title="Nothing found."
        message="No release matches with these filters on."
        action={{
          label: 'Clear filters',
          onPress: () => dispatch(updateAlbumFilters(NO_ALBUM_FILTERS)),
        }}
      />
    );
  }

  const isReleasedTab = tab === 'released';
  const otherTabAction = {
    label: isReleasedTab ? 'Look in Coming soon' : 'Look in Released',
    onPress: () => onChangeTab(isReleasedTab ? 'comingSoon' : 'released'),
  };
  if (query) {
    return (
      <MessageState
        icon="magnify"
        title="Nothing found."
        message={`No album, artist or track here matches “${query}”.`}
        action={otherTabAction}
      />
    );
  }
  return (
    <MessageState
      icon="album"
      title={isReleasedTab ? 'No releases yet' : 'Nothing announced yet'}
      message="New albums, EPs and singles appear here as soon as we hear of them."
      action={otherTabAction}
    />
  );
}

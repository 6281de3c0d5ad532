import type { ReactElement } from 'react';
import { MessageState } from '../../components/states/MessageState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTabAction } from '../../hooks/useTabAction';
import type { Favorite } from '../../services/api/types';

export function FavoritesEmptyState({ targetType }: Pick<Favorite, 'targetType'>): ReactElement {
  const navigation = useAppNavigation();
  const calendarAction = useTabAction('See what’s on', 'Calendar');
  const albumsAction = useTabAction('See new albums', 'Albums');
  switch (targetType) {
    case 'artist':
      return (
        <MessageState
          icon="account-music-outline"
          title="No favorite artists yet"
          message="Star an artist to hear about their new shows and releases."
          action={{ label: 'Find an artist', onPress: () => navigation.navigate('Search') }}
        />
      );
    case 'performance':
      return (
        <MessageState
          icon="calendar-star"
          title="No favorite shows yet"
          message="Star a show to hear if its time changes."
          action={calendarAction}
        />
      );
    case 'venue':
      return (
        <MessageState
          icon="map-marker-star-outline"
          title="No favorite venues yet"
          message="Star a venue to hear who plays there next."
          action={{ label: 'Find a venue', onPress: () => navigation.navigate('Search') }}
        />
      );
    case 'album':
      return (
        <MessageState
          icon="album"
          title="No favorite albums yet"
          message="Star an album to keep it here."
          action={albumsAction}
        />
      );
  }
}

import { memo, type ReactElement } from 'react';
import { joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Venue } from '../../services/api/types';
import { Artwork } from '../artwork/Artwork';
import { FavoriteButton } from '../controls/FavoriteButton';
import { MediaRow } from '../lists/MediaRow';

export const VenueRow = memo(function VenueRow({ venue }: { venue: Venue }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MediaRow
      artwork={<Artwork id={venue.id} name={venue.name} imageUrl={venue.photoUrl} width={56} />}
      title={venue.name}
      subtitle={joinDetails(venue.city, venue.addressText)}
      trailing={<FavoriteButton targetType="venue" target={venue} />}
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    />
  );
});

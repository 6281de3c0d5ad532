import { memo, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { ArtistSummary } from '../../services/api/types';
import { selectUpcomingSlots } from '../../store/catalog/catalogSelectors';
import { Artwork } from '../artwork/Artwork';
import { FavoriteButton } from '../controls/FavoriteButton';
import { MediaRow } from '../lists/MediaRow';

export const ArtistRow = memo(function ArtistRow({
  artist,
}: {
  artist: ArtistSummary;
}): ReactElement {
  const navigation = useAppNavigation();
  const showCount = useAppSelector(state => selectUpcomingSlots(state, [artist.id]).length);
  return (
    <MediaRow
      artwork={
        <Artwork
          id={artist.id}
          name={artist.name}
          imageUrl={artist.photoUrl}
          width={56}
          shape="circle"
        />
      }
      title={artist.name}
      subtitle={joinDetails(artist.genre, showCount > 0 && formatCount(showCount, 'show'))}
      trailing={<FavoriteButton targetType="artist" target={artist} />}
      onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
    />
  );
});

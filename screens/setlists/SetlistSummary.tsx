import type { ReactElement } from 'react';
import { Artwork } from '../../components/artwork/Artwork';
import { InsetRow } from '../../components/lists/InsetRow';
import { getLocalDate } from '../../domain/dates';
import { formatFullDate } from '../../formatters/dates';
import { formatCount, joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance, Setlist } from '../../services/api/types';
import { selectArtistsById, selectVenuesById } from '../../store/catalog/catalogSelectors';
import { AppText } from '../../theme/AppText';
import { Fill } from '../../theme/primitives';

export const SETLIST_ARTWORK_SIZE = 88;

/** Who played, where and when. It opens the artist. */
export function SetlistSummary({
  setlist,
  performance,
}: {
  setlist: Setlist;
  performance: Performance;
}): ReactElement {
  const navigation = useAppNavigation();
  const { artistId, songs } = setlist;
  const artist = useAppSelector(state => selectArtistsById(state)[artistId]);
  const venue = useAppSelector(state => selectVenuesById(state)[performance.venueId]);
  const name = artist?.name ?? performance.title;

  return (
    <InsetRow onPress={() => navigation.navigate('Artist', { artistId })}>
      <Artwork
        id={artistId}
        name={name}
        imageUrl={performance.posterUrl ?? artist?.photoUrl ?? null}
        width={SETLIST_ARTWORK_SIZE}
      />
      <Fill>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {venue?.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            formatFullDate(getLocalDate(performance.startAt)),
            formatCount(songs.length, 'song'),
          )}
        </AppText>
      </Fill>
    </InsetRow>
  );
}

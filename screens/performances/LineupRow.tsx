import type { ReactElement } from 'react';
import { Artwork } from '../../components/artwork/Artwork';
import { Badge } from '../../components/controls/Badge';
import { InsetRow } from '../../components/lists/InsetRow';
import { getTimePhase } from '../../domain/performances';
import { formatTime } from '../../formatters/dates';
import { formatCompactTimeRange } from '../../formatters/timetable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useArtistSummary } from '../../hooks/useEntities';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppSelector } from '../../hooks/useStore';
import type { Album, LineupSlot } from '../../services/api/types';
import { selectRecentRelease } from '../../store/albums/albumSelectors';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Column, Fill, WrappingRow } from '../../theme/primitives';

const MIN_WIDTH_WITH_TIME_COLUMN = 280;

const NEW_RELEASE_LABELS: Record<Album['releaseType'], string> = {
  album: 'New album',
  ep: 'New EP',
  single: 'New single',
};

interface LineupRowProps {
  slot: LineupSlot;
  isCancelled: boolean;
}

export function LineupRow({ slot, isCancelled }: LineupRowProps): ReactElement | null {
  const navigation = useAppNavigation();
  const artist = useArtistSummary(slot.artistId);
  const release = useAppSelector(state => selectRecentRelease(state, slot.artistId));
  const phase = useAppSelector(state => getTimePhase(slot, selectNow(state)));
  const isNarrow = useIsNarrow(MIN_WIDTH_WITH_TIME_COLUMN);
  if (artist.status !== 'ready') {
    return null;
  }

  const { id, name, genre, photoUrl } = artist.entity;
  const subtitle = slot.stage ?? genre;
  return (
    <InsetRow onPress={() => navigation.navigate('Artist', { artistId: id })}>
      <Artwork id={id} name={name} imageUrl={photoUrl} width={48} shape="circle" />
      <Fill>
        {isNarrow && (
          <AppText variant="captionStrong" color="textSecondary">
            {formatCompactTimeRange(slot)}
          </AppText>
        )}
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <WrappingRow $gap={8}>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
          {phase === 'running' && !isCancelled && <Badge label="On stage" tone="accent" />}
          {release && <Badge label={NEW_RELEASE_LABELS[release.releaseType]} icon="album" />}
        </WrappingRow>
      </Fill>
      {!isNarrow && (
        <Column>
          <AppText variant="bodyStrong" align="right">
            {formatTime(slot.startAt)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right">
            {`to ${formatTime(slot.endAt)}`}
          </AppText>
        </Column>
      )}
    </InsetRow>
  );
}

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { Badge } from '../../components/controls/Badge';
import { Touchable } from '../../components/controls/Touchable';
import { getTimePhase } from '../../domain/performances';
import { formatTime } from '../../formatters/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useArtistSummary } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { Album, LineupSlot } from '../../services/api/types';
import { selectRecentRelease } from '../../store/albums/albumSelectors';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Column, Fill, WrappingRow } from '../../theme/primitives';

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
  if (artist.status !== 'ready') {
    return null;
  }

  const { id, name, genre, photoUrl } = artist.entity;
  const subtitle = slot.stage ?? genre;
  return (
    <Target onPress={() => navigation.navigate('Artist', { artistId: id })}>
      <Artwork id={id} name={name} imageUrl={photoUrl} width={48} shape="circle" />
      <Fill>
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
      <Column>
        <AppText variant="bodyStrong" align="right">
          {formatTime(slot.startAt)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right">
          {`to ${formatTime(slot.endAt)}`}
        </AppText>
      </Column>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px ${SCREEN_MARGIN}px;
`;

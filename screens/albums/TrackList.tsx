import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { formatTrackLength } from '../../formatters/albums';
import type { Album } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { Divider, Fill, Row } from '../../theme/primitives';

export function TrackList({ tracks }: Pick<Album, 'tracks'>): ReactElement {
  if (tracks.length === 0) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        No track list yet.
      </AppText>
    );
  }
  return (
    <View role="list" aria-label="Tracks">
      {tracks.map((track, index) => (
        <View key={index} role="listitem" accessible>
          <TrackRow $gap={12}>
            <TrackNumber variant="caption" color="textSecondary">
              {track.no}
            </TrackNumber>
            <Fill>
              <AppText>{track.title}</AppText>
            </Fill>
            {track.durationSeconds !== null && (
              <AppText variant="caption" color="textSecondary">
                {formatTrackLength(track.durationSeconds)}
              </AppText>
            )}
          </TrackRow>
          <Divider />
        </View>
      ))}
    </View>
  );
}

const TrackRow = styled(Row)`
  padding: 12px 0;
`;

const TrackNumber = styled(AppText)`
  min-width: 20px;
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { useOpenWebLink } from '../../hooks/useOpenWebLink';
import type { Song } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Divider, Fill, Row } from '../../theme/primitives';

const NUMBER_WIDTH = 32;
/** That of `ExpandableRow`, so that songs with and without lyrics line up. */
const ROW_PADDING = 12;

function MusicVideoButton({ title, url }: { title: string; url: string }): ReactElement {
  const openWebLink = useOpenWebLink();
  return (
    <VideoTarget aria-label={`Play the MV for ${title}`} onPress={() => openWebLink(url)}>
      <VideoFace $gap={4}>
        <Icon name="play" size={18} color="accent" />
        <AppText variant="captionStrong">MV</AppText>
      </VideoFace>
    </VideoTarget>
  );
}

export function SongRow({ song, songNumber }: { song: Song; songNumber: number }): ReactElement {
  const { title, lyrics, mvUrl } = song;
  const videoButton = mvUrl ? <MusicVideoButton title={title} url={mvUrl} /> : null;
  const summary = (
    <Row>
      <SongNumber variant="caption" color="textSecondary">
        {songNumber}
      </SongNumber>
      <Fill>
        <AppText>{title}</AppText>
      </Fill>
    </Row>
  );

  return (
    <Container role="listitem">
      {lyrics ? (
        <ExpandableRow contentLabel={`lyrics of ${title}`} summary={summary} action={videoButton}>
          <Lyrics selectable color="textSecondary">
            {lyrics}
          </Lyrics>
        </ExpandableRow>
      ) : (
        <StaticRow $gap={12}>
          <StaticSummary accessible>{summary}</StaticSummary>
          {videoButton}
        </StaticRow>
      )}
      <RowDivider />
    </Container>
  );
}

const Container = styled.View`
  margin: 0 ${SCREEN_MARGIN - ROW_PADDING}px;
`;

/** The right padding is the width of `ExpandableRow`'s chevron, so that MV buttons line up. */
const StaticRow = styled(Row)`
  min-height: 52px;
  padding: 0 ${MIN_TARGET_SIZE}px 0 ${ROW_PADDING}px;
`;

const StaticSummary = styled(Fill)`
  padding: 8px 0;
`;

const RowDivider = styled(Divider)`
  margin: 2px ${ROW_PADDING}px;
`;

const SongNumber = styled(AppText)`
  min-width: ${NUMBER_WIDTH}px;
  padding-right: 4px;
`;

const Lyrics = styled(AppText)`
  margin-left: ${NUMBER_WIDTH}px;
  line-height: 26px;
`;

const VideoTarget = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;

const VideoFace = styled(Row)`
  padding: 5px 12px 5px 8px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Artwork } from '../../../components/artwork/Artwork';
import { STORY_CONTENT_WIDTH } from '../../../domain/storyLayout';
import type { PosterStory } from '../../../formatters/stories';
import { ARTWORK_SHADOW, RADIUS } from '../../../theme/metrics';
import { Column, Fill } from '../../../theme/primitives';
import { StoryFrame, type StoryArtworkProps, type StoryLayoutProps } from './StoryFrame';
import { StoryText, StoryTitle } from './storyText';

const TITLE_BOX = { width: STORY_CONTENT_WIDTH, height: 60, minFontSize: 19, maxFontSize: 44 };
const MAX_SLEEVE_WIDTH = 236;
const GROOVE_RADII = [49.5, 45, 41, 37, 33, 29, 25];

/** The record that shows beside an album's cover. */
function VinylRecord({ diameter }: { diameter: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={diameter} height={diameter} viewBox="-52 -52 104 104" style={styles.record}>
      <Circle r={50} fill={colors.background} />
      {GROOVE_RADII.map(radius => (
        <Circle key={radius} r={radius} fill="none" stroke={colors.divider} strokeWidth={0.6} />
      ))}
    </Svg>
  );
}

/** Fills at most the content width and `height`. */
function PosterArtwork({
  layout,
  height,
  ...artworkProps
}: StoryArtworkProps & { layout: PosterStory['layout']; height: number }): ReactElement {
  const imageProps = { ...artworkProps, imageSize: 'detail', style: styles.shadow } as const;
  switch (layout) {
    case 'poster':
      return <Artwork {...imageProps} aspectRatio={STORY_CONTENT_WIDTH / height} />;
    case 'portrait':
      return <Artwork {...imageProps} width={height} shape="circle" />;
    case 'record': {
      const sleeveWidth = Math.min(height, MAX_SLEEVE_WIDTH);
      return (
        <View style={{ width: sleeveWidth + STORY_CONTENT_WIDTH - MAX_SLEEVE_WIDTH }}>
          <VinylRecord diameter={sleeveWidth} />
          <Artwork {...imageProps} width={sleeveWidth} />
        </View>
      );
    }
  }
}

/** Large artwork above the text. The artwork takes the height that the text leaves. */
export function PosterLayout(props: StoryLayoutProps<PosterStory>): ReactElement {
  const { layout, overline, title, subtitle, detail, isCancelled } = props.story;
  const [artworkHeight, setArtworkHeight] = useState(0);
  return (
    <StoryFrame {...props} backdropOpacity={0.6}>
      {artworkProps => (
        <Fill $gap={16}>
          <ArtworkArea
            testID="storyArtworkArea"
            onLayout={event => setArtworkHeight(event.nativeEvent.layout.height)}
          >
            {artworkHeight > 0 && (
              <PosterArtwork {...artworkProps} layout={layout} height={artworkHeight} />
            )}
            {isCancelled && (
              <Scrim style={StyleSheet.absoluteFill}>
                <CancelledBand>
                  <StoryText variant="display" fontSize={34} color="background" align="center">
                    Cancelled
                  </StoryText>
                </CancelledBand>
              </Scrim>
            )}
          </ArtworkArea>
          <Caption $gap={4}>
            <StoryText variant="label" fontSize={12}>
              {overline}
            </StoryText>
            <StoryTitle
              title={title}
              box={TITLE_BOX}
              numberOfLines={5}
              isStruckThrough={isCancelled}
            />
            <StoryText variant="heading" fontSize={19} numberOfLines={2} color="accent">
              {subtitle}
            </StoryText>
            <StoryText variant="body" fontSize={12} numberOfLines={4} isDimmed>
              {detail}
            </StoryText>
          </Caption>
        </Fill>
      )}
    </StoryFrame>
  );
}

const ArtworkArea = styled(Fill)`
  max-height: ${STORY_CONTENT_WIDTH}px;
  justify-content: center;
`;

const Scrim = styled.View`
  justify-content: center;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const CancelledBand = styled.View`
  padding: 8px;
  background-color: ${({ theme }) => theme.colors.error};
`;

const Caption = styled(Column)`
  padding-bottom: 8px;
`;

const styles = StyleSheet.create({
  shadow: { boxShadow: ARTWORK_SHADOW },
  record: { position: 'absolute', right: 0 },
});

import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Artwork, type ArtworkSubject } from '../../../components/artwork/Artwork';
import { Gradient } from '../../../components/artwork/Gradient';
import { STORY_INSETS, STORY_SIZE } from '../../../domain/storyLayout';
import { Fill, Row } from '../../../theme/primitives';
import { StoryText } from './storyText';

const WORDMARK_FONT_SIZE = 16;

export interface StoryLayoutProps<LayoutStory> {
  story: LayoutStory;
  /** A stable callback: true once every image of the story is displayed. */
  onSettledChange: (isSettled: boolean) => void;
}

export type StoryArtworkProps = ArtworkSubject & Pick<StoryLayoutProps<unknown>, 'onSettledChange'>;

interface StoryFrameProps extends StoryLayoutProps<{ artwork: ArtworkSubject }> {
  /** Low enough for the layout's text to stay legible on white artwork. */
  backdropOpacity: number;
  footnote?: string;
  /** Spread `artworkProps` on the layout's one `Artwork`. */
  children: (artworkProps: StoryArtworkProps) => ReactNode;
}

/** What all stories share: the artwork's glow, Instagram's safe zone and the wordmark. */
export function StoryFrame({
  story: { artwork },
  backdropOpacity,
  footnote,
  onSettledChange,
  children,
}: StoryFrameProps): ReactElement {
  const { colors } = useTheme();
  const [isBackdropSettled, setIsBackdropSettled] = useState(false);
  const [isArtworkSettled, setIsArtworkSettled] = useState(false);
  const isSettled = isBackdropSettled && isArtworkSettled;
  useLayoutEffect(() => onSettledChange(isSettled), [isSettled, onSettledChange]);

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Artwork
          {...artwork}
          shape="square"
          aspectRatio={STORY_SIZE.width / STORY_SIZE.height}
          blurRadius={50}
          style={{ opacity: backdropOpacity }}
          onSettledChange={setIsBackdropSettled}
        />
        <Gradient edge="top" color={colors.background} opacity={0.7} height="25%" />
        <Gradient edge="bottom" color={colors.background} height="70%" opacity={0.85} />
      </View>
      <SafeZone $gap={16}>
        <Fill>{children({ ...artwork, onSettledChange: setIsArtworkSettled })}</Fill>
        <Footer>
          <StoryText variant="heading" fontSize={WORDMARK_FONT_SIZE}>
            Sidestage
            <StoryText variant="heading" fontSize={WORDMARK_FONT_SIZE} color="accent">
              .
            </StoryText>
          </StoryText>
          <StoryText fontSize={12} isDimmed>
            {footnote}
          </StoryText>
        </Footer>
      </SafeZone>
    </>
  );
}

const SafeZone = styled(Fill)`
  margin: ${STORY_INSETS.top}px ${STORY_INSETS.side}px ${STORY_INSETS.bottom}px;
`;

const Footer = styled(Row)`
  justify-content: space-between;
`;

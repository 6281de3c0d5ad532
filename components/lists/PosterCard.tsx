import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { AppText } from '../../theme/AppText';
import { WrappingRow } from '../../theme/primitives';
import { Artwork, type ArtworkSubject } from '../artwork/Artwork';
import { IsOnArtworkContext } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';

export const WIDE_POSTER_ASPECT_RATIO = 2.1;

interface PosterCardProps {
  /** Its `name` is the card's title. */
  subject: ArtworkSubject;
  aspectRatio?: number;
  /** These lie on the artwork. */
  badges?: ReactNode;
  overline: string;
  subtitle: string;
  maxTitleLineCount?: number;
  isDimmed?: boolean;
  isStruckThrough?: boolean;
  onPress: () => void;
}

/** Large artwork over three lines of text: the layout of a show, a festival or a tour as a card. */
export function PosterCard({
  subject,
  aspectRatio = WIDE_POSTER_ASPECT_RATIO,
  badges,
  overline,
  subtitle,
  maxTitleLineCount = 2,
  isDimmed = false,
  isStruckThrough = false,
  onPress,
}: PosterCardProps): ReactElement {
  const lineCountFactor = useIsTextEnlarged() ? 2 : 1;
  return (
    <Touchable onPress={onPress}>
      <Artwork
        {...subject}
        aspectRatio={aspectRatio}
        imageSize="detail"
        style={[styles.artwork, isDimmed && styles.dimmed]}
      />
      <BadgeCorner $gap={4}>
        <IsOnArtworkContext value>{badges}</IsOnArtworkContext>
      </BadgeCorner>
      <AppText variant="captionStrong" color={isDimmed ? 'textSecondary' : 'accent'}>
        {overline}
      </AppText>
      <AppText
        variant="heading"
        color={isDimmed ? 'textSecondary' : 'textPrimary'}
        numberOfLines={maxTitleLineCount * lineCountFactor}
        style={[styles.title, isStruckThrough && styles.struckThrough]}
      >
        {subject.name}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={lineCountFactor}>
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const BadgeCorner = styled(WrappingRow)`
  position: absolute;
  top: 8px;
  left: 8px;
  right: 8px;
`;

const styles = StyleSheet.create({
  artwork: { marginBottom: 10 },
  dimmed: { opacity: 0.35 },
  title: { paddingRight: 8 },
  struckThrough: { textDecorationLine: 'line-through' },
});

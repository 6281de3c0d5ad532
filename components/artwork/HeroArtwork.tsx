import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { HEADER_HEIGHT } from '../../theme/metrics';
import { darkTheme } from '../../theme/themes';
import { Artwork, type ArtworkSubject } from './Artwork';
import { Gradient } from './Gradient';

interface HeroArtworkProps extends ArtworkSubject {
  height: number;
  blurRadius?: number;
  /** For a hero that is tall enough for fallback initials to clear the header and the title. */
  hasInitials?: boolean;
}

/** Full-width artwork at the top of a detail screen: dark behind the status bar, fading out below. */
export function HeroArtwork({
  height,
  blurRadius,
  hasInitials = false,
  ...subject
}: HeroArtworkProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <Artwork
        {...subject}
        shape="square"
        aspectRatio={width / height}
        imageSize={blurRadius ? 'list' : 'detail'}
        blurRadius={blurRadius}
        hasInitials={hasInitials}
      />
      <Gradient
        edge="top"
        color={darkTheme.colors.background}
        opacity={0.55}
        height={top + HEADER_HEIGHT}
      />
      <Gradient edge="bottom" color={colors.background} height={blurRadius ? '75%' : '50%'} />
    </View>
  );
}

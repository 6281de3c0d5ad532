import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, StatusBar, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { useMotionDuration } from '../../hooks/useMotionDuration';
import { HEADER_HEIGHT } from '../../theme/metrics';
import { darkTheme } from '../../theme/themes';
import { IsOnArtworkContext } from '../controls/IconButton';
import { StackHeader } from './headers';

interface ArtworkScroll {
  isSolid: boolean;
  /** Spread these on the screen's ScrollView or FlashList. */
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** Tracks whether artwork of `artworkHeight` has scrolled out from under the header. */
export function useArtworkScroll(artworkHeight: number): ArtworkScroll {
  const [isSolid, setIsSolid] = useState(false);
  const threshold = artworkHeight - useSafeAreaInsets().top - 2 * HEADER_HEIGHT;
  return {
    isSolid,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: event => setIsSolid(event.nativeEvent.contentOffset.y > threshold),
    },
  };
}

/** A header that floats on artwork, and shows `title` once it is solid. Render it after the content. */
export function ArtworkHeader({
  title,
  isSolid,
  children,
}: PropsWithChildren<{ title: string; isSolid: boolean }>): ReactElement {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const duration = useMotionDuration();
  const [opacity] = useState(() => new Animated.Value(Number(isSolid)));

  useEffect(() => {
    Animated.timing(opacity, { toValue: Number(isSolid), duration, useNativeDriver: true }).start();
  }, [duration, isSolid, opacity]);

  return (
    <Overlay>
      {isFocused && !isSolid && <StatusBar barStyle="light-content" />}
      <SolidBackground style={[StyleSheet.absoluteFill, { opacity }]} />
      <ThemeProvider theme={isSolid ? theme : darkTheme}>
        <IsOnArtworkContext value={!isSolid}>
          <StackHeader title={isSolid ? title : undefined} hasDivider={false}>
            {children}
          </StackHeader>
        </IsOnArtworkContext>
      </ThemeProvider>
    </Overlay>
  );
}

const Overlay = styled.View`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  padding: 0 8px;
`;

const SolidBackground = styled(Animated.View)`
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.background};
`;

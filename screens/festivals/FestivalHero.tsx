import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { Gradient } from '../../components/artwork/Gradient';
import { HeroArtwork } from '../../components/artwork/HeroArtwork';
import { Touchable } from '../../components/controls/Touchable';
import { formatEventDates } from '../../formatters/performances';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { selectVenuesById } from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import {
  COMPACT_MAX_FONT_SCALE,
  getTitleVariant,
  HEADER_HEIGHT,
  MIN_TARGET_SIZE,
  SCREEN_MARGIN,
} from '../../theme/metrics';

/** Fits three lines of the title and the line below it. */
const TEXT_AREA_HEIGHT = 150;

interface HeroSize {
  height: number;
  /** The part below the header, which scrolls away. */
  collapsibleHeight: number;
}

export function useHeroSize(): HeroSize {
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const collapsibleHeight = Math.round(
    TEXT_AREA_HEIGHT * clamp(fontScale, 1, COMPACT_MAX_FONT_SCALE),
  );
  return { height: top + HEADER_HEIGHT + collapsibleHeight, collapsibleHeight };
}

/** The poster, name, dates and venue. Only the venue takes touches, so a list behind can scroll. */
export const FestivalHero = memo(function FestivalHero({
  festival,
}: {
  festival: Festival;
}): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { height } = useHeroSize();
  const { id, name, venueId, posterUrl } = festival;
  const venueName = useAppSelector(state => selectVenuesById(state)[venueId]?.name);
  const today = useAppSelector(selectToday);

  return (
    <View style={[styles.container, { height }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.nonInteractive,
          { backgroundColor: colors.background },
        ]}
      >
        <HeroArtwork id={id} name={name} imageUrl={posterUrl} height={height - MIN_TARGET_SIZE} />
      </View>
      <View style={[styles.title, styles.nonInteractive]}>
        <Gradient edge="bottom" color={colors.background} height="100%" />
        <AppText
          role="heading"
          variant={getTitleVariant(name)}
          numberOfLines={3}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.titleText}
        >
          {name}
        </AppText>
      </View>
      <View style={styles.facts}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.dates}
        >
          {`${formatEventDates(festival, today)}${venueName ? ' ·' : ''}`}
        </AppText>
        {venueName ? (
          <VenueLink role="link" onPress={() => navigation.navigate('Venue', { venueId })}>
            <AppText
              variant="captionStrong"
              color="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {venueName}
            </AppText>
          </VenueLink>
        ) : null}
      </View>
    </View>
  );
});

const VenueLink = styled(Touchable)`
  flex-shrink: 1;
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  nonInteractive: { pointerEvents: 'none' },
  title: { marginBottom: -8, paddingHorizontal: SCREEN_MARGIN },
  // A margin, because Yoga leaves the parent's padding out of the gradient's percentage height.
  titleText: { marginTop: 56 },
  facts: {
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  dates: { flexShrink: 0 },
});

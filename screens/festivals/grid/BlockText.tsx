import { useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import type { GridBlock } from '../../../domain/stageGrid';
import { formatCompactTimeRange } from '../../../formatters/timetable';
import type { SetState } from '../../../store/timetable/setSelectors';
import { AppText } from '../../../theme/AppText';
import { TEXT_VARIANTS } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/themes';
import { BLOCK_GAP, BLOCK_PADDING, getGridScale, GRID_MARGIN } from './gridMetrics';

const NAME_LINE_HEIGHT = TEXT_VARIANTS.captionStrong.lineHeight;
const DETAIL_LINE_HEIGHT = TEXT_VARIANTS.badge.lineHeight;
const OVERLAP_LINE_COUNT = 3;

interface BlockTextProps {
  block: GridBlock;
  set: SetState;
  scrollY: Animated.Value;
}

/**
 * The name and times, and the overlap where the block has room for it below two name lines.
 * The text stays in view while the top of its block scrolls away.
 */
export function BlockText({ block, set, scrollY }: BlockTextProps): ReactElement {
  const scale = getGridScale(useWindowDimensions().fontScale);
  const freeHeight =
    (block.height - BLOCK_GAP.vertical - 2 * BLOCK_PADDING) / scale - DETAIL_LINE_HEIGHT;
  const heightAboveOverlap = freeHeight - OVERLAP_LINE_COUNT * DETAIL_LINE_HEIGHT;
  const hasOverlap = set.overlapText !== null;
  const isOverlapShown = hasOverlap && heightAboveOverlap >= 2 * NAME_LINE_HEIGHT;
  const nameHeight = isOverlapShown ? heightAboveOverlap : freeHeight;
  const isDimmed = set.phase === 'ended' || set.phase === 'cancelled';
  const getColor = (color: ColorName): ColorName => (set.isPicked ? 'background' : color);

  const translateY = useMemo(() => {
    const top = GRID_MARGIN + block.top;
    const maxOffset = Math.max(1, (freeHeight - NAME_LINE_HEIGHT) * scale);
    return scrollY.interpolate({
      inputRange: [top, top + maxOffset],
      outputRange: [0, maxOffset],
      extrapolate: 'clamp',
    });
  }, [block.top, freeHeight, scale, scrollY]);

  return (
    <Animated.View style={{ transform: [{ translateY }] }}>
      <View style={styles.row}>
        <AppText
          variant="captionStrong"
          color={getColor(isDimmed ? 'textSecondary' : 'textPrimary')}
          numberOfLines={Math.max(1, Math.floor(nameHeight / NAME_LINE_HEIGHT))}
          style={set.phase === 'cancelled' && styles.cancelled}
        >
          {set.isFavorite && <Icon name="star" size={14} color={getColor('accent')} />}
          {set.isFavorite && ' '}
          {set.artistName}
        </AppText>
        {set.canTogglePick && (
          <Icon
            name={set.isPicked ? 'check-bold' : 'plus'}
            size={14}
            color={getColor('textSecondary')}
          />
        )}
      </View>
      <View style={styles.row}>
        <AppText
          variant="badge"
          color={getColor('textSecondary')}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.detail}
        >
          {formatCompactTimeRange(block.slot)}
        </AppText>
        {hasOverlap && (
          <Icon
            name={set.isPicked ? 'alert' : 'alert-outline'}
            size={14}
            color={getColor('warning')}
          />
        )}
      </View>
      {isOverlapShown && (
        <AppText
          variant="badge"
          color={getColor('textSecondary')}
          numberOfLines={OVERLAP_LINE_COUNT}
          style={styles.detail}
        >
          {set.overlapText}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline' },
  detail: { fontFamily: TEXT_VARIANTS.caption.fontFamily },
  cancelled: { textDecorationLine: 'line-through' },
});

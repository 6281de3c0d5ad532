import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import type { GridBlock } from '../../../domain/stageGrid';
import { formatTimeRange } from '../../../formatters/dates';
import { joinDetails } from '../../../formatters/text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import type { SetState } from '../../../store/festivals/setSelectors';
import { togglePick } from '../../../store/member/memberThunks';
import { AppText } from '../../../theme/AppText';
import { RADIUS, TEXT_VARIANTS } from '../../../theme/metrics';
import { getStageColor, type ColorName } from '../../../theme/themes';
import { describeSet, formatPickLabel } from '../describeSet';
import { useSetState } from '../useSetState';
import { BLOCK_GAP, getGridScale } from './gridMetrics';

const PADDING = 4;
const NAME_LINE_HEIGHT = TEXT_VARIANTS.captionStrong.lineHeight;
const DETAIL_LINE_HEIGHT = TEXT_VARIANTS.badge.lineHeight;
const OVERLAP_LINE_COUNT = 3;

/** The name and times, and the overlap where the block has room for it below two name lines. */
function BlockText({ block, set }: { block: GridBlock; set: SetState }): ReactElement {
  const scale = getGridScale(useWindowDimensions().fontScale);
  const freeHeight = (block.height - BLOCK_GAP.vertical - 2 * PADDING) / scale - DETAIL_LINE_HEIGHT;
  const heightAboveOverlap = freeHeight - OVERLAP_LINE_COUNT * DETAIL_LINE_HEIGHT;
  const hasOverlap = set.overlapText !== null;
  const isOverlapShown = hasOverlap && heightAboveOverlap >= 2 * NAME_LINE_HEIGHT;
  const nameHeight = isOverlapShown ? heightAboveOverlap : freeHeight;
  const isOver = set.phase === 'ended' || set.phase === 'cancelled';
  const getColor = (color: ColorName): ColorName => (set.isPicked ? 'background' : color);

  return (
    <>
      <View style={styles.row}>
        <AppText
          variant="captionStrong"
          color={getColor(isOver ? 'textSecondary' : 'textPrimary')}
          numberOfLines={Math.max(1, Math.floor(nameHeight / NAME_LINE_HEIGHT))}
          style={set.phase === 'cancelled' && styles.cancelled}
        >
          {set.isFavorite && <Icon name="star" size={14} color={getColor('accent')} />}
          {set.isFavorite && ' '}
          {set.artistName}
        </AppText>
        {set.isPicked && <Icon name="check-bold" size={14} color="background" />}
      </View>
      <View style={styles.row}>
        <AppText
          variant="badge"
          color={getColor('textSecondary')}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.time}
        >
          {formatTimeRange(block.slot)}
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
        <AppText variant="badge" color={getColor('warning')} numberOfLines={OVERLAP_LINE_COUNT}>
          {set.overlapText}
        </AppText>
      )}
    </>
  );
}

interface SetBlockProps {
  block: GridBlock;
  festivalId: string;
  stageIndex: number;
  isCancelled: boolean;
  isHighlighted: boolean;
}

export const SetBlock = memo(function SetBlock({
  block,
  festivalId,
  stageIndex,
  isCancelled,
  isHighlighted,
}: SetBlockProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const { slot, top, left } = block;
  const set = useSetState(slot, isCancelled);
  const openArtist = (): void => navigation.navigate('Artist', { artistId: slot.artistId });

  return (
    <Touchable
      aria-label={set.canTogglePick ? formatPickLabel(set) : set.artistName}
      accessibilityHint={joinDetails(slot.stage, describeSet(slot, set))}
      accessibilityActions={[{ name: 'longpress', label: 'Open artist' }]}
      onAccessibilityAction={openArtist}
      onPress={set.canTogglePick ? () => dispatch(togglePick(slot, festivalId)) : openArtist}
      onLongPress={openArtist}
      style={[
        styles.block,
        {
          top,
          left,
          width: block.width - BLOCK_GAP.horizontal,
          height: block.height - BLOCK_GAP.vertical,
          backgroundColor: set.isPicked
            ? getStageColor(theme, stageIndex)
            : theme.colors.surfaceRaised,
          borderColor: isHighlighted ? theme.colors.textPrimary : 'transparent',
        },
      ]}
    >
      <BlockText block={block} set={set} />
    </Touchable>
  );
});

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    paddingVertical: PADDING - BORDER_WIDTH,
    paddingHorizontal: PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline' },
  time: { fontFamily: TEXT_VARIANTS.caption.fontFamily },
  cancelled: { textDecorationLine: 'line-through' },
});

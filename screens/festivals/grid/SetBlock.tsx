import { memo, type ReactElement } from 'react';
import { StyleSheet, type Animated } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Touchable } from '../../../components/controls/Touchable';
import type { GridBlock } from '../../../domain/stageGrid';
import { joinDetails } from '../../../formatters/text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { togglePick } from '../../../store/member/memberThunks';
import { RADIUS } from '../../../theme/metrics';
import { getStageColor } from '../../../theme/themes';
import { describeSet, formatPickLabel } from '../describeSet';
import { useSetState } from '../useSetState';
import { BlockText } from './BlockText';
import { BLOCK_GAP, BLOCK_PADDING } from './gridMetrics';

const BORDER_WIDTH = 2;

interface SetBlockProps {
  block: GridBlock;
  festivalId: string;
  stageIndex: number;
  isCancelled: boolean;
  isHighlighted: boolean;
  scrollY: Animated.Value;
}

export const SetBlock = memo(function SetBlock({
  block,
  festivalId,
  stageIndex,
  isCancelled,
  isHighlighted,
  scrollY,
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
      <BlockText block={block} set={set} scrollY={scrollY} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    paddingVertical: BLOCK_PADDING - BORDER_WIDTH,
    paddingHorizontal: BLOCK_PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});

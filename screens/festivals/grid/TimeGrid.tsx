import { useMemo, useState, type ReactElement } from 'react';
import { Animated, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { BottomBar, BottomSpacer } from '../../../components/layout/BottomBar';
import { SyncRefreshControl } from '../../../components/lists/SyncRefreshControl';
import { findInRange, type StageGrid } from '../../../domain/stageGrid';
import { useAppSelector } from '../../../hooks/useStore';
import { selectFestivalPickCount } from '../../../store/timetable/timetableSelectors';
import { AppText } from '../../../theme/AppText';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/metrics';
import { Fill, Inset } from '../../../theme/primitives';
import type { FinderTarget } from '../finder/finderRows';
import type { FestivalDay } from '../useFestivalDay';
import { GRID_MARGIN, useHourColumn } from './gridMetrics';
import { SetBlock } from './SetBlock';
import { StageHeaders } from './StageHeaders';
import { HourRows, NowLine, PickedTimes } from './timeAxis';
import { useGridScroll } from './useGridScroll';

/** The mounted range moves in steps of this width, and extends one step past each screen edge. */
const RANGE_STEP_WIDTH = 160;

function GestureHint(): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      Tap to pick. Hold to open the artist.
    </AppText>
  );
}

interface TimeGridProps {
  day: FestivalDay;
  grid: StageGrid;
  target: FinderTarget | undefined;
}

/** The hours scroll vertically with the sets. The stage headers follow on the native driver. */
export function TimeGrid({ day, grid, target }: TimeGridProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const hourColumn = useHourColumn();
  const hasPicks = useAppSelector(state => selectFestivalPickCount(state, day.festival.id) > 0);
  const { verticalRef, horizontalRef, onContentSizeChange } = useGridScroll(grid, target);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [scrollY] = useState(() => new Animated.Value(0));
  const [stepIndex, setStepIndex] = useState(0);
  const mountedRange = {
    left: (stepIndex - 1) * RANGE_STEP_WIDTH,
    width: width - hourColumn.width + 3 * RANGE_STEP_WIDTH,
  };
  const columns = findInRange(grid.columns, mountedRange);

  const onHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setStepIndex(Math.floor(nativeEvent.contentOffset.x / RANGE_STEP_WIDTH)),
      }),
    [scrollX],
  );
  const onVerticalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
        useNativeDriver: true,
      }),
    [scrollY],
  );

  return (
    <Fill>
      <StageHeaders
        festival={day.festival}
        columns={columns}
        width={grid.width}
        scrollX={scrollX}
      />
      <Animated.ScrollView
        ref={verticalRef}
        refreshControl={<SyncRefreshControl />}
        scrollEventThrottle={16}
        onScroll={onVerticalScroll}
        onContentSizeChange={onContentSizeChange}
      >
        <Body>
          <HourRows grid={grid} />
          <PickedTimes grid={grid} performanceId={day.performance?.id} />
          <Animated.ScrollView
            ref={horizontalRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={onHorizontalScroll}
            style={{ marginLeft: hourColumn.width }}
          >
            <View style={{ width: grid.width, height: grid.height }}>
              {columns.flatMap(({ lineup, blocks }) =>
                findInRange(blocks, mountedRange).map(block => (
                  <SetBlock
                    key={block.slot.id}
                    block={block}
                    festivalId={day.festival.id}
                    stageIndex={lineup.stageIndex}
                    isCancelled={day.isCancelled}
                    isHighlighted={block.slot.id === target?.slotId}
                    scrollY={scrollY}
                  />
                )),
              )}
            </View>
          </Animated.ScrollView>
          <NowLine grid={grid} />
        </Body>
        {!day.isCancelled && hasPicks && (
          <Inset>
            <GestureHint />
          </Inset>
        )}
        <BottomSpacer />
      </Animated.ScrollView>
      {!day.isCancelled && !hasPicks && (
        <BottomBar>
          <GestureHint />
        </BottomBar>
      )}
    </Fill>
  );
}

const Body = styled.View`
  margin: ${GRID_MARGIN}px 0;
`;

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { getTimeOffset, type StageGrid } from '../../../domain/stageGrid';
import { formatTime } from '../../../formatters/dates';
import { useAppSelector } from '../../../hooks/useStore';
import { selectNow } from '../../../store/deviceSlice';
import { selectPickedSlots } from '../../../store/member/memberSelectors';
import { AppText } from '../../../theme/AppText';
import { RADIUS, TEXT_VARIANTS } from '../../../theme/metrics';
import { useHourColumn } from './gridMetrics';

const TIME_LINE_HEIGHT = 22;

interface TimeLineProps {
  grid: StageGrid;
  instant: string;
  isNow?: boolean;
}

/** A clock time in the hour column, and a line across the grid. */
function TimeLine({ grid, instant, isNow = false }: TimeLineProps): ReactElement {
  const time = formatTime(instant);
  const { width, scale } = useHourColumn();
  const { fontSize, lineHeight } = TEXT_VARIANTS.badge;
  return (
    <View style={[styles.timeLine, { top: getTimeOffset(grid, instant) - TIME_LINE_HEIGHT / 2 }]}>
      <Label $isNow={isNow} style={{ width: width - 8 }}>
        {/* Scaled here, because Android does not apply maxFontSizeMultiplier to lineHeight. */}
        <AppText
          aria-label={isNow ? `Now, ${time}` : undefined}
          variant="badge"
          color={isNow ? 'onAccent' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          adjustsFontSizeToFit
          style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        >
          {time}
        </AppText>
      </Label>
      <Line $isNow={isNow} />
    </View>
  );
}

export const HourRows = memo(function HourRows({ grid }: { grid: StageGrid }): ReactElement[] {
  return grid.hours.map(hour => <TimeLine key={hour} grid={grid} instant={hour} />);
});

export function NowLine({ grid }: { grid: StageGrid }): ReactElement | null {
  const now = useAppSelector(selectNow);
  const offset = getTimeOffset(grid, now);
  return offset >= 0 && offset <= grid.height ? <TimeLine grid={grid} instant={now} isNow /> : null;
}

interface PickedTimesProps {
  grid: StageGrid;
  performanceId: string | undefined;
}

/** Marks the times of the day's picks beside the hours, as their stages may be out of view. */
export function PickedTimes({ grid, performanceId }: PickedTimesProps): ReactElement[] {
  const left = useHourColumn().width - 6;
  return useAppSelector(selectPickedSlots)
    .filter(slot => slot.performanceId === performanceId)
    .map(slot => {
      const top = getTimeOffset(grid, slot.startAt);
      const height = getTimeOffset(grid, slot.endAt) - top;
      return <PickedTime key={slot.id} style={{ top, left, height }} />;
    });
}

const Label = styled.View<{ $isNow: boolean }>`
  height: ${TIME_LINE_HEIGHT}px;
  justify-content: center;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $isNow }) => ($isNow ? theme.colors.accent : 'transparent')};
`;

const Line = styled.View<{ $isNow: boolean }>`
  flex: 1;
  height: ${({ $isNow }) => ($isNow ? 2 : 1)}px;
  background-color: ${({ theme, $isNow }) => ($isNow ? theme.colors.accent : theme.colors.divider)};
`;

const PickedTime = styled.View`
  position: absolute;
  width: 3px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

const styles = StyleSheet.create({
  timeLine: {
    position: 'absolute',
    left: 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
});

import { useMemo, type ReactElement } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { GridColumn } from '../../../domain/stageGrid';
import { formatStageName } from '../../../formatters/timetable';
import type { Festival } from '../../../services/api/types';
import { AppText } from '../../../theme/AppText';
import { TEXT_VARIANTS } from '../../../theme/metrics';
import { getStageColor } from '../../../theme/themes';
import { BLOCK_GAP, getGridScale, useHourColumn } from './gridMetrics';

const LINE_COUNT = 2;
const UNDERLINE_HEIGHT = 3;
const UNDERLINE_GAP = 4;

interface StageHeadersProps {
  festival: Festival;
  columns: GridColumn[];
  /** Of the whole grid. */
  width: number;
  scrollX: Animated.Value;
}

export function StageHeaders({
  festival,
  columns,
  width,
  scrollX,
}: StageHeadersProps): ReactElement {
  const scale = getGridScale(useWindowDimensions().fontScale);
  const hourColumn = useHourColumn();
  const textHeight = LINE_COUNT * TEXT_VARIANTS.captionStrong.lineHeight * scale;
  const height = textHeight + UNDERLINE_GAP + UNDERLINE_HEIGHT;
  const translateX = useMemo(
    () => scrollX.interpolate({ inputRange: [0, 1], outputRange: [0, -1] }),
    [scrollX],
  );

  return (
    <Viewport style={{ marginLeft: hourColumn.width }}>
      <Animated.View style={{ width, height, transform: [{ translateX }] }}>
        {columns.map(column => (
          <Header
            key={column.lineup.stage}
            $stageIndex={column.lineup.stageIndex}
            style={{ left: column.left, width: column.width - BLOCK_GAP.horizontal }}
          >
            <AppText role="heading" variant="captionStrong" numberOfLines={LINE_COUNT}>
              {formatStageName(column.lineup.stage, festival)}
            </AppText>
          </Header>
        ))}
      </Animated.View>
    </Viewport>
  );
}

const Viewport = styled.View`
  overflow: hidden;
`;

const Header = styled.View<{ $stageIndex: number }>`
  position: absolute;
  bottom: 0;
  padding-bottom: ${UNDERLINE_GAP}px;
  border-bottom-width: ${UNDERLINE_HEIGHT}px;
  border-bottom-color: ${({ theme, $stageIndex }) => getStageColor(theme, $stageIndex)};
`;

import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { splitIntoColumns, STORY_LIST_HEIGHT } from '../../../domain/storyLayout';
import { formatTime, formatTimeRange } from '../../../formatters/dates';
import type { TimetableStory } from '../../../formatters/stories';
import { joinDetails } from '../../../formatters/text';
import { Fill, Row } from '../../../theme/primitives';
import { getStageColor } from '../../../theme/themes';
import { ListLayout } from './ListLayout';
import type { StoryLayoutProps } from './StoryFrame';
import { StoryText } from './storyText';

const PICK_LIMITS = { maxSingleColumnCount: 9, maxItemCount: 26 };
const MAX_ROW_HEIGHT = 56;
const MAX_TWO_COLUMN_FONT_SIZE = 13;

export function TimetableLayout(props: StoryLayoutProps<TimetableStory>): ReactElement {
  const theme = useTheme();
  const list = splitIntoColumns(props.story.picks, PICK_LIMITS);
  const isSingleColumn = list.columns.length === 1;
  const rowHeight = Math.min(MAX_ROW_HEIGHT, STORY_LIST_HEIGHT / list.rowCount);
  const rowFontSize = Math.round(rowHeight * 0.42);
  const fontSize = isSingleColumn ? rowFontSize : Math.min(rowFontSize, MAX_TWO_COLUMN_FONT_SIZE);
  const detailFontSize = Math.round(fontSize * (isSingleColumn ? 0.68 : 0.78));

  return (
    <ListLayout
      {...props}
      list={list}
      renderItem={({ slot, artistName, stageIndex }) => {
        const stageColor = getStageColor(theme, stageIndex);
        const timeText = isSingleColumn ? formatTimeRange(slot) : formatTime(slot.startAt);
        return (
          <Row key={slot.id} $gap={isSingleColumn ? 12 : 4} style={{ height: rowHeight }}>
            <StageBar style={{ backgroundColor: stageColor }} />
            <Fill>
              <StoryText variant={isSingleColumn ? 'heading' : 'bodyStrong'} fontSize={fontSize}>
                {artistName}
              </StoryText>
              <StoryText variant="body" fontSize={detailFontSize} style={{ color: stageColor }}>
                {joinDetails(timeText, slot.stage)}
              </StoryText>
            </Fill>
          </Row>
        );
      }}
    />
  );
}

const StageBar = styled.View`
  width: 3px;
  height: 76%;
  border-radius: 2px;
`;

import { Fragment, type ReactElement } from 'react';
import { splitIntoColumns, STORY_LIST_HEIGHT } from '../../../domain/storyLayout';
import type { SetlistStory } from '../../../formatters/stories';
import { Divider, Fill, Row } from '../../../theme/primitives';
import { ListLayout } from './ListLayout';
import type { StoryLayoutProps } from './StoryFrame';
import { StoryText } from './storyText';

const SONG_LIMITS = { maxSingleColumnCount: 16, maxItemCount: 36 };
const MAX_ROW_HEIGHT = 34;
const TWO_COLUMN_FONT_SIZE = 11;

export function SetlistLayout(props: StoryLayoutProps<SetlistStory>): ReactElement {
  const list = splitIntoColumns(props.story.songs, SONG_LIMITS);
  // The encore's heading takes one more row.
  const rowStyle = { height: Math.min(MAX_ROW_HEIGHT, STORY_LIST_HEIGHT / (list.rowCount + 1)) };
  const fontSize =
    list.columns.length > 1 ? TWO_COLUMN_FONT_SIZE : Math.round(rowStyle.height * 0.66);
  const markerFontSize = Math.max(9, Math.round(fontSize * 0.62));

  return (
    <ListLayout
      {...props}
      list={list}
      renderItem={({ position, title, isFirstEncore }) => (
        <Fragment key={position}>
          {isFirstEncore && (
            <Row $gap={8} style={rowStyle}>
              <StoryText variant="label" fontSize={markerFontSize} color="warning">
                Encore
              </StoryText>
              <Fill>
                <Divider />
              </Fill>
            </Row>
          )}
          <Row style={rowStyle}>
            <StoryText
              fontSize={markerFontSize}
              color="accent"
              style={{ width: markerFontSize * 2, flexShrink: 0 }}
            >
              {position}
            </StoryText>
            <StoryText
              variant={list.columns.length > 1 ? 'bodyStrong' : 'heading'}
              fontSize={fontSize}
            >
              {title}
            </StoryText>
          </Row>
        </Fragment>
      )}
    />
  );
}

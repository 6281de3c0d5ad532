import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '../../../components/artwork/Artwork';
import { STORY_CONTENT_WIDTH, type ListColumns } from '../../../domain/storyLayout';
import type { StoryHeading } from '../../../formatters/stories';
import { Fill, Row } from '../../../theme/primitives';
import { StoryFrame, type StoryLayoutProps } from './StoryFrame';
import { StoryText, StoryTitle } from './storyText';

const ARTWORK_WIDTH = 84;
const HEADER_GAP = 12;
const TITLE_BOX = {
  width: STORY_CONTENT_WIDTH - ARTWORK_WIDTH - HEADER_GAP,
  height: 30,
  minFontSize: 14,
  maxFontSize: 28,
};

interface ListLayoutProps<Item> extends StoryLayoutProps<StoryHeading> {
  list: ListColumns<Item>;
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A small header above one or two columns that are at most `STORY_LIST_HEIGHT` high. */
export function ListLayout<Item>({
  list: { columns, hiddenCount },
  renderItem,
  ...frameProps
}: ListLayoutProps<Item>): ReactElement {
  const { overline, title, subtitle } = frameProps.story;
  const footnote = hiddenCount > 0 ? `+${hiddenCount} more` : undefined;
  return (
    <StoryFrame {...frameProps} backdropOpacity={0.28} footnote={footnote}>
      {artworkProps => (
        <Content $gap={12}>
          <Header $gap={HEADER_GAP}>
            <Artwork {...artworkProps} width={ARTWORK_WIDTH} />
            <Fill $gap={4}>
              <StoryText variant="label" fontSize={10}>
                {overline}
              </StoryText>
              <StoryTitle title={title} box={TITLE_BOX} numberOfLines={3} />
              <StoryText fontSize={13} color="accent">
                {subtitle}
              </StoryText>
            </Fill>
          </Header>
          <Columns $gap={12}>
            {columns.map((items, columnIndex) => (
              <Fill key={columnIndex}>{items.map(renderItem)}</Fill>
            ))}
          </Columns>
        </Content>
      )}
    </StoryFrame>
  );
}

const Content = styled(Fill)`
  justify-content: center;
`;

const Header = styled(Row)`
  min-height: ${ARTWORK_WIDTH}px;
`;

const Columns = styled(Row)`
  align-items: flex-start;
`;

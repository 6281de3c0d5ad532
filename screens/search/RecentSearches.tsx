import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { MediaRow } from '../../components/lists/MediaRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { MessageState } from '../../components/states/MessageState';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  clearRecentSearches,
  removeRecentSearch,
  selectRecentSearches,
} from '../../store/search/recentSearchesSlice';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentSearches);
  if (queries.length === 0) {
    return (
      <MessageState
        icon="magnify"
        title="Who do you want to see?"
        message="Find a show by its name, who’s playing or where it’s on."
      />
    );
  }
  return (
    <>
      <SectionHeader
        title="Recent searches"
        action={{ label: 'Clear all', onPress: () => dispatch(clearRecentSearches()) }}
        isFirst
      />
      {queries.map(query => (
        <MediaRow
          key={query}
          artwork={
            <Disc>
              <Icon name="history" size={20} color="textSecondary" />
            </Disc>
          }
          title={query}
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${query} from recent searches`}
              color="textSecondary"
              onPress={() => dispatch(removeRecentSearch(query))}
            />
          }
          onPress={() => onSelect(query)}
        />
      ))}
    </>
  );
}

const Disc = styled.View`
  padding: 10px;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { SearchField } from '../../components/inputs/SearchField';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { BackButton, HeaderBar } from '../../components/layout/headers';
import { KeyboardScreen } from '../../components/layout/KeyboardScreen';
import { countResults } from '../../domain/catalogSearch';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routeParams';
import { addRecentSearch } from '../../store/search/recentSearchesSlice';
import { Fill } from '../../theme/primitives';
import { RecentSearches } from './RecentSearches';
import { SearchResultList } from './SearchResultList';
import { useSearch } from './useSearch';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const query = text.trim();
  const search = useSearch(query);
  const hasResults = countResults(search.results) > 0;

  const saveQuery = useCallback(() => {
    if (hasResults) {
      dispatch(addRecentSearch(query));
    }
  }, [dispatch, hasResults, query]);
  // Opening a result blurs this screen.
  useEffect(() => navigation.addListener('blur', saveQuery), [navigation, saveQuery]);

  return (
    <KeyboardScreen>
      <HeaderBar>
        <BackButton />
        <FieldContainer>
          <SearchField
            autoFocus
            placeholder="Shows, artists, venues"
            value={text}
            onChangeText={setText}
            onSubmitEditing={saveQuery}
          />
        </FieldContainer>
      </HeaderBar>
      {query ? (
        <SearchResultList query={query} search={search} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
          <RecentSearches onSelect={setText} />
          <BottomSpacer />
        </ScrollView>
      )}
    </KeyboardScreen>
  );
}

const FieldContainer = styled(Fill)`
  padding: 8px 10px 8px 2px;
`;

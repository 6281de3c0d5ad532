import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { uniqBy, without } from 'es-toolkit';
import { normalizeSearchText } from '../../domain/normalizeSearchText';
import { clearMemberData } from '../appActions';

const MAX_RECENT_SEARCH_COUNT = 10;

interface RecentSearchesState {
  /** Newest first. */
  queries: string[];
}

const initialState: RecentSearchesState = { queries: [] };

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(state, { payload: query }: PayloadAction<string>) {
      const queries = uniqBy([query, ...state.queries], normalizeSearchText);
      state.queries = queries.slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    removeRecentSearch(state, { payload: query }: PayloadAction<string>) {
      state.queries = without(state.queries, query);
    },
    clearRecentSearches: () => initialState,
  },
  extraReducers: builder => builder.addCase(clearMemberData, () => initialState),
  selectors: {
    selectRecentSearches: state => state.queries,
  },
});

export const { addRecentSearch, removeRecentSearch, clearRecentSearches } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;

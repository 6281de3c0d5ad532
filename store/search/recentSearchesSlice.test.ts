import { range } from 'es-toolkit';
import { clearMemberData } from '../appActions';
import { addRecentSearch, recentSearchesSlice, removeRecentSearch } from './recentSearchesSlice';

function reduceQueries(queries, action) {
  return recentSearchesSlice.reducer({ queries }, action).queries;
}

test('moves a repeated query to the top, ignoring case and accents', () => {
  expect(reduceQueries(['club', 'Café'], addRecentSearch('cafe'))).toEqual(['cafe', 'club']);
});

test('drops the oldest of more than ten queries', () => {
  const queries = range(10).map(String);

  expect(reduceQueries(queries, addRecentSearch('club'))).toEqual(['club', ...queries.slice(0, 9)]);
});

test('removes one query', () => {
  expect(reduceQueries(['club', 'cafe'], removeRecentSearch('club'))).toEqual(['cafe']);
});

test('clears the queries at sign-out', () => {
  expect(reduceQueries(['club'], clearMemberData())).toEqual([]);
});

import type { SearchResults } from '../../domain/catalogSearch';
import { transientApi } from '../api/transientApi';

export const searchApi = transientApi.injectEndpoints({
  endpoints: build => ({
    getSearchResults: build.query<SearchResults, string>({
      query: query => ({ url: '/search', params: { q: query } }),
    }),
  }),
});

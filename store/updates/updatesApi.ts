import type { Update } from '../../domain/updates';
import type { Page } from '../../services/api/types';
import { cursorPagination } from '../api/baseQuery';
import { transientApi } from '../api/transientApi';

export const updatesApi = transientApi.injectEndpoints({
  endpoints: build => ({
    /** The argument is the `nextCursor` of the persisted first page. */
    getOlderUpdatePages: build.infiniteQuery<Page<Update>, string, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam ?? queryArg },
      }),
    }),
  }),
});

import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import {
  getApiFailure,
  isNotFound,
  isSessionExpired,
  type ApiFailure,
} from '../../services/api/apiError';
import type { ApiRequest } from '../../services/api/createApiClient';
import { fetchAllPages } from '../../services/api/fetchAllPages';
import type { Page } from '../../services/api/types';
import type { AppServices } from '../../services/AppServices';
import { expireSession, type SessionState } from '../session/sessionSlice';

interface QueryRequest extends ApiRequest {
  /** Follows `nextCursor` to the end, and yields the items of every page as one array. */
  isEveryPage?: boolean;
  /** Yields null for a missing entity. Unlike an error, that replaces the cached result. */
  isNullable?: boolean;
}

export const baseQuery: BaseQueryFn<QueryRequest, unknown, ApiFailure> = async (
  { isEveryPage, isNullable, ...request },
  { dispatch, extra, getState },
) => {
  const { generation } = (getState() as { session: SessionState }).session;
  const { api } = extra as AppServices;
  try {
    return {
      data: await (isEveryPage
        ? fetchAllPages(api, request.url, request.params)
        : api.sendRequest<unknown>(request)),
    };
  } catch (error) {
    const failure = getApiFailure(error);
    if (isSessionExpired(failure)) {
      dispatch(expireSession(generation));
    }
    return isNullable && isNotFound(failure) ? { data: null } : { error: failure };
  }
};

/** `infiniteQueryOptions` for any of the API's paged lists. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

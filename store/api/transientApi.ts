import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/**
 * Requests whose results are never persisted and are dropped at sign-out: search, sign-in options
 * and editors' drafts. Each feature injects its own endpoints.
 */
export const transientApi = createApi({
  reducerPath: 'transientApi',
  baseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

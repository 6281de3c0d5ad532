import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compact, isPlainObject, orderBy, pick, xorBy } from 'es-toolkit';
import type { catalogApi } from '../api/catalogApi';
import { COLLECTION_NAMES } from '../catalog/catalogSlice';
import type { RootState } from '../types';

const MAX_CACHED_QUERY_COUNT = 300;

/** Slices that hold what the user did. Each is stored whole, under its own name. */
export const USER_SLICE_NAMES = [
  'albumFeed',
  'calendarEvents',
  'member',
  'notices',
  'preferences',
  'pushRegistration',
  'recentSearches',
  'reminders',
  'session',
  'updates',
  'writeQueue',
] as const satisfies (keyof RootState)[];

/** The parts of the catalog slice. Each is its own document, so a sync rewrites only what changed. */
export const CATALOG_DOCUMENT_NAMES = [...COLLECTION_NAMES, 'checkpoint'];

export type CachedQueries = Parameters<typeof catalogApi.util.upsertQueryEntries>[0];

function isTextSearch(queryArguments: unknown): boolean {
  return isPlainObject(queryArguments) && Boolean(queryArguments.q);
}

/** The most recently fetched on-demand results. Searches would crowd the others out. */
const selectCachedQueries = createSelector(
  [(state: RootState) => state.catalogApi.queries],
  queries => {
    const entries = compact(Object.values(queries)).filter(
      entry => entry.data && !isTextSearch(entry.originalArgs),
    );
    return orderBy(entries, ['fulfilledTimeStamp'], ['desc'])
      .slice(0, MAX_CACHED_QUERY_COUNT)
      .map(({ endpointName, originalArgs, data }) => ({
        endpointName,
        arg: originalArgs,
        value: data,
      }));
  },
  {
    // A request that starts, fails or returns the same data changes no stored value.
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameValues },
  },
);

function hasSameValues(first: { value: unknown }[], second: { value: unknown }[]): boolean {
  return xorBy(first, second, query => query.value).length === 0;
}

export function selectUserDocuments(state: RootState): Record<string, unknown> {
  return pick(state, USER_SLICE_NAMES);
}

/** Documents that can be fetched again. */
export function selectCacheDocuments(state: RootState): Record<string, unknown> {
  return { ...state.catalog, cachedQueries: selectCachedQueries(state) };
}

import { QueryStatus } from '@reduxjs/toolkit/query';
import { compact } from 'es-toolkit';
import { isNotFound } from '../../services/api/apiError';
import type { SyncPage } from '../../services/api/types';
import type { AppThunk } from '../types';
import { catalogApi, createTags, ENTITY_TYPES } from './catalogApi';

/** These take the id of a synced entity, and hold the parts of it that sync does not carry. */
const DETAIL_ENDPOINT_NAMES = ['getArtist', 'getNewsItem', 'getPerformanceSetlists'];

interface QueryReference {
  endpointName?: string;
  originalArgs?: unknown;
}

/** Fetches `queries` one at a time, and stops at the first failure. */
export function fetchQueries(queries: QueryReference[]): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const { endpointName, originalArgs } of queries) {
      // Every endpoint is started alike, but TypeScript cannot pair a name with its arguments.
      const endpoint = catalogApi.endpoints[endpointName as 'getArtist'];
      const result = await dispatch(
        endpoint.initiate(originalArgs as string, { forceRefetch: true, subscribe: false }),
      );
      if (result.isError) {
        return;
      }
    }
  };
}

/** Drops the cached results that `pages` delete, and fetches those that changed or had failed. */
export function refreshCachedQueries(pages: SyncPage[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const changeSets = compact(pages.map(page => page.changes));
    const deletedTags = changeSets
      .flatMap(changes => changes.deletions)
      .flatMap(deletion => createTags(deletion.entityType, [deletion]));
    dispatch(
      catalogApi.util.invalidateTags(pages.some(page => page.isReset) ? ENTITY_TYPES : deletedTags),
    );

    const changedEntities = changeSets.flatMap(({ artists, news, performances }) => [
      ...artists,
      ...news,
      ...performances,
    ]);
    const changedIds = new Set<unknown>(changedEntities.map(entity => entity.id));
    const staleQueries = compact(Object.values(getState().catalogApi.queries)).filter(
      ({ status, error, endpointName = '', originalArgs }) =>
        (status === QueryStatus.rejected && !isNotFound(error)) ||
        (DETAIL_ENDPOINT_NAMES.includes(endpointName) && changedIds.has(originalArgs)),
    );
    await dispatch(fetchQueries(staleQueries));
  };
}

import { isPlainObject, mapValues, zipObject } from 'es-toolkit';
import type { KeyValueStorage } from '../../services/system';
import { catalogApi } from '../api/catalogApi';
import { launchApp } from '../appActions';
import { rootReducer } from '../rootReducer';
import type { RootState } from '../types';
import { CATALOG_DOCUMENT_NAMES, USER_SLICE_NAMES, type CachedQueries } from './documents';
import { readDocument } from './documentStorage';

async function readDocuments<Name extends string>(
  storage: KeyValueStorage,
  names: readonly Name[],
): Promise<Record<Name, unknown>> {
  return zipObject(names, await Promise.all(names.map(name => readDocument(storage, name))));
}

/** Reads every document separately, so a damaged one costs nothing but itself. */
export async function loadPersistedState(
  storage: KeyValueStorage,
): Promise<{ preloadedState: RootState; cachedQueries: CachedQueries }> {
  const [userDocuments, catalogDocuments, queryDocument] = await Promise.all([
    readDocuments(storage, USER_SLICE_NAMES),
    readDocuments(storage, CATALOG_DOCUMENT_NAMES),
    readDocument(storage, 'cachedQueries'),
  ]);
  const initialState = rootReducer(undefined, launchApp());
  // A field that a later release adds to a slice gets its initial value.
  const userSlices = mapValues(userDocuments, (storedSlice, name) => ({
    ...initialState[name],
    ...(storedSlice as object),
  }));
  // The checkpoint covers every collection, so a catalog with a missing part syncs from the start.
  const catalog = Object.values(catalogDocuments).every(isPlainObject)
    ? catalogDocuments
    : initialState.catalog;
  const storedQueries = (Array.isArray(queryDocument) ? queryDocument : []) as CachedQueries;

  return {
    preloadedState: { ...initialState, ...userSlices, catalog } as RootState,
    cachedQueries: storedQueries.filter(query => query.endpointName in catalogApi.endpoints),
  };
}

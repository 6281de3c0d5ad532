import type { Store } from '@reduxjs/toolkit';
import { isEmptyObject, omit, pickBy } from 'es-toolkit';
import type { KeyValueStorage, Unsubscribe } from '../../services/system';
import { reportError } from '../appActions';
import { selectHasCatalog } from '../catalog/catalogSelectors';
import { selectNow } from '../deviceSlice';
import type { RootState } from '../types';
import { selectCacheDocuments, selectUserDocuments } from './documents';
import { removeDocuments, writeDocuments } from './documentStorage';

const STORAGE_FULL_MESSAGE =
  'Your phone is out of space. Free some up to keep Sidestage working offline.';

/**
 * Writes each document whose value changed, one batch at a time. The catalog's checkpoint is in the
 * same transaction as the collections that it covers.
 */
export function startPersistence(store: Store<RootState>, storage: KeyValueStorage): Unsubscribe {
  const loadedState = store.getState();
  let storedValues = {
    ...selectUserDocuments(loadedState),
    ...(selectHasCatalog(loadedState) ? selectCacheDocuments(loadedState) : {}),
  };
  let isWriting = false;
  /** The `selectNow` at which a write last failed. The cache is tried again when that moves on. */
  let failureTime: string | null = null;

  async function writeChangedDocuments(valuesByName: Record<string, unknown>): Promise<void> {
    const changedValues = pickBy(valuesByName, (value, name) => value !== storedValues[name]);
    if (!isEmptyObject(changedValues)) {
      await writeDocuments(storage, changedValues);
      storedValues = { ...storedValues, ...changedValues };
    }
  }

  /** When storage is full, the cache gives way to what the user did. */
  async function writeUserDocuments(state: RootState): Promise<void> {
    try {
      await writeChangedDocuments(selectUserDocuments(state));
    } catch {
      const cacheNames = Object.keys(selectCacheDocuments(state));
      storedValues = omit(storedValues, cacheNames);
      await removeDocuments(storage, cacheNames);
      await writeChangedDocuments(selectUserDocuments(state));
    }
  }

  async function writeState(state: RootState): Promise<void> {
    try {
      await writeUserDocuments(state);
      if (selectHasCatalog(state) && selectNow(state) !== failureTime) {
        await writeChangedDocuments(selectCacheDocuments(state));
      }
    } catch {
      if (!failureTime) {
        store.dispatch(reportError(STORAGE_FULL_MESSAGE));
      }
      failureTime = selectNow(state);
    }
  }

  async function writeUntilCurrent(): Promise<void> {
    isWriting = true;
    let state;
    do {
      state = store.getState();
      await writeState(state);
    } while (state !== store.getState());
    isWriting = false;
  }

  return store.subscribe(() => {
    if (!isWriting) {
      void writeUntilCurrent();
    }
  });
}

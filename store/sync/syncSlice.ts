import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncPage } from '../../services/api/types';
import { receiveSyncPages } from '../catalog/catalogSlice';

interface SyncState {
  isRequested: boolean;
  isRunning: boolean;
  hasCatalogSyncFailed: boolean;
  hasMemberSyncFailed: boolean;
  /** The pages of an unfinished sync. The next attempt continues after them. */
  bufferedPages: SyncPage[];
}

const initialState: SyncState = {
  isRequested: false,
  isRunning: false,
  hasCatalogSyncFailed: false,
  hasMemberSyncFailed: false,
  bufferedPages: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Syncs now, or again after the sync that is running. */
    requestSync: state => ({ ...state, isRequested: true }),
    startSync: state => ({ ...state, isRequested: false, isRunning: true }),
    bufferSyncPage(state, { payload }: PayloadAction<SyncPage>) {
      state.bufferedPages.push(payload);
    },
    setMemberSyncFailed(state, { payload }: PayloadAction<boolean>) {
      state.hasMemberSyncFailed = payload;
    },
    /** The catalog is current, whether or not the member's data arrived. */
    completeSync: state => ({ ...state, isRunning: false, hasCatalogSyncFailed: false }),
    failSync: state => ({ ...state, isRunning: false, hasCatalogSyncFailed: true }),
  },
  extraReducers: builder =>
    builder.addCase(receiveSyncPages, state => {
      state.bufferedPages = [];
    }),
  selectors: {
    selectIsSyncing: state => state.isRequested || state.isRunning,
    selectHasSyncFailed: state => state.hasCatalogSyncFailed || state.hasMemberSyncFailed,
  },
});

export const {
  requestSync,
  startSync,
  bufferSyncPage,
  setMemberSyncFailed,
  completeSync,
  failSync,
} = syncSlice.actions;
export const { selectIsSyncing, selectHasSyncFailed } = syncSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

interface SyncState {
  isRequested: boolean;
  isRunning: boolean;
  hasFailed: boolean;
}

const initialState: SyncState = { isRequested: false, isRunning: false, hasFailed: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Syncs now, or again after the sync that is running. */
    requestSync: state => ({ ...state, isRequested: true }),
    startSync: state => ({ ...state, isRequested: false, isRunning: true }),
    completeSync: state => ({ ...state, isRunning: false, hasFailed: false }),
    failSync: state => ({ ...state, isRunning: false, hasFailed: true }),
  },
  selectors: {
    selectIsSyncing: state => state.isRequested || state.isRunning,
    selectHasSyncFailed: state => state.hasFailed,
  },
});

export const { requestSync, startSync, completeSync, failSync } = syncSlice.actions;
export const { selectIsSyncing, selectHasSyncFailed } = syncSlice.selectors;

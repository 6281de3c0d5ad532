import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { isUnread, type Update } from '../../domain/updates';
import type { Page } from '../../services/api/types';
import { clearMemberData } from '../appActions';
import { startSync } from '../sync/syncSlice';

interface UpdatesState {
  /** The newest updates as the server last listed them. Null until the first response. */
  firstPage: Page<Update> | null;
  /** Updates created up to this instant were read on this phone, whatever `firstPage` says. */
  maxReadCreatedAt: string | null;
  hasRefreshFailed: boolean;
}

const initialState: UpdatesState = {
  firstPage: null,
  maxReadCreatedAt: null,
  hasRefreshFailed: false,
};

export const updatesSlice = createSlice({
  name: 'updates',
  initialState,
  reducers: {
    receiveUpdates(state, { payload }: PayloadAction<Page<Update>>) {
      if (!isEqual(original(state).firstPage, payload)) {
        state.firstPage = payload;
      }
    },
    failUpdatesRefresh(state) {
      state.hasRefreshFailed = true;
    },
    markUpdatesRead(state) {
      state.maxReadCreatedAt = state.firstPage?.items[0]?.createdAt ?? null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startSync, state => {
        state.hasRefreshFailed = false;
      })
      .addCase(clearMemberData, () => initialState),
  selectors: {
    selectFirstUpdatesPage: state => state.firstPage,
    selectHasUpdatesRefreshFailed: state => state.hasRefreshFailed,
    selectUnreadUpdates: createSelector(
      [(state: UpdatesState) => state.firstPage, (state: UpdatesState) => state.maxReadCreatedAt],
      (firstPage, maxReadCreatedAt) =>
        firstPage?.items.filter(update => isUnread(update, maxReadCreatedAt)) ?? [],
    ),
    /** The newest update that was read on this phone but is unread on the server. */
    selectUnreportedReadUpdate: ({ firstPage, maxReadCreatedAt }) =>
      firstPage?.items.find(update => !update.isRead && !isUnread(update, maxReadCreatedAt)),
  },
});

export const { receiveUpdates, failUpdatesRefresh, markUpdatesRead } = updatesSlice.actions;
export const {
  selectFirstUpdatesPage,
  selectHasUpdatesRefreshFailed,
  selectUnreadUpdates,
  selectUnreportedReadUpdate,
} = updatesSlice.selectors;

import { isAnyOf } from '@reduxjs/toolkit';
import { differenceInMinutes } from 'date-fns';
import { launchApp } from '../appActions';
import { selectSyncCheckpoint } from '../catalog/catalogSelectors';
import { enterForeground, selectIsOnline, selectNow, setCurrentTime } from '../deviceSlice';
import { startSession } from '../session/sessionSlice';
import type { RootState, StartListening } from '../types';
import { runSync } from './runSync';
import {
  completeSync,
  failSync,
  requestSync,
  selectHasSyncFailed,
  selectIsSyncing,
  startSync,
} from './syncSlice';

const SYNC_INTERVAL_MINUTES = 10;

function selectIsSyncDue(state: RootState): boolean {
  const syncedAt = selectSyncCheckpoint(state)?.syncedAt ?? 0;
  const isStale = differenceInMinutes(selectNow(state), syncedAt) >= SYNC_INTERVAL_MINUTES;
  return (
    selectIsOnline(state) && !selectIsSyncing(state) && (isStale || selectHasSyncFailed(state))
  );
}

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(launchApp, enterForeground, startSession)(action) ||
      (selectIsOnline(state) && !selectIsOnline(previousState)) ||
      (setCurrentTime.match(action) && selectIsSyncDue(state)),
    effect(_action, { dispatch }) {
      dispatch(requestSync());
    },
  });

  startListening({
    matcher: isAnyOf(requestSync, completeSync, failSync),
    async effect(_action, { dispatch, getState }) {
      const { isRequested, isRunning } = getState().sync;
      if (!isRequested || isRunning) {
        return;
      }
      dispatch(startSync());
      try {
        await dispatch(runSync());
        dispatch(completeSync());
      } catch {
        dispatch(failSync());
      }
    },
  });
}

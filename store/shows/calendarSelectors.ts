import { createSelector } from '@reduxjs/toolkit';
import { getLocalDate } from '../../domain/dates';
import { selectSyncCheckpoint } from '../catalog/catalogSelectors';

/** The catalog has every show that starts after this date. Empty before the first sync. */
export const selectLastUnsyncedDate = createSelector([selectSyncCheckpoint], checkpoint =>
  checkpoint ? getLocalDate(checkpoint.window.minEndAt) : '',
);

import { isAnyOf } from '@reduxjs/toolkit';
import { getWriteRequest } from '../../domain/memberWrites';
import { describeRefusedWrite } from '../../formatters/refusedWrites';
import { getApiFailure, isRetryable, isSessionExpired } from '../../services/api/apiError';
import { reportError } from '../appActions';
import { addNotice } from '../noticesSlice';
import { expireSession, selectIsSessionExpired } from '../session/sessionSlice';
import { requestSync } from '../sync/syncSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import {
  acknowledgeWrite,
  dropRefusedWrite,
  enqueueWrite,
  selectQueuedWrites,
  type QueuedWrite,
} from './writeQueueSlice';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

const isSendTrigger = isAnyOf(enqueueWrite, requestSync);

function selectNextWrite(state: RootState): QueuedWrite | undefined {
  return selectIsSessionExpired(state) ? undefined : selectQueuedWrites(state)[0];
}

/** Sends `write` once. Resolves to whether the server settled it, by accepting or refusing it. */
function sendWrite(write: QueuedWrite): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    const { generation } = getState().session;
    const failure = await api.sendRequest(getWriteRequest(write)).then(() => null, getApiFailure);

    if (getState().session.generation !== generation || (failure && isRetryable(failure))) {
      return false;
    }
    if (!failure) {
      dispatch(acknowledgeWrite(write));
    } else if (isSessionExpired(failure)) {
      dispatch(expireSession(generation));
      return false;
    } else {
      dispatch(dropRefusedWrite(write));
      dispatch(
        addNotice({ id: write.writeId, message: failure.message, ...describeRefusedWrite(write) }),
      );
      dispatch(reportError(failure.message));
    }
    return true;
  };
}

/** Sends queued writes one at a time, in order, with exponential backoff. */
export function addWriteQueueListeners(startListening: StartListening): void {
  let isSending = false;

  startListening({
    predicate: action => isSendTrigger(action) && !isSending,
    async effect(_action, { condition, dispatch, getState, pause }) {
      isSending = true;
      let retryDelayMs = MIN_RETRY_DELAY_MS;
      let write = selectNextWrite(getState());
      while (write) {
        if (await pause(dispatch(sendWrite(write)))) {
          retryDelayMs = MIN_RETRY_DELAY_MS;
        } else {
          await condition(isSendTrigger, retryDelayMs);
          retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
        write = selectNextWrite(getState());
      }
      isSending = false;
    },
  });
}

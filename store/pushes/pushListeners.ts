import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'es-toolkit';
import { clearMemberData } from '../appActions';
import { selectHasValidSession, selectUser } from '../member/memberSelectors';
import { selectReminderPermission } from '../reminders/remindersSlice';
import { requestReminderPermission } from '../reminders/reminderThunks';
import { requestSync } from '../sync/syncSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { markUpdatesRead } from '../updates/updatesSlice';
import { enqueueWrite } from '../writeQueue/writeQueueSlice';
import { clearRevokedToken, selectRevokedToken, setActiveToken } from './pushRegistrationSlice';

function unregisterRevokedToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pushGateway }) => {
    const revokedToken = selectRevokedToken(getState());
    if (revokedToken) {
      await pushGateway.unregisterToken(revokedToken);
      dispatch(clearRevokedToken());
    }
  };
}

/** Does nothing if the session `generation` ends before the device token is known. */
function registerSession(generation: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pushGateway }) => {
    const token = await pushGateway.getDeviceToken();
    if (getState().session.generation === generation) {
      // Stored first, because the server may accept a request whose response is lost.
      dispatch(setActiveToken(token));
      await pushGateway.registerToken(token, pushGateway.platform);
    }
  };
}

/**
 * Registers once per launch and session, and only after a revoked token is unregistered. Members
 * share the token on iOS, so the opposite order would unregister the next member.
 */
function addRegistrationListener(startListening: StartListening): void {
  const mutex = new Mutex();
  let registeredGeneration: number | null = null;

  startListening({
    // A sync is requested at launch, sign-in, foreground and reconnect.
    matcher: isAnyOf(requestSync, clearMemberData),
    async effect(_action, { dispatch, getState }) {
      await mutex.acquire();
      const { generation } = getState().session;
      try {
        await dispatch(unregisterRevokedToken());
        if (selectHasValidSession(getState()) && generation !== registeredGeneration) {
          await dispatch(registerSession(generation));
          registeredGeneration = generation;
        }
      } catch {
        // The next sync request retries.
      } finally {
        mutex.release();
      }
    },
  });
}

/**
 * Turning a toggle on always requests the permission. Otherwise it is requested once: at the first
 * favorite or ticket, or when a member whose favorites came from another phone reads an update.
 */
function shouldRequestPermission(action: UnknownAction, state: RootState): boolean {
  const write = enqueueWrite.match(action) ? action.payload : null;
  if (write?.kind === 'updateAccount') {
    return write.changes.pushOptIn === true || write.changes.newsOptIn === true;
  }
  return (
    (write?.kind === 'addFavorite' ||
      write?.kind === 'saveTicket' ||
      markUpdatesRead.match(action)) &&
    selectUser(state)?.pushOptIn === true &&
    selectReminderPermission(state) === null
  );
}

export function addPushListeners(startListening: StartListening): void {
  addRegistrationListener(startListening);

  startListening({
    predicate: shouldRequestPermission,
    async effect(_action, { dispatch }) {
      // Pushes and reminders share the system's one notification permission.
      await dispatch(requestReminderPermission());
    },
  });
}

import { isAnyOf } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import type { Update } from '../../domain/updates';
import type { ApiSchemas, Page } from '../../services/api/types';
import { selectHasValidSession } from '../member/memberSelectors';
import { completeSync } from '../sync/syncSlice';
import type { StartListening } from '../types';
import {
  failUpdatesRefresh,
  markUpdatesRead,
  receiveUpdates,
  selectUnreportedReadUpdate,
} from './updatesSlice';

const FIRST_PAGE_SIZE = 100;

export function addUpdateListeners(startListening: StartListening): void {
  startListening({
    actionCreator: completeSync,
    async effect(_action, { cancelActiveListeners, dispatch, getState, pause, extra: { api } }) {
      cancelActiveListeners();
      if (!selectHasValidSession(getState())) {
        return;
      }
      const { generation } = getState().session;
      const request = { url: '/notifications', params: { limit: FIRST_PAGE_SIZE } };
      const firstPage = await pause(api.sendRequest<Page<Update>>(request).catch(() => null));
      if (getState().session.generation === generation) {
        dispatch(firstPage ? receiveUpdates(firstPage) : failUpdatesRefresh());
      }
    },
  });

  startListening({
    matcher: isAnyOf(markUpdatesRead, receiveUpdates),
    async effect(_action, { getState, extra: { api } }) {
      const readUpdate = selectUnreportedReadUpdate(getState());
      if (readUpdate) {
        const data: ApiSchemas['NotificationsReadInput'] = { maxCreatedAt: readUpdate.createdAt };
        // After a failure, the next refresh lists `readUpdate` as unread, which sends this again.
        await api.sendRequest({ method: 'POST', url: '/notifications/read', data }).catch(noop);
      }
    },
  });
}

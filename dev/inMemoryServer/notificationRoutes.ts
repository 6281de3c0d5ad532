import { isAfter } from 'date-fns';
import type { ApiSchemas } from '../../services/api/types';
import { findAccountByToken, getAccount } from './accounts';
import { getNewestFirstPage, HttpError } from './responses';
import type { ApiState, Routes } from './types';

export function createNotificationRoutes(state: ApiState): Routes {
  return {
    'GET /notifications': ({ token, query }) =>
      getNewestFirstPage(getAccount(state, token).notifications, query),
    'POST /notifications/read': ({ token, body }) => {
      const { maxCreatedAt } = body as ApiSchemas['NotificationsReadInput'];
      for (const notification of getAccount(state, token).notifications.values()) {
        notification.isRead ||= !isAfter(notification.createdAt, maxCreatedAt);
      }
    },
    'POST /devices': ({ token, body }) => {
      const { deviceToken } = body as ApiSchemas['DeviceInput'];
      state.devices.set(deviceToken, getAccount(state, token).user.id);
    },
    'DELETE /devices': ({ token }) => {
      state.devices.delete(token ?? '');
    },
    'GET /devices/pushes': ({ token }) => {
      const account = findAccountByToken(state, 'devices', token);
      if (!account) {
        throw new HttpError(401, 'unknown_device', 'Sign in to get updates on this phone.');
      }
      return { items: [...account.pushes.values()] };
    },
  };
}

import { eq } from 'drizzle-orm';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { instantSchema } from '../http/fieldSchemas.ts';
import { createPageSchema, findPage, pageQuerySchema, type PageOrder } from '../http/pagination.ts';
import { findNotifications, markNotificationsRead } from './queries.ts';
import {
  memberNotificationSchema,
  notificationsReadInputSchema,
  type MemberNotification,
} from './schemas.ts';
import { notifications } from './tables.ts';

const NEWEST_FIRST_ORDER: PageOrder<MemberNotification> = {
  column: notifications.createdAt,
  idColumn: notifications.id,
  direction: 'desc',
  valueSchema: instantSchema,
  getValue: notification => notification.createdAt,
};

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List the member’s notifications, newest first',
    permission: 'member',
    query: pageQuerySchema,
    response: createPageSchema(memberNotificationSchema),
    handle: ({ query, session }, { database }) =>
      findPage(
        selection => findNotifications(database, selection),
        eq(notifications.userId, session.userId),
        NEWEST_FIRST_ORDER,
        query,
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark the member’s notifications up to a time as read',
    permission: 'member',
    body: notificationsReadInputSchema,
    handle: ({ body, session }, { database }) =>
      markNotificationsRead(database, session.userId, body.maxCreatedAt),
  }),
];

import { eq } from 'drizzle-orm';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { findNewestFirstPage } from '../http/findNewestFirstPage.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { findNotifications, markNotificationsRead } from './queries.ts';
import { memberNotificationSchema, notificationsReadInputSchema } from './schemas.ts';
import { notifications } from './tables.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List the member’s notifications, newest first',
    permission: 'member',
    query: pageQuerySchema,
    response: createPageSchema(memberNotificationSchema),
    handle: ({ query, session }, { database }) =>
      findNewestFirstPage(
        selection => findNotifications(database, selection),
        eq(notifications.userId, session.userId),
        notifications,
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

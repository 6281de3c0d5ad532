import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { NOTIFICATION_KINDS, SUBJECT_TYPES } from './schemas.ts';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);
export const notificationSubjectType = pgEnum('notification_subject_type', SUBJECT_TYPES);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: notificationKind().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subjectType: notificationSubjectType().notNull(),
    subjectId: uuid().notNull(),
    imageUrl: text(),
    startAt: instant(),
    previousStartAt: instant(),
    createdAt: instant().notNull(),
    isRead: boolean().notNull().default(false),
    /** The zone of the times in push text, for a device that registered none. */
    timeZone: text().notNull(),
    /** The entity whose hourly push limit this notification counts against. */
    throttleEntityId: uuid().notNull(),
    isPushPending: boolean().notNull(),
  },
  table => [
    index('notifications_user_id').on(table.userId, table.createdAt, table.id),
    index('notifications_created_at').on(table.createdAt),
    index('notifications_push_pending')
      .on(table.userId, table.throttleEntityId)
      .where(sql`${table.isPushPending}`),
  ],
);

/** The albums, news items and lineup slots that were announced, so that each is new only once. */
export const announcements = pgTable('announcements', {
  entityId: uuid().primaryKey(),
});

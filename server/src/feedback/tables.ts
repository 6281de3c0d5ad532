import { boolean, index, pgEnum, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH } from './schemas.ts';

export const feedbackCategory = pgEnum('feedback_category', FEEDBACK_CATEGORIES);

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    category: feedbackCategory().notNull(),
    text: varchar({ length: MAX_FEEDBACK_LENGTH }).notNull(),
    contactOk: boolean().notNull(),
    appVersion: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('feedback_user_id').on(table.userId),
    index('feedback_created_at').on(table.createdAt, table.id),
  ],
);

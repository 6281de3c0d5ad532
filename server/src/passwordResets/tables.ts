import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

/** The latest reset code of each user. */
export const passwordResets = pgTable('password_resets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

import { index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { FAVORITE_TARGET_TYPES } from './schemas.ts';

export const favoriteTargetType = pgEnum('favorite_target_type', FAVORITE_TARGET_TYPES);

export const favorites = pgTable(
  'favorites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetType: favoriteTargetType().notNull(),
    targetId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.targetType, table.targetId] }),
    index('favorites_target_id').on(table.targetId),
  ],
);

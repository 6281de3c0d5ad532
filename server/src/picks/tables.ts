import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { lineupSlots } from '../performances/tables.ts';

export const picks = pgTable(
  'picks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lineupSlotId: uuid()
      .notNull()
      .references(() => lineupSlots.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.lineupSlotId] }),
    index('picks_lineup_slot_id').on(table.lineupSlotId),
  ],
);

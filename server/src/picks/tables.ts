import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

export const picks = pgTable(
  'picks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // No foreign key: a pick outlives its slot, so that its member is notified of the removal.
    // Reads join `lineup_slots`, and `pruneNotificationData` deletes orphaned picks.
    lineupSlotId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.lineupSlotId] }),
    index('picks_lineup_slot_id').on(table.lineupSlotId),
  ],
);

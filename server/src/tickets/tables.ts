import { index, pgTable, primaryKey, uuid, varchar } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { performanceSnapshots } from '../catalog/tables.ts';
import { instant } from '../database/columns.ts';

export const tickets = pgTable(
  'tickets',
  {
    // The app generates ids, so they are unique per member only.
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    performanceId: uuid()
      .notNull()
      .references(() => performanceSnapshots.performanceId),
    seatText: varchar({ length: 60 }).notNull(),
    bookingNo: varchar({ length: 40 }),
    note: varchar({ length: 1000 }),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('tickets_performance_id').on(table.performanceId),
  ],
);

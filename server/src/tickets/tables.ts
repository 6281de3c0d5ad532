import { index, pgTable, primaryKey, uuid, varchar } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { performanceSnapshots } from '../catalog/tables.ts';
import { instant } from '../database/columns.ts';
import { MAX_BOOKING_NO_LENGTH, MAX_NOTE_LENGTH, MAX_SEAT_TEXT_LENGTH } from './schemas.ts';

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
    seatText: varchar({ length: MAX_SEAT_TEXT_LENGTH }).notNull(),
    bookingNo: varchar({ length: MAX_BOOKING_NO_LENGTH }),
    note: varchar({ length: MAX_NOTE_LENGTH }),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('tickets_performance_id').on(table.performanceId),
  ],
);

import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';
import { devices } from '../devices/tables.ts';

/** The pushes released to each device. The hourly limit is checked against these rows. */
export const pushes = pgTable(
  'pushes',
  {
    id: uuid().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    throttleEntityId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    url: text().notNull(),
    createdAt: instant().notNull(),
    /** Whether the push sender gave a final result. Polling does not set it. */
    isSent: boolean().notNull().default(false),
  },
  table => [index('pushes_device_id').on(table.deviceId, table.throttleEntityId, table.createdAt)],
);

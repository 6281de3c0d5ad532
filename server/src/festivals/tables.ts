import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { catalogColumns } from '../database/columns.ts';
import { venues } from '../venues/tables.ts';

export const festivals = pgTable(
  'festivals',
  {
    ...catalogColumns,
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    stages: text().array().notNull(),
    posterUrl: text(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name)`),
  },
  table => [
    check('festivals_dates', sql`${table.endDate} >= ${table.startDate}`),
    index('festivals_venue_id').on(table.venueId),
  ],
);

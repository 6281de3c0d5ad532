import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { catalogColumns } from '../database/columns.ts';

export const venues = pgTable(
  'venues',
  {
    ...catalogColumns,
    name: text().notNull(),
    addressText: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    capacity: integer(),
    photoUrl: text(),
    timeZone: text().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name)`),
  },
  table => [
    check('venues_coordinates', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
    check('venues_capacity', sql`${table.capacity} > 0`),
    index('venues_name').on(table.name, table.id),
    index('venues_search_text').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

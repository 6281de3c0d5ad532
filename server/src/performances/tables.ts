import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { artists } from '../artists/tables.ts';
import { catalogColumns, instant } from '../database/columns.ts';
import { festivals } from '../festivals/tables.ts';
import { venues } from '../venues/tables.ts';
import { PERFORMANCE_STATUSES, PERFORMANCE_TYPES } from './schemas.ts';

export const performanceType = pgEnum('performance_type', PERFORMANCE_TYPES);
export const performanceStatus = pgEnum('performance_status', PERFORMANCE_STATUSES);

export const performances = pgTable(
  'performances',
  {
    ...catalogColumns,
    title: text().notNull(),
    type: performanceType().notNull(),
    status: performanceStatus().notNull(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    priceText: text().notNull(),
    ticketUrl: text(),
    ticketOpenAt: instant(),
    posterUrl: text(),
    festivalId: uuid().references(() => festivals.id),
    festivalDate: date(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(title)`),
  },
  table => [
    check('performances_times', sql`${table.endAt} > ${table.startAt}`),
    check(
      'performances_festival_date',
      sql`(${table.festivalId} is null) = (${table.festivalDate} is null)`,
    ),
    unique('performances_festival_day').on(table.festivalId, table.festivalDate),
    index('performances_updated_at').on(table.updatedAt, table.id),
    index('performances_start_at').on(table.startAt, table.id),
    index('performances_venue_id').on(table.venueId, table.startAt),
    index('performances_search_text').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export const lineupSlots = pgTable(
  'lineup_slots',
  {
    id: uuid().primaryKey(),
    performanceId: uuid()
      .notNull()
      .references(() => performances.id, { onDelete: 'cascade' }),
    artistId: uuid()
      .notNull()
      .references(() => artists.id),
    stage: text(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    order: integer().notNull(),
  },
  table => [
    check('lineup_slots_times', sql`${table.endAt} > ${table.startAt}`),
    index('lineup_slots_performance_id').on(table.performanceId),
    index('lineup_slots_artist_id').on(table.artistId),
  ],
);

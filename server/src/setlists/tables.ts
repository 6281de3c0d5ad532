import { index, jsonb, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { artists } from '../artists/tables.ts';
import { catalogColumns } from '../database/columns.ts';
import { performances } from '../performances/tables.ts';
import type { Setlist } from './schemas.ts';

export const setlists = pgTable(
  'setlists',
  {
    ...catalogColumns,
    performanceId: uuid()
      .notNull()
      .references(() => performances.id),
    artistId: uuid()
      .notNull()
      .references(() => artists.id),
    songs: jsonb().$type<Setlist['songs']>().notNull(),
  },
  table => [
    unique('setlists_performance_artist').on(table.performanceId, table.artistId),
    index('setlists_artist_id').on(table.artistId),
    index('setlists_updated_at').on(table.updatedAt, table.id),
  ],
);

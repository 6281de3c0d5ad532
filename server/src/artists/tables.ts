import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { catalogColumns } from '../database/columns.ts';
import type { Artist } from './schemas.ts';

export const artists = pgTable(
  'artists',
  {
    ...catalogColumns,
    name: text().notNull(),
    genre: text().notNull(),
    photoUrl: text(),
    bio: text().notNull(),
    members: jsonb().$type<Artist['members']>().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name)`),
  },
  table => [
    index('artists_updated_at').on(table.updatedAt, table.id),
    index('artists_name').on(table.name, table.id),
    index('artists_search_text').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

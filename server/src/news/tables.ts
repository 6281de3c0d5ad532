import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { catalogColumns, instant } from '../database/columns.ts';

export const newsItems = pgTable(
  'news_items',
  {
    ...catalogColumns,
    title: text().notNull(),
    summary: text().notNull(),
    body: text().notNull(),
    publishedAt: instant().notNull(),
    relatedIds: uuid().array().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(title)`),
  },
  table => [index('news_items_published_at').on(table.publishedAt, table.id)],
);

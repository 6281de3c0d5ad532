import { customType, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const images = pgTable('images', {
  id: text().primaryKey(),
  listImage: bytes().notNull(),
  detailImage: bytes().notNull(),
  createdAt: instant().notNull(),
});

import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import type { Selection } from '../database/selection.ts';
import { instantSchema } from './fieldSchemas.ts';
import { findPage, type Page, type PageOrder, type pageQuerySchema } from './pagination.ts';

/** Like `findPage`, in descending order of `createdAt`. */
export function findNewestFirstPage<Item extends { id: string; createdAt: string }>(
  findItems: (selection: Selection) => Promise<Item[]>,
  where: SQL | undefined,
  columns: { id: SQLWrapper; createdAt: SQLWrapper },
  pageQuery: z.infer<typeof pageQuerySchema>,
): Promise<Page<Item>> {
  const order: PageOrder<Item> = {
    column: columns.createdAt,
    idColumn: columns.id,
    direction: 'desc',
    valueSchema: instantSchema,
    getValue: item => item.createdAt,
  };
  return findPage(findItems, where, order, pageQuery);
}

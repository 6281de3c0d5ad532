import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Selection } from '../database/selection.ts';
import { decodeCursor, encodeCursor } from './cursors.ts';
import { idSchema } from './fieldSchemas.ts';

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A total order: by `column`, then by `idColumn`. */
export interface PageOrder<Item> {
  column: SQLWrapper;
  idColumn: SQLWrapper;
  direction: 'asc' | 'desc';
  valueSchema: z.ZodType<string>;
  getValue: (item: Item) => string;
}

/** Returns the page of `findItems` rows that match `where` and follow `cursor` in `order`. */
export async function findPage<Item extends { id: string }>(
  findItems: (selection: Selection) => Promise<Item[]>,
  where: SQL | undefined,
  order: PageOrder<Item>,
  { cursor, limit }: z.infer<typeof pageQuerySchema>,
): Promise<Page<Item>> {
  const sortColumn = order.direction === 'asc' ? asc : desc;
  const rows = await findItems({
    where: and(where, cursor ? followsCursor(order, cursor) : undefined),
    orderBy: [sortColumn(order.column), sortColumn(order.idColumn)],
    limit: limit + 1,
  });
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? encodeCursor([order.getValue(lastItem), lastItem.id]) : null,
  };
}

function followsCursor<Item>(order: PageOrder<Item>, cursor: string): SQL {
  const [value, id] = decodeCursor(z.tuple([order.valueSchema, idSchema]), cursor);
  const operator = order.direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${order.column}, ${order.idColumn}) ${operator} (${value}, ${id})`;
}

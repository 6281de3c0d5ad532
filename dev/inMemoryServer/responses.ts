import { orderBy } from 'es-toolkit';
import type { Page } from '../../services/api/types';

const DEFAULT_PAGE_SIZE = 50;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Returns the one of `entities` with `id`; throws 404 if there is none. */
export function getById<Entity extends { id: string }>(entities: Entity[], id: string): Entity {
  const match = entities.find(entity => entity.id === id);
  if (!match) {
    throw new HttpError(404, 'not_found', 'We can’t find that. It may have been removed.');
  }
  return match;
}

/** The cursor is the index of the page's first item. */
export function getPage<Item>(items: Item[], query: URLSearchParams): Page<Item> {
  const startIndex = Number(query.get('cursor') ?? 0);
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function getNewestFirstPage<Item extends { createdAt: string }>(
  itemsById: Map<string, Item>,
  query: URLSearchParams,
): Page<Item> {
  return getPage(orderBy([...itemsById.values()].reverse(), ['createdAt'], ['desc']), query);
}

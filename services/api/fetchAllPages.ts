import type { ApiClient } from './createApiClient';
import type { Page } from './types';

const MAX_PAGE_SIZE = 200;

export async function fetchAllPages<Item>(
  api: ApiClient,
  url: string,
  params: object = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.sendRequest({
      url,
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

import { useMemo } from 'react';
import type { Page } from '../services/api/types';

interface InfiniteQueryState<Item> {
  currentData?: { pages: Page<Item>[] };
  isFetching: boolean;
  isError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface Pages<Item> {
  items: Item[];
  status: 'idle' | 'loading' | 'error';
  hasNextPage: boolean;
  /** For a list's `onEndReached`. */
  loadNextPage: () => void;
  retry: () => void;
}

/** Adapts an infinite query to a list and its `PageFooter`. */
export function usePages<Item>(query: InfiniteQueryState<Item>): Pages<Item> {
  const { currentData, hasNextPage, isFetching } = query;
  const items = useMemo(() => currentData?.pages.flatMap(page => page.items) ?? [], [currentData]);
  const settledStatus = query.isError ? 'error' : 'idle';
  return {
    items,
    status: isFetching ? 'loading' : settledStatus,
    hasNextPage,
    loadNextPage() {
      if (hasNextPage && !isFetching) {
        query.fetchNextPage();
      }
    },
    retry() {
      if (hasNextPage) {
        query.fetchNextPage();
      } else {
        query.refetch();
      }
    },
  };
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { searchCatalog, type SearchResults } from '../../domain/catalogSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline, selectNow } from '../../store/deviceSlice';
import { searchApi } from '../../store/search/searchApi';
import { selectSearchIndex } from '../../store/search/searchSelectors';

const SLOW_RESPONSE_MS = 2500;

/** `results` come from the server when this is `complete`, and otherwise from the cache. */
export type SearchStatus = 'complete' | 'pending' | 'slow' | 'failed' | 'offline';

export interface Search {
  results: SearchResults;
  status: SearchStatus;
  retry: () => void;
}

/** Returns whether `pendingRequestId` has stayed the same for `SLOW_RESPONSE_MS`. */
function useIsRequestSlow(pendingRequestId: string | undefined): boolean {
  const [slowRequestId, setSlowRequestId] = useState<string | null>(null);
  useEffect(() => {
    if (!pendingRequestId) {
      return;
    }
    const timer = setTimeout(() => setSlowRequestId(pendingRequestId), SLOW_RESPONSE_MS);
    return () => clearTimeout(timer);
  }, [pendingRequestId]);
  return slowRequestId === pendingRequestId;
}

/** Searches the cache at once, and the server when typing pauses. */
export function useSearch(query: string): Search {
  const isOnline = useAppSelector(selectIsOnline);
  const now = useAppSelector(selectNow);
  const index = useAppSelector(selectSearchIndex);
  const cachedResults = useMemo(() => searchCatalog(index, query, now), [index, now, query]);

  const isTyping = useDebouncedValue(query) !== query;
  // `currentData` belongs to `query` alone, so a late response to an earlier query is never shown.
  const { currentData, isError, isFetching, requestId, refetch } =
    searchApi.useGetSearchResultsQuery(query && isOnline && !isTyping ? query : skipToken, {
      refetchOnMountOrArgChange: true,
    });
  const isSlow = useIsRequestSlow(isFetching ? requestId : undefined);

  function getStatus(): SearchStatus {
    if (currentData) {
      return 'complete';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (isError) {
      return 'failed';
    }
    return isSlow ? 'slow' : 'pending';
  }

  return {
    results: currentData ?? cachedResults,
    status: getStatus(),
    retry: () => void refetch(),
  };
}

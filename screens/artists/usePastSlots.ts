import { uniqBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { getPastSlots } from '../../domain/artistHistory';
import type { ScheduledSlot } from '../../domain/performances';
import { usePages, type Pages } from '../../hooks/usePages';
import { useAppSelector } from '../../hooks/useStore';
import { catalogApi } from '../../store/api/catalogApi';
import { selectSlotsByArtistId } from '../../store/catalog/catalogSelectors';
import { selectNow } from '../../store/deviceSlice';

/** Returns the shows that the artist has played: the synced ones at once, then older ones by page. */
export function usePastSlots(artistId: string): Pages<ScheduledSlot> {
  const now = useAppSelector(selectNow);
  const syncedSlots = useAppSelector(state => selectSlotsByArtistId(state)[artistId]);
  // A `maxStartAt` would change the cache key over time, and the history would be lost offline.
  const pages = usePages(
    catalogApi.useGetPerformancePagesInfiniteQuery({ artistId, direction: 'desc' }),
  );

  // Pages of upcoming shows add no rows, so scrolling would never request the page after them.
  const hasOnlyUpcomingShows = pages.items.every(performance => performance.endAt > now);
  useEffect(() => {
    if (hasOnlyUpcomingShows && pages.status === 'idle') {
      pages.loadNextPage();
    }
  }, [hasOnlyUpcomingShows, pages]);

  const slots = useMemo(() => {
    const syncedPerformances = syncedSlots?.map(slot => slot.performance) ?? [];
    const performances = uniqBy([...syncedPerformances, ...pages.items], ({ id }) => id);
    return getPastSlots(performances, artistId, now);
  }, [artistId, now, pages.items, syncedSlots]);

  return { ...pages, items: slots };
}

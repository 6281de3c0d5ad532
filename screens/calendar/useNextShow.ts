import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { getStartBounds } from '../../domain/dates';
import { filterByVenue, filterShowsByType, findNextShow } from '../../domain/showLists';
import { usePages } from '../../hooks/usePages';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import { selectLastUnsyncedDate, selectPerformances } from '../../store/catalog/catalogSelectors';
import { selectCityVenueIds } from '../../store/shows/citySelectors';
import type { TypeFilter } from './useCalendarShows';

/** Returns the active city's first show of `type` after `date`, paging through past shows if needed. */
export function useNextShow(
  date: string,
  type: TypeFilter,
): { nextShow: Performance | undefined; isLoading: boolean } {
  const syncedShows = useAppSelector(selectPerformances);
  const venueIds = useAppSelector(selectCityVenueIds);
  const endDate = useAppSelector(selectLastUnsyncedDate);
  const { items, status, hasNextPage, loadNextPage } = usePages(
    catalogApi.useGetPerformancePagesInfiniteQuery(
      date < endDate ? getStartBounds({ startDate: date, endDate }) : skipToken,
    ),
  );

  const findMatch = (shows: Performance[]): Performance | undefined =>
    findNextShow(filterShowsByType(filterByVenue(shows, venueIds), type), date);
  const pastShow = findMatch(items);
  const needsNextPage = !pastShow && status === 'idle' && hasNextPage;
  useEffect(() => {
    if (needsNextPage) {
      loadNextPage();
    }
  }, [loadNextPage, needsNextPage]);

  return {
    nextShow: pastShow ?? findMatch(syncedShows),
    isLoading: needsNextPage || (!pastShow && status === 'loading'),
  };
}

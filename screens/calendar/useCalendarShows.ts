import { skipToken } from '@reduxjs/toolkit/query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { getStartBounds, type DateRange } from '../../domain/dates';
import {
  filterByVenue,
  filterShowsByType,
  filterShowsInRange,
  sortShows,
} from '../../domain/showLists';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import { selectLastUnsyncedDate, selectPerformances } from '../../store/catalog/catalogSelectors';
import { selectCityVenueIds } from '../../store/shows/citySelectors';

/** Null means every type. */
export type TypeFilter = Performance['type'] | null;

interface CalendarShows {
  shows: Performance[];
  /** Returns `ready` when `shows` has every show of `date`. */
  getDateStatus: (date: string) => 'ready' | 'loading' | 'error';
  /** Requests the past dates again, if the range has any. */
  refetch: () => void;
}

/** Returns the active city's shows of `type` in the range. Dates before the sync window are requested. */
export function useCalendarShows(
  { startDate, endDate }: DateRange,
  type: TypeFilter,
): CalendarShows {
  const syncedShows = useAppSelector(selectPerformances);
  const venueIds = useAppSelector(selectCityVenueIds);
  const lastUnsyncedDate = useAppSelector(selectLastUnsyncedDate);
  const hasUnsyncedDates = startDate <= lastUnsyncedDate;
  const unsyncedRange = {
    startDate,
    endDate: endDate < lastUnsyncedDate ? endDate : lastUnsyncedDate,
  };
  const query = catalogApi.useGetAllPerformancesQuery(
    hasUnsyncedDates ? getStartBounds(unsyncedRange) : skipToken,
  );
  const pastShows = query.currentData;

  const shows = useMemo(() => {
    const allShows = uniqBy(
      [...filterShowsInRange(syncedShows, { startDate, endDate }), ...(pastShows ?? [])],
      show => show.id,
    );
    return sortShows(filterShowsByType(filterByVenue(allShows, venueIds), type));
  }, [endDate, pastShows, startDate, syncedShows, type, venueIds]);

  return {
    shows,
    getDateStatus(date) {
      if (pastShows || date > lastUnsyncedDate) {
        return 'ready';
      }
      return query.isError ? 'error' : 'loading';
    },
    refetch() {
      if (hasUnsyncedDates) {
        void query.refetch();
      }
    },
  };
}

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { findFestivalDate, getOpeningDate } from '../../domain/festivalDays';
import {
  buildStageLineups,
  findDay,
  type FestivalTimetable,
  type StageLineup,
} from '../../domain/stageLineups';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import type { RootState } from '../../store/types';

/** A timetable with its selected date. */
export interface FestivalDay extends FestivalTimetable {
  date: string;
  performance: Performance | undefined;
  isCancelled: boolean;
  lineups: StageLineup[];
}

const selectOpeningDate = createSelector(
  [(_state: RootState, timetable: FestivalTimetable) => timetable, selectNow],
  ({ festival, days, timeZone }, now) => getOpeningDate(festival, days, timeZone, now),
  { memoize: lruMemoize },
);

/** Returns the day of `requestedDate`, or the opening day if the festival has no such date. */
export function useFestivalDay(timetable: FestivalTimetable, requestedDate?: string): FestivalDay {
  const validDate = findFestivalDate(timetable.festival, requestedDate);
  const date = useAppSelector(state => validDate ?? selectOpeningDate(state, timetable));

  return useMemo(() => {
    const performance = findDay(timetable.days, date);
    return {
      ...timetable,
      date,
      performance,
      isCancelled: performance?.status === 'cancelled',
      lineups: buildStageLineups(timetable, date),
    };
  }, [date, timetable]);
}

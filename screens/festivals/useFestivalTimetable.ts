import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { getFestivalTimeZone } from '../../domain/festivalDays';
import type { FestivalTimetable } from '../../domain/stageLineups';
import { getLoadable, useFestival, type Loadable } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import {
  selectDaysByFestivalId,
  selectSyncCheckpoint,
  selectVenuesById,
} from '../../store/catalog/catalogSelectors';
import type { RootState } from '../../store/types';

function selectStartsBeforeSyncWindow(state: RootState, festival: Festival): boolean {
  return festival.startDate < (selectSyncCheckpoint(state)?.window.minEndAt ?? '');
}

/** Reads the synced days, and requests them only for a festival that is too old to be synced. */
export function useFestivalTimetable(festivalId: string): Loadable<FestivalTimetable> {
  const loadableFestival = useFestival(festivalId);
  const festival = loadableFestival.status === 'ready' ? loadableFestival.entity : undefined;
  const timeZone = useAppSelector(
    state => festival && getFestivalTimeZone(festival, selectVenuesById(state)),
  );
  const syncedDays = useAppSelector(
    state => festival && selectDaysByFestivalId(state)[festival.id],
    shallowEqual,
  );
  const isBeforeSyncWindow = useAppSelector(
    state => festival && selectStartsBeforeSyncWindow(state, festival),
  );
  const query = catalogApi.useGetAllPerformancesQuery(
    { festivalId },
    { skip: !isBeforeSyncWindow },
  );
  const fetchedDays = query.currentData;

  const timetable = useMemo(() => {
    const days = isBeforeSyncWindow ? (fetchedDays ?? syncedDays) : (syncedDays ?? []);
    if (!festival || !timeZone || !days) {
      return undefined;
    }
    return { festival, days: sortBy(days, ['startAt']), timeZone };
  }, [festival, fetchedDays, isBeforeSyncWindow, syncedDays, timeZone]);

  return loadableFestival.status === 'ready'
    ? getLoadable({ ...query, currentData: timetable })
    : loadableFestival;
}

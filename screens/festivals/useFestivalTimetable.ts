import { sortBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { getFestivalTimeZone } from '../../domain/festivalDays';
import type { FestivalTimetable } from '../../domain/stageLineups';
import { getLoadable, useFestival, type Loadable } from '../../hooks/useEntities';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import {
  selectDaysByFestivalId,
  selectFestivalsById,
  selectSyncCheckpoint,
  selectVenuesById,
} from '../../store/catalog/catalogSelectors';
import { requestSync } from '../../store/sync/syncSlice';
import type { RootState } from '../../store/types';

function selectStartsBeforeSyncWindow(state: RootState, festival: Festival): boolean {
  return festival.startDate < (selectSyncCheckpoint(state)?.window.minEndAt ?? '');
}

/** Reads the synced days, and requests those of a festival too old or too new to be synced. */
export function useFestivalTimetable(festivalId: string): Loadable<FestivalTimetable> {
  const dispatch = useAppDispatch();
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
  const isNewSinceSync = useAppSelector(
    state => festival && !isBeforeSyncWindow && !(festival.id in selectFestivalsById(state)),
  );
  const needsRequest = isBeforeSyncWindow || isNewSinceSync;
  const query = catalogApi.useGetAllPerformancesQuery({ festivalId }, { skip: !needsRequest });
  const fetchedDays = query.currentData;

  // Only synced sets can be picked.
  useEffect(() => {
    if (isNewSinceSync) {
      dispatch(requestSync());
    }
  }, [dispatch, isNewSinceSync]);

  const timetable = useMemo(() => {
    const days = needsRequest ? (fetchedDays ?? syncedDays) : (syncedDays ?? []);
    if (!festival || !timeZone || !days) {
      return undefined;
    }
    return { festival, days: sortBy(days, ['startAt']), timeZone };
  }, [festival, fetchedDays, needsRequest, syncedDays, timeZone]);

  return loadableFestival.status === 'ready'
    ? getLoadable({ ...query, currentData: timetable })
    : loadableFestival;
}

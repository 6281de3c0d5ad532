import { createSelector } from '@reduxjs/toolkit';
import { groupBy, keyBy, sortBy, uniqBy } from 'es-toolkit';
import { compareStrings, getLocalDate } from '../../domain/dates';
import { getPerformanceArtworkUrl, type ScheduledSlot } from '../../domain/performances';
import type { TargetCatalog } from '../../domain/scheduleTargets';
import { sortShows } from '../../domain/showLists';
import type {
  Album,
  ArtistSummary,
  Festival,
  NewsSummary,
  Performance,
  Venue,
} from '../../services/api/types';
import { selectNow } from '../deviceSlice';
import type { RootState } from '../types';
import type { SyncCheckpoint } from './catalogSlice';

export const selectSyncCheckpoint = (state: RootState): SyncCheckpoint | null =>
  state.catalog.checkpoint;
export const selectHasCatalog = (state: RootState): boolean => state.catalog.checkpoint !== null;

export const selectAlbumsById = (state: RootState): Record<string, Album> =>
  state.catalog.albums.entities;
export const selectArtistsById = (state: RootState): Record<string, ArtistSummary> =>
  state.catalog.artists.entities;
export const selectFestivalsById = (state: RootState): Record<string, Festival> =>
  state.catalog.festivals.entities;
export const selectNewsById = (state: RootState): Record<string, NewsSummary> =>
  state.catalog.news.entities;
export const selectPerformancesById = (state: RootState): Record<string, Performance> =>
  state.catalog.performances.entities;
export const selectVenuesById = (state: RootState): Record<string, Venue> =>
  state.catalog.venues.entities;

/** The catalog has every show that starts after this date. Empty before the first sync. */
export const selectLastUnsyncedDate = createSelector([selectSyncCheckpoint], checkpoint =>
  checkpoint ? getLocalDate(checkpoint.window.minEndAt) : '',
);

/** Sorted by start time, then title. */
export const selectPerformances = createSelector([selectPerformancesById], performancesById =>
  sortShows(Object.values(performancesById)),
);

/** Sorted by start date. */
export const selectFestivals = createSelector([selectFestivalsById], festivalsById =>
  Object.values(festivalsById).sort((first, second) =>
    compareStrings(first.startDate, second.startDate),
  ),
);

/** Each festival's days, in time order. A day is the performance that owns its slots. */
export const selectDaysByFestivalId = createSelector([selectPerformances], performances =>
  groupBy(
    performances.filter(performance => performance.festivalId),
    day => day.festivalId ?? '',
  ),
);

const selectSlots = createSelector([selectPerformances], (performances): ScheduledSlot[] =>
  performances.flatMap(performance => performance.lineup.map(slot => ({ ...slot, performance }))),
);

export const selectSlotsById = createSelector([selectSlots], slots =>
  keyBy(slots, slot => slot.id),
);

export const selectSlotsByArtistId = createSelector([selectSlots], slots =>
  groupBy(slots, slot => slot.artistId),
);

export const selectTargetCatalog = createSelector(
  [
    selectArtistsById,
    selectFestivalsById,
    selectPerformancesById,
    selectSlotsById,
    selectVenuesById,
  ],
  (artistsById, festivalsById, performancesById, slotsById, venuesById): TargetCatalog => ({
    artistsById,
    festivalsById,
    performancesById,
    slotsById,
    venuesById,
  }),
);

export function selectPerformanceArtworkUrl(
  state: RootState,
  performance: Performance,
): string | null {
  return getPerformanceArtworkUrl(performance, selectArtistsById(state));
}

/** The next slot of any of `artistIds` in each show that goes ahead, soonest first. */
export function selectUpcomingSlots(state: RootState, artistIds: string[]): ScheduledSlot[] {
  const slots = artistIds
    .flatMap(artistId => selectSlotsByArtistId(state)[artistId] ?? [])
    .filter(slot => slot.endAt > selectNow(state) && slot.performance.status !== 'cancelled');
  return uniqBy(sortBy(slots, ['startAt']), slot => slot.performanceId);
}

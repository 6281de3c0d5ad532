import { createSelector } from '@reduxjs/toolkit';
import { intersection, isEqual, mapValues, union, uniq } from 'es-toolkit';
import { addDaysToDate } from '../../domain/dates';
import { getFestivalPhase, getFestivalTimeZone } from '../../domain/festivalDays';
import { getTimePhase, type TimePhase, type VenuesById } from '../../domain/performances';
import { filterShowsByType, groupShowsIntoTours } from '../../domain/showLists';
import type { Festival, Performance } from '../../services/api/types';
import {
  selectDaysByFestivalId,
  selectFestivals,
  selectPerformances,
  selectVenuesById,
} from '../catalog/catalogSelectors';
import { selectNow, selectToday } from '../deviceSlice';
import { selectFavoriteArtistIds, selectPicksBySlotId } from '../member/memberSelectors';
import type { RootState } from '../types';

/** Returns the previous result while it is equal, so that a minute tick re-renders no list. */
const STABLE_RESULT_OPTIONS = { memoizeOptions: { resultEqualityCheck: isEqual } };

function getPhaseAtVenue(festival: Festival, venuesById: VenuesById, now: string): TimePhase {
  return getFestivalPhase(festival, getFestivalTimeZone(festival, venuesById), now);
}

function filterUnendedShows(shows: Performance[], now: string): Performance[] {
  return shows.filter(show => getTimePhase(show, now) !== 'ended');
}

export const selectFestivalPhase = createSelector(
  [(_state: RootState, festival: Festival) => festival, selectVenuesById, selectNow],
  getPhaseAtVenue,
);

/** The running and upcoming festivals, by start date. */
export const selectCurrentFestivals = createSelector(
  [selectFestivals, selectVenuesById, selectToday, selectNow],
  (festivals, venuesById, today, now) => {
    // The venue's zone needs a slow Intl call, and matters only for two days after the end date.
    const minEndDate = addDaysToDate(today, -2);
    return festivals
      .filter(festival => festival.endDate >= minEndDate)
      .filter(
        festival =>
          festival.endDate >= today || getPhaseAtVenue(festival, venuesById, now) !== 'ended',
      );
  },
  STABLE_RESULT_OPTIONS,
);

/** The current festivals, then the ended ones that are still synced. */
export const selectFestivalList = createSelector(
  [selectFestivals, selectCurrentFestivals],
  (festivals, currentFestivals) => union(currentFestivals, festivals),
);

/** A festival without a timetable has no entry. */
export const selectLineupCountsByFestivalId = createSelector(
  [selectDaysByFestivalId, selectFavoriteArtistIds, selectPicksBySlotId],
  (daysByFestivalId, favoriteArtistIds, picksBySlotId) =>
    mapValues(daysByFestivalId, days => {
      const slots = days.flatMap(day => day.lineup);
      const artistIds = uniq(slots.map(slot => slot.artistId));
      return {
        actCount: artistIds.length,
        favoriteActCount: intersection(artistIds, favoriteArtistIds).length,
        pickCount: slots.filter(slot => slot.id in picksBySlotId).length,
      };
    }),
);

export const selectTours = createSelector(
  [selectPerformances, selectNow],
  (shows, now) => groupShowsIntoTours(filterUnendedShows(filterShowsByType(shows, 'tour'), now)),
  STABLE_RESULT_OPTIONS,
);

export const selectSpecials = createSelector(
  [selectPerformances, selectNow],
  (shows, now) => filterUnendedShows(filterShowsByType(shows, 'special'), now),
  STABLE_RESULT_OPTIONS,
);

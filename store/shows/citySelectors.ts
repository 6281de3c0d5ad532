import { createSelector } from '@reduxjs/toolkit';
import { compact, uniq } from 'es-toolkit';
import { filterByVenue } from '../../domain/showLists';
import { selectPerformances, selectVenuesById } from '../catalog/catalogSelectors';
import { selectCity } from '../preferencesSlice';

const selectVenues = createSelector([selectVenuesById], venuesById => Object.values(venuesById));

/** Every city that has a venue, in alphabetical order. */
export const selectCities = createSelector([selectVenues], venues =>
  uniq(compact(venues.map(venue => venue.city))).sort((first, second) =>
    first.localeCompare(second),
  ),
);

/** The remembered city while it has a venue. Null means all cities. */
export const selectActiveCity = createSelector([selectVenues, selectCity], (venues, city) =>
  venues.some(venue => venue.city === city) ? city : null,
);

/** Null when no city is active. */
export const selectCityVenueIds = createSelector(
  [selectVenues, selectActiveCity],
  (venues, city) =>
    city ? new Set(venues.filter(venue => venue.city === city).map(venue => venue.id)) : null,
);

/** The synced shows of the active city, in time order. */
export const selectCityShows = createSelector(
  [selectPerformances, selectCityVenueIds],
  (shows, venueIds) => filterByVenue(shows, venueIds),
);

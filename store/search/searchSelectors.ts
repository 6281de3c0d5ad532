import { createSelector } from '@reduxjs/toolkit';
import { buildSearchIndex } from '../../domain/catalogSearch';
import {
  selectArtistsById,
  selectPerformancesById,
  selectVenuesById,
} from '../catalog/catalogSelectors';

/** Built on first use, and again after a sync changes one of its collections. */
export const selectSearchIndex = createSelector(
  [selectPerformancesById, selectArtistsById, selectVenuesById],
  (performancesById, artistsById, venuesById) =>
    buildSearchIndex({
      performances: Object.values(performancesById),
      artists: Object.values(artistsById),
      venues: Object.values(venuesById),
    }),
);

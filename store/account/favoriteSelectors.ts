import { createSelector } from '@reduxjs/toolkit';
import { countBy } from 'es-toolkit';
import { groupByPeriod } from '../../domain/tickets';
import type { Favorite } from '../../services/api/types';
import {
  selectAlbumsById,
  selectArtistsById,
  selectPerformancesById,
  selectVenuesById,
} from '../catalog/catalogSelectors';
import { selectNow } from '../deviceSlice';
import { selectFavorites } from '../member/memberSelectors';

/** Newest first. Each embedded target is replaced by the synced one, where the catalog has it. */
export const selectCurrentFavorites = createSelector(
  [selectFavorites, selectArtistsById, selectPerformancesById, selectVenuesById, selectAlbumsById],
  (favorites, artistsById, performancesById, venuesById, albumsById) =>
    favorites.map((favorite): Favorite => {
      switch (favorite.targetType) {
        case 'artist':
          return { ...favorite, target: artistsById[favorite.targetId] ?? favorite.target };
        case 'performance':
          return { ...favorite, target: performancesById[favorite.targetId] ?? favorite.target };
        case 'venue':
          return { ...favorite, target: venuesById[favorite.targetId] ?? favorite.target };
        case 'album':
          return { ...favorite, target: albumsById[favorite.targetId] ?? favorite.target };
      }
    }),
);

export const selectFavoriteShowsByPeriod = createSelector(
  [selectCurrentFavorites, selectNow],
  (favorites, now) =>
    groupByPeriod(
      favorites
        .filter(favorite => favorite.targetType === 'performance')
        .map(favorite => ({ ...favorite, performance: favorite.target })),
      now,
    ),
);

export const selectFavoriteCounts = createSelector(
  [selectFavorites],
  (favorites): Partial<Record<Favorite['targetType'], number>> =>
    countBy(favorites, favorite => favorite.targetType),
);

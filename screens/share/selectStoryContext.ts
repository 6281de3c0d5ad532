import { createSelector } from '@reduxjs/toolkit';
import type { StoryContext } from '../../formatters/stories';
import { selectArtistsById, selectVenuesById } from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';

export const selectStoryContext = createSelector(
  [selectArtistsById, selectVenuesById, selectToday],
  (artistsById, venuesById, today): StoryContext => ({ artistsById, venuesById, today }),
);

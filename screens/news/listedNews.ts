import { createSelector } from '@reduxjs/toolkit';
import { keyBy } from 'es-toolkit';
import type { ArtworkSubject } from '../../components/artwork/Artwork';
import type { NewsItem } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';

/** The pages of the News list hold whole stories, so each of them opens at once, and offline. */
export const selectListedNewsById = createSelector(
  [catalogApi.endpoints.getNewsPages.select({})],
  ({ data }) => keyBy(data?.pages.flatMap(page => page.items) ?? [], newsItem => newsItem.id),
);

/** A story has no image of its own, so it takes that of its first linked entity with one. */
export function getNewsArtwork(newsItem: NewsItem | undefined): ArtworkSubject | undefined {
  const reference = newsItem?.related.find(({ imageUrl }) => imageUrl);
  return reference && { id: reference.id, name: reference.title, imageUrl: reference.imageUrl };
}

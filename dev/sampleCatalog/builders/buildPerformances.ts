import { sortBy } from 'es-toolkit';
import type { Performance } from '../../../services/api/types';
import { buildCatalogFields, createSampleId } from '../sampleFields';
import type { Catalog } from '../types';
import { buildFestivalDays } from './buildFestivals';
import { buildShows } from './buildShows';

const MAX_SLOT_COUNT = 1000;

/** Returns shows and festival days in start order, with `hasSetlist` false. */
export function buildPerformances(
  catalog: Pick<Catalog, 'artists' | 'venues' | 'festivals'>,
  now: Date,
): Performance[] {
  const performances = [...buildShows(catalog, now), ...buildFestivalDays(catalog, now)];
  return sortBy(performances, ['startAt']).map((fields, index) => {
    const catalogFields = buildCatalogFields('performance', index, now);
    const lineup = sortBy(fields.lineup, ['startAt']).map((slot, order) => ({
      ...slot,
      id: createSampleId('slot', index * MAX_SLOT_COUNT + order),
      performanceId: catalogFields.id,
      order,
    }));
    return { ...catalogFields, ...fields, lineup, hasSetlist: false };
  });
}

import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { isFestivalVisible } from '../catalog/visibility.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import { createNotFoundError } from '../http/errors.ts';
import { getVenueTimeZone } from '../venues/queries.ts';
import type { Festival } from './schemas.ts';
import { festivals } from './tables.ts';

const festivalColumns = omit(getTableColumns(festivals), ['searchText']);

/** A festival with its venue's time zone. */
export type ZonedFestival = Festival & { timeZone: string };

export function findFestivals(database: Database, selection: Selection): Promise<Festival[]> {
  return applySelection(database.select(festivalColumns).from(festivals).$dynamic(), selection);
}

export function findVisibleFestivals(
  database: Database,
  selection: Selection,
): Promise<Festival[]> {
  return findFestivals(database, narrowSelection(selection, isFestivalVisible));
}

/** Returns the festival, published or not; throws 404 if none has `festivalId`. */
export async function getZonedFestival(
  database: Database,
  festivalId: string,
): Promise<ZonedFestival> {
  const [festival] = await findFestivals(database, { where: eq(festivals.id, festivalId) });
  if (!festival) {
    throw createNotFoundError();
  }
  return { ...festival, timeZone: await getVenueTimeZone(database, festival.venueId) };
}

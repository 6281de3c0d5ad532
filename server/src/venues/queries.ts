import assert from 'node:assert';
import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { isVenueVisible } from '../catalog/visibility.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import type { Venue, VenueInput } from './schemas.ts';
import { venues } from './tables.ts';

const venueColumns = omit(getTableColumns(venues), ['searchText']);

export function findVenues(database: Database, selection: Selection): Promise<Venue[]> {
  return applySelection(database.select(venueColumns).from(venues).$dynamic(), selection);
}

export function findVisibleVenues(database: Database, selection: Selection): Promise<Venue[]> {
  return findVenues(database, narrowSelection(selection, isVenueVisible));
}

export async function getVenueTimeZone(database: Database, venueId: string): Promise<string> {
  const [venue] = await findVenues(database, { where: eq(venues.id, venueId) });
  assert(venue, `No venue has the id ${venueId}`);
  return venue.timeZone;
}

export async function saveVenue(
  { transaction, dependencies, updatedAt }: CatalogWrite,
  id: string,
  input: VenueInput,
  previous?: Venue,
): Promise<void> {
  const timeZone = input.timeZone ?? previous?.timeZone ?? dependencies.config.TIME_ZONE;
  const row = { ...input, id, timeZone, updatedAt };
  await transaction.insert(venues).values(row).onConflictDoUpdate({ target: venues.id, set: row });
}

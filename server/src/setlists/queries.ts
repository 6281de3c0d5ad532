import { and, eq, ne } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { artists } from '../artists/tables.ts';
import { assertReferencesExist } from '../catalog/assertReferencesExist.ts';
import { isSetlistVisible } from '../catalog/visibility.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import { createValidationError } from '../http/errors.ts';
import { performances } from '../performances/tables.ts';
import type { Setlist, SetlistInput } from './schemas.ts';
import { setlists } from './tables.ts';

export function findSetlists(database: Database, selection: Selection): Promise<Setlist[]> {
  return applySelection(database.select().from(setlists).$dynamic(), selection);
}

export function findVisibleSetlists(database: Database, selection: Selection): Promise<Setlist[]> {
  return findSetlists(database, narrowSelection(selection, isSetlistVisible));
}

export async function saveSetlist(
  { transaction, updatedAt }: CatalogWrite,
  id: string,
  input: SetlistInput,
): Promise<void> {
  const { artistId, performanceId } = input;
  await assertReferencesExist(transaction, performances, { performanceId });
  await assertReferencesExist(transaction, artists, { artistId });
  const duplicateCount = await transaction.$count(
    setlists,
    and(
      eq(setlists.performanceId, performanceId),
      eq(setlists.artistId, artistId),
      ne(setlists.id, id),
    ),
  );
  if (duplicateCount > 0) {
    throw createValidationError({ artistId: 'This artist already has a setlist for this show' });
  }
  const row = { ...input, id, updatedAt, songs: sortBy(input.songs, ['order']) };
  await transaction
    .insert(setlists)
    .values(row)
    .onConflictDoUpdate({ target: setlists.id, set: row });
}

import { getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { isArtistVisible } from '../catalog/visibility.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import type { Artist, ArtistInput, ArtistSummary } from './schemas.ts';
import { artists } from './tables.ts';

const artistColumns = omit(getTableColumns(artists), ['searchText']);
const summaryColumns = omit(artistColumns, ['bio', 'members']);

export function findArtists(database: Database, selection: Selection): Promise<Artist[]> {
  return applySelection(database.select(artistColumns).from(artists).$dynamic(), selection);
}

export function findVisibleArtists(database: Database, selection: Selection): Promise<Artist[]> {
  return findArtists(database, narrowSelection(selection, isArtistVisible));
}

export function findVisibleArtistSummaries(
  database: Database,
  selection: Selection,
): Promise<ArtistSummary[]> {
  return applySelection(
    database.select(summaryColumns).from(artists).$dynamic(),
    narrowSelection(selection, isArtistVisible),
  );
}

export async function saveArtist(
  { transaction, updatedAt }: CatalogWrite,
  id: string,
  input: ArtistInput,
): Promise<void> {
  const row = { ...input, id, updatedAt };
  await transaction
    .insert(artists)
    .values(row)
    .onConflictDoUpdate({ target: artists.id, set: row });
}

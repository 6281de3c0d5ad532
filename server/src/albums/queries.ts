import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit, uniq, without } from 'es-toolkit';
import { artists } from '../artists/tables.ts';
import { assertReferencesExist } from '../catalog/assertReferencesExist.ts';
import { isAlbumVisible, isArtistVisible } from '../catalog/visibility.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { containsSearchText } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import type { Album, AlbumInput } from './schemas.ts';
import { additionalAlbumArtists, albums } from './tables.ts';

const albumColumns = omit(getTableColumns(albums), ['searchText']);

function selectAlbums(
  database: Database,
  selection: Selection,
  artistCondition: SQL,
): Promise<Album[]> {
  const additionalArtistIds = sql<string[]>`array(
    select artists.id from additional_album_artists as credits
    join artists on artists.id = credits.artist_id
    where credits.album_id = albums.id and ${artistCondition} order by credits."order")`;
  return applySelection(
    database
      .select({ ...albumColumns, additionalArtistIds })
      .from(albums)
      .$dynamic(),
    selection,
  );
}

export function findAlbums(database: Database, selection: Selection): Promise<Album[]> {
  return selectAlbums(database, selection, sql`true`);
}

export function findVisibleAlbums(database: Database, selection: Selection): Promise<Album[]> {
  return selectAlbums(database, narrowSelection(selection, isAlbumVisible), isArtistVisible);
}

function selectAlbumIdsByArtist(artistCondition: SQL): SQL {
  const artistIds = sql`select id from artists where ${artistCondition}`;
  return sql`select id from albums where artist_id in (${artistIds})
    union all select album_id from additional_album_artists where artist_id in (${artistIds})`;
}

/** Matches albums with a visible main or additional artist that meets `artistCondition`. */
export function hasAlbumArtist(artistCondition: SQL): SQL {
  return sql`albums.id in (${selectAlbumIdsByArtist(sql`${isArtistVisible} and ${artistCondition}`)})`;
}

/** Matches albums whose title, track titles or artist names contain `query`. */
export function matchesAlbumQuery(query: string, isArtistSearched = isArtistVisible): SQL {
  const matchesArtist = sql`${isArtistSearched} and ${containsSearchText(artists.searchText, query)}`;
  return sql`albums.id in (
    select id from albums where ${containsSearchText(albums.searchText, query)}
    union all ${selectAlbumIdsByArtist(matchesArtist)})`;
}

export async function saveAlbum(
  { transaction, updatedAt }: CatalogWrite,
  id: string,
  input: AlbumInput,
): Promise<void> {
  const { additionalArtistIds, ...fields } = input;
  await assertReferencesExist(transaction, artists, {
    artistId: input.artistId,
    ...Object.fromEntries(
      additionalArtistIds.map((artistId, index) => [`additionalArtistIds.${index}`, artistId]),
    ),
  });
  const row = { ...fields, id, updatedAt };
  await transaction.insert(albums).values(row).onConflictDoUpdate({ target: albums.id, set: row });

  const credits = without(uniq(additionalArtistIds), input.artistId).map((artistId, order) => ({
    albumId: id,
    artistId,
    order,
  }));
  await transaction.delete(additionalAlbumArtists).where(eq(additionalAlbumArtists.albumId, id));
  if (credits.length > 0) {
    await transaction.insert(additionalAlbumArtists).values(credits);
  }
}

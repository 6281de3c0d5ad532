import assert from 'node:assert';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { artists } from '../artists/tables.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { lineupSlots, performances } from '../performances/tables.ts';
import { picks } from '../picks/tables.ts';
import type { NameNormalizer } from './buildSets.ts';
import type { StoredSlot } from './matchSlots.ts';

export interface NewArtist {
  id: string;
  name: string;
}

/** Normalizes all of `names` in one query. The returned function accepts only those names. */
export async function loadNameNormalizer(
  database: Database,
  names: string[],
): Promise<NameNormalizer> {
  const { rows } = await database.execute<{ name: string; key: string }>(sql`
    select name, normalize_search_text(name) as key
    from unnest(${sql.param(uniq(names))}::text[]) as name`);
  const keysByName = new Map(rows.map(row => [row.name, row.key]));
  return name => {
    const key = keysByName.get(name);
    assert(key !== undefined, `names does not include "${name}"`);
    return key;
  };
}

/**
 * Returns the festival's slots that have a stage, drafts included. `festivalDate` is the stored
 * one, so that a slot still matches its row after the venue's time zone is corrected.
 */
export function findStoredSlots(database: Database, festivalId: string): Promise<StoredSlot[]> {
  return database
    .select({
      id: lineupSlots.id,
      artistId: artists.id,
      artistName: artists.name,
      artistKey: artists.searchText,
      stage: sql<string>`${lineupSlots.stage}`,
      stageKey: sql<string>`normalize_search_text(${lineupSlots.stage})`,
      festivalDate: sql<string>`${performances.festivalDate}`,
      startAt: lineupSlots.startAt,
      endAt: lineupSlots.endAt,
      order: lineupSlots.order,
      pickCount: database.$count(picks, eq(picks.lineupSlotId, lineupSlots.id)),
    })
    .from(lineupSlots)
    .innerJoin(performances, eq(performances.id, lineupSlots.performanceId))
    .innerJoin(artists, eq(artists.id, lineupSlots.artistId))
    .where(and(eq(performances.festivalId, festivalId), isNotNull(lineupSlots.stage)))
    .orderBy(lineupSlots.order, lineupSlots.id);
}

/** Among artists that share a key, one of `preferredIds` comes first, then a published one. */
export async function findArtistIdsByKey(
  database: Database,
  artistKeys: string[],
  preferredIds: string[],
): Promise<Map<string, string>> {
  const { rows } = await database.execute<{ key: string; id: string }>(sql`
    select distinct on (search_text) search_text as key, id
    from artists
    where search_text in (select unnest(${sql.param(uniq(artistKeys))}::text[]))
    order by search_text, id = any(${sql.param(uniq(preferredIds))}) desc, published desc, id`);
  return new Map(rows.map(row => [row.key, row.id]));
}

export async function insertArtists(
  write: CatalogWrite,
  newArtists: NewArtist[],
  published: boolean,
): Promise<void> {
  await write.transaction.execute(sql`
    insert into artists (id, name, published, updated_at, genre, bio, members)
    select id, name, ${published}, ${write.updatedAt}, '', '', '[]'
    from jsonb_to_recordset(${JSON.stringify(newArtists)}::jsonb) as new_artists (id uuid, name text)`);
  await write.markChanged(
    'artist',
    newArtists.map(artist => artist.id),
  );
}

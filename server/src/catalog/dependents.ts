import type { PgColumn } from 'drizzle-orm/pg-core';
import { additionalAlbumArtists, albums } from '../albums/tables.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { festivals } from '../festivals/tables.ts';
import { lineupSlots, performances } from '../performances/tables.ts';
import { setlists } from '../setlists/tables.ts';
import type { EntityType } from './schemas.ts';

/** Leads from the rows whose `matchColumn` holds an id to the entities in their `idColumn`. */
interface EntityLink {
  entityType: EntityType;
  idColumn: PgColumn;
  matchColumn: PgColumn;
}

const DEPENDENT_LINKS: Record<EntityType, EntityLink[]> = {
  artist: [
    { entityType: 'album', idColumn: albums.id, matchColumn: albums.artistId },
    {
      entityType: 'album',
      idColumn: additionalAlbumArtists.albumId,
      matchColumn: additionalAlbumArtists.artistId,
    },
    {
      entityType: 'performance',
      idColumn: lineupSlots.performanceId,
      matchColumn: lineupSlots.artistId,
    },
    { entityType: 'setlist', idColumn: setlists.id, matchColumn: setlists.artistId },
  ],
  venue: [
    { entityType: 'festival', idColumn: festivals.id, matchColumn: festivals.venueId },
    { entityType: 'performance', idColumn: performances.id, matchColumn: performances.venueId },
  ],
  festival: [
    { entityType: 'performance', idColumn: performances.id, matchColumn: performances.festivalId },
  ],
  performance: [
    { entityType: 'setlist', idColumn: setlists.id, matchColumn: setlists.performanceId },
  ],
  album: [],
  setlist: [],
  news: [],
};

/** A performance's `hasSetlist` reflects its setlists. */
const SETLIST_OWNER_LINK: EntityLink = {
  entityType: 'performance',
  idColumn: setlists.performanceId,
  matchColumn: setlists.id,
};

export interface EntityIds {
  entityType: EntityType;
  ids: string[];
}

async function followLinks(
  database: Database,
  links: EntityLink[],
  ids: string[],
): Promise<EntityIds[]> {
  const linkedEntities: EntityIds[] = [];
  for (const link of links) {
    const rows = await database
      .selectDistinct({ id: link.idColumn })
      .from(link.idColumn.table)
      .where(isAnyOf(link.matchColumn, ids));
    linkedEntities.push({ entityType: link.entityType, ids: rows.map(row => String(row.id)) });
  }
  return linkedEntities;
}

/** Returns the entities that refer directly to any of `ids`, drafts included. */
export function findDependents(
  database: Database,
  entityType: EntityType,
  ids: string[],
): Promise<EntityIds[]> {
  return followLinks(database, DEPENDENT_LINKS[entityType], ids);
}

/** Returns the entities whose public form can change directly with any of `ids`. */
export function findAffectedEntities(
  database: Database,
  entityType: EntityType,
  ids: string[],
): Promise<EntityIds[]> {
  return entityType === 'setlist'
    ? followLinks(database, [SETLIST_OWNER_LINK], ids)
    : findDependents(database, entityType, ids);
}

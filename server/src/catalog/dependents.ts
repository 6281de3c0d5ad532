import type { PgColumn } from 'drizzle-orm/pg-core';
import { additionalAlbumArtists, albums } from '../albums/tables.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { festivals } from '../festivals/tables.ts';
import { lineupSlots, performances } from '../performances/tables.ts';
import { setlists } from '../setlists/tables.ts';
import type { EntityType } from './schemas.ts';

interface DependentLink {
  entityType: EntityType;
  idColumn: PgColumn;
  foreignKey: PgColumn;
}

const DEPENDENT_LINKS: Record<EntityType, DependentLink[]> = {
  artist: [
    { entityType: 'album', idColumn: albums.id, foreignKey: albums.artistId },
    {
      entityType: 'album',
      idColumn: additionalAlbumArtists.albumId,
      foreignKey: additionalAlbumArtists.artistId,
    },
    {
      entityType: 'performance',
      idColumn: lineupSlots.performanceId,
      foreignKey: lineupSlots.artistId,
    },
    { entityType: 'setlist', idColumn: setlists.id, foreignKey: setlists.artistId },
  ],
  venue: [
    { entityType: 'festival', idColumn: festivals.id, foreignKey: festivals.venueId },
    { entityType: 'performance', idColumn: performances.id, foreignKey: performances.venueId },
  ],
  festival: [
    { entityType: 'performance', idColumn: performances.id, foreignKey: performances.festivalId },
  ],
  performance: [
    { entityType: 'setlist', idColumn: setlists.id, foreignKey: setlists.performanceId },
  ],
  album: [],
  setlist: [],
  news: [],
};

export interface EntityIds {
  entityType: EntityType;
  ids: string[];
}

/** Returns the entities that refer directly to any of `ids`, drafts included. */
export async function findDependents(
  database: Database,
  entityType: EntityType,
  ids: string[],
): Promise<EntityIds[]> {
  const dependents: EntityIds[] = [];
  for (const link of DEPENDENT_LINKS[entityType]) {
    const rows = await database
      .selectDistinct({ id: link.idColumn })
      .from(link.idColumn.table)
      .where(isAnyOf(link.foreignKey, ids));
    dependents.push({ entityType: link.entityType, ids: rows.map(row => String(row.id)) });
  }
  return dependents;
}

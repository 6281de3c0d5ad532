import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connectDatabase.ts';
import type { Audience } from './resource.ts';
import type { EntityReference, EntityType } from './schemas.ts';
import * as visibility from './visibility.ts';

interface ReferenceSource {
  table: SQL;
  title: SQL;
  imageUrl: SQL;
  isVisible: SQL;
}

export const REFERENCE_SOURCES: Record<EntityType, ReferenceSource> = {
  artist: {
    table: sql`artists`,
    title: sql`name`,
    imageUrl: sql`photo_url`,
    isVisible: visibility.isArtistVisible,
  },
  venue: {
    table: sql`venues`,
    title: sql`name`,
    imageUrl: sql`photo_url`,
    isVisible: visibility.isVenueVisible,
  },
  album: {
    table: sql`albums`,
    title: sql`title`,
    imageUrl: sql`cover_url`,
    isVisible: visibility.isAlbumVisible,
  },
  performance: {
    table: sql`performances`,
    title: sql`title`,
    imageUrl: sql`poster_url`,
    isVisible: visibility.isPerformanceVisible,
  },
  festival: {
    table: sql`festivals`,
    title: sql`name`,
    imageUrl: sql`poster_url`,
    isVisible: visibility.isFestivalVisible,
  },
  news: {
    table: sql`news_items`,
    title: sql`title`,
    imageUrl: sql`null`,
    isVisible: visibility.isNewsItemVisible,
  },
  setlist: {
    table: sql`setlists`,
    title: sql`(select name from artists where artists.id = setlists.artist_id) || ' setlist'`,
    imageUrl: sql`null`,
    isVisible: visibility.isSetlistVisible,
  },
};

async function selectReferences(
  database: Database,
  ids: string[],
  getCondition: (source: ReferenceSource) => SQL,
): Promise<EntityReference[]> {
  const idArray = sql`${sql.param(ids)}::uuid[]`;
  const selects = Object.entries(REFERENCE_SOURCES).map(
    ([entityType, source]) => sql`
      select ${entityType}::text as "entityType", id, ${source.title} as title, ${source.imageUrl} as "imageUrl"
      from ${source.table}
      where id = any(${idArray}) and ${getCondition(source)}`,
  );
  const { rows } = await database.execute<EntityReference>(sql`
    select * from (${sql.join(selects, sql` union all `)}) as entities
    order by array_position(${idArray}, id)`);
  return rows;
}

/** Returns the type, title and image of each of `ids` that `audience` can see, in `ids` order. */
export function findEntityReferences(
  database: Database,
  ids: string[],
  audience: Audience,
): Promise<EntityReference[]> {
  return selectReferences(database, ids, source =>
    audience === 'editor' ? sql`true` : source.isVisible,
  );
}

/** Returns a reference to each of `ids` that is a draft, in `ids` order. */
export function findDraftReferences(database: Database, ids: string[]): Promise<EntityReference[]> {
  return selectReferences(database, ids, () => sql`not published`);
}

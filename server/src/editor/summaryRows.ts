import { sql, type SQL } from 'drizzle-orm';
import { REFERENCE_SOURCES } from '../catalog/entityReferences.ts';
import type { EntityType } from '../catalog/schemas.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, type Selection } from '../database/selection.ts';
import { performances } from '../performances/tables.ts';
import type { EntitySummary } from './schemas.ts';

export interface SummaryRow extends Omit<EntitySummary, 'hiddenBy' | 'draftPartCount'> {
  /** The entities that must be published for this one to be visible; see catalog/visibility.ts. */
  dependencyIds: string[];
  draftPartIds: string[];
}

const DEFAULT_COLUMNS = {
  subtitle: sql`''`,
  startDate: sql`null`,
  startAt: sql`null`,
  timeZone: sql`null`,
  isCancelled: sql`false`,
  dependencyIds: sql`array[]::uuid[]`,
  draftPartIds: sql`array[]::uuid[]`,
};

const draftLineupArtistIds = sql`array(
  select distinct artists.id from lineup_slots join artists on artists.id = lineup_slots.artist_id
  where lineup_slots.performance_id = performances.id and not artists.published)`;

const PERFORMANCE_COLUMNS = {
  subtitle: sql`(select name from venues where venues.id = performances.venue_id)`,
  startAt: sql`performances.start_at`,
  timeZone: sql`(select time_zone from venues where venues.id = performances.venue_id)`,
  isCancelled: sql`performances.status = 'cancelled'`,
  dependencyIds: sql`array[performances.venue_id, performances.festival_id,
    (select venue_id from festivals where festivals.id = performances.festival_id)]`,
  draftPartIds: draftLineupArtistIds,
};

function selectFromSetlistPerformance(column: SQL): SQL {
  return sql`(select ${column} from performances where performances.id = setlists.performance_id)`;
}

const COLUMNS_BY_TYPE: Record<EntityType, Partial<typeof DEFAULT_COLUMNS>> = {
  artist: { subtitle: sql`genre` },
  venue: { subtitle: sql`coalesce(nullif(city, ''), address_text)`, timeZone: sql`time_zone` },
  album: {
    subtitle: sql`(select name from artists where artists.id = albums.artist_id)`,
    startDate: sql`release_date`,
    dependencyIds: sql`array[artist_id]`,
    draftPartIds: sql`array(
      select artists.id from additional_album_artists as credits
      join artists on artists.id = credits.artist_id
      where credits.album_id = albums.id and not artists.published)`,
  },
  performance: PERFORMANCE_COLUMNS,
  festival: {
    subtitle: sql`(select name from venues where venues.id = festivals.venue_id)`,
    startDate: sql`start_date`,
    dependencyIds: sql`array[venue_id]`,
    draftPartIds: sql`array(
      select id from performances where festival_id = festivals.id and not performances.published
      union select unnest(${draftLineupArtistIds}) from performances where festival_id = festivals.id)`,
  },
  setlist: {
    subtitle: selectFromSetlistPerformance(sql`title`),
    startAt: selectFromSetlistPerformance(PERFORMANCE_COLUMNS.startAt),
    timeZone: selectFromSetlistPerformance(PERFORMANCE_COLUMNS.timeZone),
    dependencyIds: sql`array[artist_id, performance_id]
      || ${selectFromSetlistPerformance(PERFORMANCE_COLUMNS.dependencyIds)}`,
  },
  news: { subtitle: sql`summary`, startAt: sql`published_at` },
};

export function findSummaryRows(
  database: Database,
  entityType: EntityType,
  selection: Selection,
): Promise<SummaryRow[]> {
  const { table, title, imageUrl } = REFERENCE_SOURCES[entityType];
  const columns = { ...DEFAULT_COLUMNS, ...COLUMNS_BY_TYPE[entityType] };
  const query = database
    .select({
      entityType: sql<EntityType>`${entityType}::text`,
      id: sql<string>`id`,
      title: sql<string>`${title}`,
      imageUrl: sql<string | null>`${imageUrl}`,
      published: sql<boolean>`published`,
      updatedAt: sql`updated_at`.mapWith(performances.updatedAt),
      subtitle: sql<string>`${columns.subtitle}`,
      startDate: sql<string | null>`${columns.startDate}`,
      startAt: sql`${columns.startAt}`.mapWith(performances.startAt),
      timeZone: sql<string | null>`${columns.timeZone}`,
      isCancelled: sql<boolean>`${columns.isCancelled}`,
      dependencyIds: sql<string[]>`array_remove(${columns.dependencyIds}, null)`,
      draftPartIds: sql<string[]>`${columns.draftPartIds}`,
    })
    .from(table);
  return applySelection(query.$dynamic(), selection);
}

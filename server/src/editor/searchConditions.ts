import { sql, type SQL } from 'drizzle-orm';
import { matchesAlbumQuery } from '../albums/queries.ts';
import { artists } from '../artists/tables.ts';
import type { EntityType } from '../catalog/schemas.ts';
import { containsSearchText } from '../database/conditions.ts';
import { festivals } from '../festivals/tables.ts';
import { newsItems } from '../news/tables.ts';
import { performances } from '../performances/tables.ts';
import { venues } from '../venues/tables.ts';

/** The condition of each editor list's search. Unlike the public search, they match drafts. */
export const SEARCH_CONDITIONS: Record<EntityType, (query: string) => SQL> = {
  artist: query => containsSearchText(artists.searchText, query),
  venue: query => containsSearchText(venues.searchText, query),
  album: query => matchesAlbumQuery(query, sql`true`),
  performance: query => containsSearchText(performances.searchText, query),
  festival: query => containsSearchText(festivals.searchText, query),
  news: query => containsSearchText(newsItems.searchText, query),
  setlist: query => sql`(
    setlists.artist_id in (select id from artists where ${SEARCH_CONDITIONS.artist(query)})
    or setlists.performance_id in (select id from performances where ${SEARCH_CONDITIONS.performance(query)}))`,
};

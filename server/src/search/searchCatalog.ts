import { asc, sql } from 'drizzle-orm';
import { findVisibleArtistSummaries } from '../artists/queries.ts';
import { artists } from '../artists/tables.ts';
import { isPerformanceVisible } from '../catalog/visibility.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import type { Selection } from '../database/selection.ts';
import { findVisiblePerformances } from '../performances/queries.ts';
import { performances } from '../performances/tables.ts';
import { findVisibleVenues } from '../venues/queries.ts';
import { venues } from '../venues/tables.ts';
import type { SearchResults } from './schemas.ts';
import { createTextMatcher, setSimilarityThreshold, type TextMatcher } from './textMatcher.ts';

const MAX_RESULTS_PER_GROUP = 30;

export async function searchCatalog(
  transaction: Database,
  query: string,
  now: Date,
): Promise<SearchResults> {
  await setSimilarityThreshold(transaction);
  const matcher = createTextMatcher(query);
  const nameMatches = {
    artists: await findVisibleArtistSummaries(transaction, selectByName(artists, matcher)),
    venues: await findVisibleVenues(transaction, selectByName(venues, matcher)),
  };
  const performanceIds = await findPerformanceIds(transaction, matcher, nameMatches, now);
  return {
    performances: await findVisiblePerformances(transaction, {
      where: isAnyOf(performances.id, performanceIds),
      orderBy: [sql`array_position(${sql.param(performanceIds)}::uuid[], performances.id)`],
    }),
    ...nameMatches,
  };
}

function selectByName(table: typeof artists | typeof venues, matcher: TextMatcher): Selection {
  return {
    where: matcher.getCondition(table.searchText),
    orderBy: [matcher.getRank(table.searchText), asc(table.searchText), asc(table.id)],
    limit: MAX_RESULTS_PER_GROUP,
  };
}

/**
 * Ranks each performance by the best match of its title, its lineup and its venue; ties go to
 * upcoming performances, then to the one nearest to `now`. Only the artists and venues in
 * `nameMatches` count, which bounds the joins however many names match.
 */
async function findPerformanceIds(
  database: Database,
  matcher: TextMatcher,
  nameMatches: Omit<SearchResults, 'performances'>,
  now: Date,
): Promise<string[]> {
  const artistIds = nameMatches.artists.map(artist => artist.id);
  const venueIds = nameMatches.venues.map(venue => venue.id);
  const { rows } = await database.execute<{ id: string }>(sql`
    with matches as (
      select id, start_at, end_at, ${matcher.getRank(performances.searchText)} as rank
      from performances
      where ${matcher.getCondition(performances.searchText)} and ${isPerformanceVisible}
      union all
      select performances.id, performances.start_at, performances.end_at, ${matcher.getRank(artists.searchText)}
      from artists
      join lineup_slots on lineup_slots.artist_id = artists.id
      join performances on performances.id = lineup_slots.performance_id
      where ${isAnyOf(artists.id, artistIds)} and ${isPerformanceVisible}
      union all
      select performances.id, start_at, end_at, ${matcher.getRank(venues.searchText)}
      from venues
      join performances on performances.venue_id = venues.id
      where ${isAnyOf(venues.id, venueIds)} and ${isPerformanceVisible}
    )
    select id from matches
    group by id, start_at, end_at
    order by min(rank), case when end_at > ${now} then start_at end nulls last, start_at desc, id
    limit ${MAX_RESULTS_PER_GROUP}`);
  return rows.map(row => row.id);
}

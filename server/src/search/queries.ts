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
import type { TextMatcher } from './textMatchers.ts';

const MAX_RESULTS_PER_GROUP = 30;

export async function findSearchResults(
  database: Database,
  matcher: TextMatcher,
  now: Date,
): Promise<SearchResults> {
  const nameMatches = {
    artists: await findVisibleArtistSummaries(database, selectByName(artists, matcher)),
    venues: await findVisibleVenues(database, selectByName(venues, matcher)),
  };
  const performanceIds = await findPerformanceIds(database, matcher, nameMatches, now);
  return {
    performances: await findVisiblePerformances(database, {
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
 * Ranks each performance by the best match of its title, its lineup and its venue. Only the
 * artists and venues in `nameMatches` count, which bounds the joins however many names match.
 */
async function findPerformanceIds(
  database: Database,
  matcher: TextMatcher,
  nameMatches: Omit<SearchResults, 'performances'>,
  now: Date,
): Promise<string[]> {
  const artistIds = nameMatches.artists.map(artist => artist.id);
  const venueIds = nameMatches.venues.map(venue => venue.id);
  const columns = sql`performances.id, performances.start_at, performances.end_at`;
  const upcomingThenPast = sql`case when end_at > ${now} then start_at end nulls last, start_at desc, id`;

  const { rows } = await database.execute<{ id: string }>(sql`
    with title_matches as (
      select ${columns}, ${matcher.getRank(performances.searchText)} as rank
      from performances
      where ${matcher.getCondition(performances.searchText)} and ${isPerformanceVisible}
      order by rank, ${upcomingThenPast}
      limit ${MAX_RESULTS_PER_GROUP}
    ), lineup_matches as (
      select ${columns}, ${matcher.getRank(artists.searchText)} as rank
      from artists
      join lineup_slots on lineup_slots.artist_id = artists.id
      join performances on performances.id = lineup_slots.performance_id
      where ${isAnyOf(artists.id, artistIds)} and ${isPerformanceVisible}
    ), venue_matches as (
      select ${columns}, ${matcher.getRank(venues.searchText)} as rank
      from venues
      join performances on performances.venue_id = venues.id
      where ${isAnyOf(venues.id, venueIds)} and ${isPerformanceVisible}
    )
    select id
    from (table title_matches union all table lineup_matches union all table venue_matches) as matches
    group by id, start_at, end_at
    order by min(rank), ${upcomingThenPast}
    limit ${MAX_RESULTS_PER_GROUP}`);
  return rows.map(row => row.id);
}

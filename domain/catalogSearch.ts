import { orderBy, partition } from 'es-toolkit';
import type { ApiSchemas, ArtistSummary, Performance, Venue } from '../services/api/types';
import { compareStrings } from './dates';
import { normalizeSearchText } from './normalizeSearchText';

// The ranks, order and limit are those of GET /search, so rows keep their order when it answers.

export const MAX_RESULTS_PER_GROUP = 30;

const RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, none: 4 };

export type SearchResults = ApiSchemas['SearchResults'];

interface IndexEntry<Entity> {
  entity: Entity;
  searchText: string;
}

interface Match<Entity> {
  entity: Entity;
  rank: number;
}

/** Performances are sorted by start time; artists and venues by `searchText`. */
export interface SearchIndex {
  performances: IndexEntry<Performance>[];
  artists: IndexEntry<ArtistSummary>[];
  venues: IndexEntry<Venue>[];
}

function indexNames<Entity extends ArtistSummary | Venue>(
  entities: Entity[],
): IndexEntry<Entity>[] {
  return entities
    .map(entity => ({ entity, searchText: normalizeSearchText(entity.name) }))
    .sort(
      (first, second) =>
        compareStrings(first.searchText, second.searchText) ||
        compareStrings(first.entity.id, second.entity.id),
    );
}

function indexTitles(performances: Performance[]): IndexEntry<Performance>[] {
  return orderBy(performances, ['startAt', 'id'], ['asc']).map(entity => ({
    entity,
    searchText: normalizeSearchText(entity.title),
  }));
}

export function buildSearchIndex({ performances, artists, venues }: SearchResults): SearchIndex {
  return {
    performances: indexTitles(performances),
    artists: indexNames(artists),
    venues: indexNames(venues),
  };
}

function getTextRank(searchText: string, normalizedQuery: string): number {
  const matchIndex = searchText.indexOf(normalizedQuery);
  if (matchIndex === -1) {
    return RANKS.none;
  }
  if (matchIndex === 0) {
    return searchText === normalizedQuery ? RANKS.exact : RANKS.prefix;
  }
  return searchText.includes(` ${normalizedQuery}`) ? RANKS.wordPrefix : RANKS.substring;
}

function findMatches<Entity>(
  entries: IndexEntry<Entity>[],
  getRank: (entry: IndexEntry<Entity>) => number,
): Match<Entity>[] {
  const matches: Match<Entity>[] = [];
  for (const entry of entries) {
    const rank = getRank(entry);
    if (rank !== RANKS.none) {
      matches.push({ entity: entry.entity, rank });
    }
  }
  return matches;
}

/** Matches of equal rank keep their order. */
function takeBestMatches<Entity>(matches: Match<Entity>[]): Match<Entity>[] {
  return Object.values(RANKS)
    .flatMap(rank => matches.filter(match => match.rank === rank).slice(0, MAX_RESULTS_PER_GROUP))
    .slice(0, MAX_RESULTS_PER_GROUP);
}

function matchNames<Entity>(
  entries: IndexEntry<Entity>[],
  normalizedQuery: string,
): Match<Entity>[] {
  return takeBestMatches(
    findMatches(entries, entry => getTextRank(entry.searchText, normalizedQuery)),
  );
}

/** Ranks a performance by the best of its title and of its artists and venue in `nameMatches`. */
function matchPerformances(
  entries: IndexEntry<Performance>[],
  normalizedQuery: string,
  nameMatches: Match<{ id: string }>[],
  now: string,
): Match<Performance>[] {
  const ranksById = new Map(nameMatches.map(match => [match.entity.id, match.rank]));
  const matches = findMatches(entries, ({ entity, searchText }) => {
    const venueRank = ranksById.get(entity.venueId) ?? RANKS.none;
    let rank = Math.min(getTextRank(searchText, normalizedQuery), venueRank);
    for (const slot of entity.lineup) {
      rank = Math.min(rank, ranksById.get(slot.artistId) ?? RANKS.none);
    }
    return rank;
  });
  const [upcomingMatches, pastMatches] = partition(matches, match => match.entity.endAt > now);
  return takeBestMatches(
    upcomingMatches.concat(orderBy(pastMatches, [match => match.entity.startAt], ['desc'])),
  );
}

/** Returns the entities that contain `query`: best match first, then upcoming before past. */
export function searchCatalog(index: SearchIndex, query: string, now: string): SearchResults {
  const normalizedQuery = normalizeSearchText(query);
  if (!normalizedQuery) {
    return { performances: [], artists: [], venues: [] };
  }
  const artistMatches = matchNames(index.artists, normalizedQuery);
  const venueMatches = matchNames(index.venues, normalizedQuery);
  const nameMatches = [...artistMatches, ...venueMatches];
  const performanceMatches = matchPerformances(
    index.performances,
    normalizedQuery,
    nameMatches,
    now,
  );
  return {
    performances: performanceMatches.map(match => match.entity),
    artists: artistMatches.map(match => match.entity),
    venues: venueMatches.map(match => match.entity),
  };
}

export function countResults({ performances, artists, venues }: SearchResults): number {
  return performances.length + artists.length + venues.length;
}

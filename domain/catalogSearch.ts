import { orderBy, partition } from 'es-toolkit';
import type { ApiSchemas, ArtistSummary, Performance, Venue } from '../services/api/types';
import { compareStrings } from './dates';
import { normalizeSearchText } from './normalizeSearchText';

// The ranks, order and limit are those of GET /search, so rows keep their order when it answers.

export const MAX_RESULTS_PER_GROUP = 30;

const RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3 };
const NO_MATCH = 4;

export type SearchResults = ApiSchemas['SearchResults'];

interface IndexEntry<Entity> {
  entity: Entity;
  searchText: string;
}

interface SearchIndex {
  /** Sorted by start time. */
  performances: IndexEntry<Performance>[];
  /** Sorted by `searchText`, as `venues` is. */
  artists: IndexEntry<ArtistSummary>[];
  venues: IndexEntry<Venue>[];
  /** For the id of each artist and venue, the indexes of its shows in `performances`. */
  performanceIndexesById: Record<string, number[] | undefined>;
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
  return performances
    .map(entity => ({ entity, searchText: normalizeSearchText(entity.title) }))
    .sort(
      ({ entity: first }, { entity: second }) =>
        compareStrings(first.startAt, second.startAt) || compareStrings(first.id, second.id),
    );
}

export function buildSearchIndex(catalog: SearchResults): SearchIndex {
  const performances = indexTitles(catalog.performances);
  const performanceIndexesById: SearchIndex['performanceIndexesById'] = {};
  performances.forEach(({ entity: { venueId, lineup } }, performanceIndex) => {
    for (const id of [venueId, ...lineup.map(slot => slot.artistId)]) {
      (performanceIndexesById[id] ??= []).push(performanceIndex);
    }
  });
  return {
    performances,
    artists: indexNames(catalog.artists),
    venues: indexNames(catalog.venues),
    performanceIndexesById,
  };
}

/** Returns the rank of each of `entries`. */
function rankEntries(entries: IndexEntry<unknown>[], normalizedQuery: string): number[] {
  const wordPrefix = ` ${normalizedQuery}`;
  return entries.map(({ searchText }) => {
    const matchIndex = searchText.indexOf(normalizedQuery);
    if (matchIndex === -1) {
      return NO_MATCH;
    }
    if (matchIndex === 0) {
      return searchText.length === normalizedQuery.length ? RANKS.exact : RANKS.prefix;
    }
    return searchText.includes(wordPrefix) ? RANKS.wordPrefix : RANKS.substring;
  });
}

/** Returns the `entries` with the lowest `ranks`. `sortTies` orders the entries of one rank. */
function takeBestEntries<Entry>(
  entries: Entry[],
  ranks: number[],
  sortTies = (ties: Entry[]): Entry[] => ties,
): Entry[] {
  const bestEntries: Entry[] = [];
  for (const rank of Object.values(RANKS)) {
    const remainingCount = MAX_RESULTS_PER_GROUP - bestEntries.length;
    if (remainingCount > 0 && ranks.includes(rank)) {
      const ties = entries.filter((_entry, index) => ranks[index] === rank);
      bestEntries.push(...sortTies(ties).slice(0, remainingCount));
    }
  }
  return bestEntries;
}

/** Returns the shows that have not ended, soonest first, then the most recent of the others. */
function sortUpcomingFirst(
  entries: IndexEntry<Performance>[],
  now: string,
): IndexEntry<Performance>[] {
  const [upcomingEntries, pastEntries] = partition(entries, entry => entry.entity.endAt > now);
  const latestEntries = pastEntries.slice(-MAX_RESULTS_PER_GROUP);
  return upcomingEntries.concat(orderBy(latestEntries, [entry => entry.entity.startAt], ['desc']));
}

/** Returns the entities that contain `query`: best match first, then upcoming before past. */
export function searchCatalog(index: SearchIndex, query: string, now: string): SearchResults {
  const normalizedQuery = normalizeSearchText(query);
  if (!normalizedQuery) {
    return { performances: [], artists: [], venues: [] };
  }
  const artists = takeBestEntries(index.artists, rankEntries(index.artists, normalizedQuery));
  const venues = takeBestEntries(index.venues, rankEntries(index.venues, normalizedQuery));

  // A show takes the best rank among its title, its artists and its venue.
  const performanceRanks = rankEntries(index.performances, normalizedQuery);
  const nameEntries = [...artists, ...venues];
  const nameRanks = rankEntries(nameEntries, normalizedQuery);
  nameEntries.forEach(({ entity }, nameIndex) => {
    for (const performanceIndex of index.performanceIndexesById[entity.id] ?? []) {
      performanceRanks[performanceIndex] = Math.min(
        performanceRanks[performanceIndex] ?? NO_MATCH,
        nameRanks[nameIndex] ?? NO_MATCH,
      );
    }
  });
  const performances = takeBestEntries(index.performances, performanceRanks, ties =>
    sortUpcomingFirst(ties, now),
  );

  return {
    performances: performances.map(entry => entry.entity),
    artists: artists.map(entry => entry.entity),
    venues: venues.map(entry => entry.entity),
  };
}

export function countResults({ performances, artists, venues }: SearchResults): number {
  return performances.length + artists.length + venues.length;
}

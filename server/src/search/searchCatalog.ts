import type { Database } from '../database/connectDatabase.ts';
import { findSearchResults } from './queries.ts';
import type { SearchResults } from './schemas.ts';
import { createSubstringMatcher, prepareFuzzyMatcher } from './textMatchers.ts';

const MIN_FUZZY_QUERY_LENGTH = 3;

/** The lower threshold also matches every name that shares one word with a two-word query. */
const WORD_SIMILARITY_THRESHOLDS = [0.65, 0.45];

/** Returns the substring matches of `query` or, if there are none, the closest fuzzy matches. */
export async function searchCatalog(
  transaction: Database,
  query: string,
  now: Date,
): Promise<SearchResults> {
  let results = await findSearchResults(transaction, createSubstringMatcher(query), now);
  if (query.normalize().length < MIN_FUZZY_QUERY_LENGTH) {
    return results;
  }
  for (const threshold of WORD_SIMILARITY_THRESHOLDS) {
    if (Object.values(results).some(group => group.length > 0)) {
      break;
    }
    const matcher = await prepareFuzzyMatcher(transaction, query, threshold);
    results = await findSearchResults(transaction, matcher, now);
  }
  return results;
}

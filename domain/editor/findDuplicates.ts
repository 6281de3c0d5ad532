import Fuse from 'fuse.js';
import { normalizeSearchText } from '../normalizeSearchText';

const MAX_DUPLICATE_COUNT = 3;
/** Allows about one wrong character in five. */
const MATCH_OPTIONS = { threshold: 0.2, ignoreLocation: true };

function getComparisonKey(title: string): string {
  return normalizeSearchText(title).replace(/^the /, '').replaceAll('&', 'and');
}

/** Fuse matches a pattern inside a longer text, so whole titles must match in both directions. */
function areTitlesSimilar(firstKey: string, secondKey: string): boolean {
  return (
    Fuse.match(firstKey, secondKey, MATCH_OPTIONS).isMatch &&
    Fuse.match(secondKey, firstKey, MATCH_OPTIONS).isMatch
  );
}

/** Returns the first few `candidates` whose title is another spelling of `title`. */
export function findDuplicates<Candidate extends { title: string }>(
  title: string,
  candidates: Candidate[],
): Candidate[] {
  const key = getComparisonKey(title);
  return candidates
    .filter(candidate => areTitlesSimilar(key, getComparisonKey(candidate.title)))
    .slice(0, MAX_DUPLICATE_COUNT);
}

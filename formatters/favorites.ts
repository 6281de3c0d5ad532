import type { Favorite } from '../services/api/types';
import { formatCount } from './text';

const FAVORITE_NOUNS: [Favorite['targetType'], string][] = [
  ['artist', 'artist'],
  ['performance', 'show'],
  ['venue', 'venue'],
  ['album', 'album'],
];

/** `12 artists, 1 show`. A type without favorites is omitted. */
export function formatFavoriteCounts(
  counts: Partial<Record<Favorite['targetType'], number>>,
): string {
  return FAVORITE_NOUNS.flatMap(([targetType, noun]) =>
    counts[targetType] ? formatCount(counts[targetType], noun) : [],
  ).join(', ');
}

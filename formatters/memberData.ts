import type { Favorite, Ticket } from '../services/api/types';
import { formatEventDay, formatTime } from './dates';
import { formatCount, joinDetails } from './text';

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

/** `Tonight · 19:30` */
export function formatShowStart({ startAt }: Ticket['performance'], today: string): string {
  return joinDetails(formatEventDay(startAt, today), formatTime(startAt));
}

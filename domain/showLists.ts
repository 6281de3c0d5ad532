import { compact, zip } from 'es-toolkit';
import type { LineupSlot, Performance } from '../services/api/types';
import {
  addDaysToDate,
  compareStrings,
  getStartBounds,
  getStartOfDate,
  type DateRange,
} from './dates';
import { getHeadlinerId, getTimePhase, type TimeRange } from './performances';

/** "This week", on Home and in its widget, is this many days after today. */
export const DAYS_AFTER_TODAY = 6;

export interface Tour {
  /** Undefined for dates without a lineup, which are grouped by title. */
  headlinerId: string | undefined;
  firstShow: Performance;
  lastShow: Performance;
  shows: Performance[];
}

/** Returns the shows that start within `dateRange`. It compares strings, and parses no show's time. */
export function filterShowsInRange(shows: Performance[], dateRange: DateRange): Performance[] {
  const { minStartAt, maxStartAt } = getStartBounds(dateRange);
  return shows.filter(show => show.startAt < maxStartAt && show.startAt >= minStartAt);
}

export function filterShowsOnDate(shows: Performance[], date: string): Performance[] {
  return filterShowsInRange(shows, { startDate: date, endDate: date });
}

/** A null `venueIds` keeps every event. */
export function filterByVenue<Event extends { venueId: string }>(
  events: Event[],
  venueIds: Set<string> | null,
): Event[] {
  return venueIds ? events.filter(event => venueIds.has(event.venueId)) : events;
}

/** A null `type` keeps every show. */
export function filterShowsByType(
  shows: Performance[],
  type: Performance['type'] | null,
): Performance[] {
  return type ? shows.filter(show => show.type === type) : shows;
}

/** Sorts by start time, then title. */
export function sortShows(shows: Performance[]): Performance[] {
  return [...shows].sort(
    (first, second) =>
      compareStrings(first.startAt, second.startAt) || compareStrings(first.title, second.title),
  );
}

/** Takes one show from each day in turn, up to `maxCount`, so that a busy day hides no other. */
export function takeShowsAcrossDays(showsByDay: Performance[][], maxCount: number): Performance[] {
  return sortShows(compact(zip(...showsByDay).flat()).slice(0, maxCount));
}

/** Returns the first of `sortedShows` that goes ahead on a date after `date`. */
export function findNextShow(sortedShows: Performance[], date: string): Performance | undefined {
  const minStartAt = getStartOfDate(addDaysToDate(date, 1));
  return sortedShows.find(show => show.startAt >= minStartAt && show.status !== 'cancelled');
}

/** Returns the index of the first show or slot that has not ended; 0 when all have. */
export function findFirstUnendedIndex(timeRanges: TimeRange[], now: string): number {
  const index = timeRanges.findIndex(timeRange => getTimePhase(timeRange, now) !== 'ended');
  return Math.max(index, 0);
}

/** Returns `maxCount` consecutive slots that include the running or next one. */
export function getLineupExcerpt(
  lineup: LineupSlot[],
  maxCount: number,
  now: string,
): LineupSlot[] {
  return lineup.slice(0, findFirstUnendedIndex(lineup, now) + maxCount).slice(-maxCount);
}

/** Groups `sortedShows` by headliner. The tours are in the order of their first dates. */
export function groupShowsIntoTours(sortedShows: Performance[]): Tour[] {
  const toursByKey = new Map<string, Tour>();
  for (const show of sortedShows) {
    const headlinerId = getHeadlinerId(show);
    const key = headlinerId ?? show.title;
    const { firstShow = show, shows = [] } = toursByKey.get(key) ?? {};
    toursByKey.set(key, { headlinerId, firstShow, lastShow: show, shows: [...shows, show] });
  }
  return [...toursByKey.values()];
}

import { orderBy, partition, sortBy } from 'es-toolkit';
import type { Performance, Ticket } from '../services/api/types';
import {
  getPerformanceArtworkUrl,
  type ArtistsById,
  type TimeRange,
  type VenuesById,
} from './performances';

/** The fields of a ticket that describe its performance. */
export type TicketShow = Pick<Ticket, 'performanceId' | 'performance'>;

export type TicketPeriod = 'upcoming' | 'past';

interface TicketShowSources {
  artistsById: ArtistsById;
  venuesById: VenuesById;
}

/** Summarizes a published `performance` as the server does for a ticket. */
export function buildTicketShow(
  performance: Performance,
  { artistsById, venuesById }: TicketShowSources,
): TicketShow {
  const { id, title, startAt, endAt, status, venueId } = performance;
  return {
    performanceId: id,
    performance: {
      title,
      startAt,
      endAt,
      status,
      venueName: venuesById[venueId]?.name ?? '',
      artworkUrl: getPerformanceArtworkUrl(performance, artistsById),
      isListed: true,
    },
  };
}

/**
 * An item is upcoming until its show ends, and after that while `isStillValid` returns true.
 * Upcoming items are sorted earliest first, and past items latest first.
 */
export function groupByPeriod<Item extends { performance: TimeRange }>(
  items: Item[],
  now: string,
  isStillValid: (item: Item) => boolean = () => false,
): Record<TicketPeriod, Item[]> {
  const [upcoming, past] = partition(
    items,
    item => item.performance.endAt > now || isStillValid(item),
  );
  const getStartAt = (item: Item): string => item.performance.startAt;
  return { upcoming: sortBy(upcoming, [getStartAt]), past: orderBy(past, [getStartAt], ['desc']) };
}

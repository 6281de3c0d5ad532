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

/** A show is upcoming until it ends. Both groups start with the show nearest to `now`. */
export function groupByPeriod<Item extends { performance: TimeRange }>(
  items: Item[],
  now: string,
): Record<TicketPeriod, Item[]> {
  const [upcoming, past] = partition(items, item => item.performance.endAt > now);
  const getStartAt = (item: Item): string => item.performance.startAt;
  return { upcoming: sortBy(upcoming, [getStartAt]), past: orderBy(past, [getStartAt], ['desc']) };
}

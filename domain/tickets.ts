import type { Performance, Ticket, Venue } from '../services/api/types';
import { getPerformanceArtworkUrl, type ArtistsById } from './performances';

/** The fields of a ticket that describe its performance. */
export type TicketShow = Pick<Ticket, 'performanceId' | 'performance'>;

export interface TicketShowSources {
  artistsById: ArtistsById;
  venuesById: Record<string, Venue | undefined>;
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

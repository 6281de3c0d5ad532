import type { ArtistSummary, LineupSlot, Performance, Venue } from '../services/api/types';

export type ArtistsById = Record<string, ArtistSummary | undefined>;
export type VenuesById = Record<string, Venue | undefined>;

export interface TimeRange {
  startAt: string;
  endAt: string;
}

export type TimePhase = 'upcoming' | 'running' | 'ended';

export type ShowPhase = TimePhase | 'cancelled';

/** A lineup slot with the performance that owns it. */
export interface ScheduledSlot extends LineupSlot {
  performance: Performance;
}

export function getTimePhase({ startAt, endAt }: TimeRange, now: string): TimePhase {
  if (now < startAt) {
    return 'upcoming';
  }
  return now < endAt ? 'running' : 'ended';
}

export function getShowPhase(show: Performance, now: string): ShowPhase {
  return show.status === 'cancelled' ? 'cancelled' : getTimePhase(show, now);
}

export function canAttendShow(show: Performance, now: string): boolean {
  return ['upcoming', 'running'].includes(getShowPhase(show, now));
}

export function isBeforeTicketSale({ ticketOpenAt }: Performance, now: string): boolean {
  return ticketOpenAt !== null && now < ticketOpenAt;
}

/** The headliner is the artist of the slot that starts last. */
export function getHeadlinerId(performance: Performance): string | undefined {
  return performance.lineup.at(-1)?.artistId;
}

/** Returns the poster, else the headliner's photo. */
export function getPerformanceArtworkUrl(
  performance: Performance,
  artistsById: ArtistsById,
): string | null {
  return performance.posterUrl ?? artistsById[getHeadlinerId(performance) ?? '']?.photoUrl ?? null;
}

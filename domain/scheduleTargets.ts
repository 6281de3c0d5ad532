import type { Festival, Performance, Venue } from '../services/api/types';
import { DEEP_LINK_PREFIX } from './deepLinks';
import {
  getPerformanceArtworkUrl,
  type ArtistsById,
  type ScheduledSlot,
  type TimeRange,
  type VenuesById,
} from './performances';

/**
 * The performance or lineup slot that a reminder or calendar event is for. It holds its own display
 * text, so it can be described after it has left the catalog.
 */
export interface ScheduleTarget extends TimeRange {
  /** `lineupSlotId` for a slot, else `performanceId`. */
  id: string;
  performanceId: string;
  lineupSlotId: string | null;
  title: string;
  imageUrl: string | null;
  stage: string | null;
  venue: Pick<Venue, 'name' | 'addressText'> | null;
  /** `date` is the festival day. */
  festival: { id: string; name: string; date: string } | null;
  isCancelled: boolean;
}

export interface TargetCatalog {
  artistsById: ArtistsById;
  festivalsById: Record<string, Festival>;
  performancesById: Record<string, Performance>;
  slotsById: Record<string, ScheduledSlot>;
  venuesById: VenuesById;
}

export function buildPerformanceTarget(
  performance: Performance,
  catalog: TargetCatalog,
): ScheduleTarget {
  const { id, title, startAt, endAt, festivalDate } = performance;
  const venue = catalog.venuesById[performance.venueId];
  const festival = catalog.festivalsById[performance.festivalId ?? ''];
  return {
    id,
    performanceId: id,
    lineupSlotId: null,
    title,
    imageUrl: getPerformanceArtworkUrl(performance, catalog.artistsById),
    startAt,
    endAt,
    stage: null,
    venue: venue ? { name: venue.name, addressText: venue.addressText } : null,
    festival:
      festival && festivalDate
        ? { id: festival.id, name: festival.name, date: festivalDate }
        : null,
    isCancelled: performance.status === 'cancelled',
  };
}

export function buildSlotTarget(slot: ScheduledSlot, catalog: TargetCatalog): ScheduleTarget {
  const { id, stage, startAt, endAt, performance } = slot;
  const artist = catalog.artistsById[slot.artistId];
  return {
    ...buildPerformanceTarget(performance, catalog),
    id,
    lineupSlotId: id,
    title: artist?.name ?? performance.title,
    imageUrl: artist?.photoUrl ?? null,
    startAt,
    endAt,
    stage,
  };
}

export function findTarget(targetId: string, catalog: TargetCatalog): ScheduleTarget | undefined {
  const slot = catalog.slotsById[targetId];
  const performance = catalog.performancesById[targetId];
  return slot
    ? buildSlotTarget(slot, catalog)
    : performance && buildPerformanceTarget(performance, catalog);
}

/** Returns the deep link to a slot's timetable day, or to a performance. */
export function getTargetUrl({ lineupSlotId, festival, performanceId }: ScheduleTarget): string {
  return lineupSlotId && festival
    ? `${DEEP_LINK_PREFIX}timetable?festivalId=${festival.id}&date=${festival.date}`
    : `${DEEP_LINK_PREFIX}performances/${performanceId}`;
}

import { addMinutes } from 'date-fns';
import type { Artist, Performance } from '../../../services/api/types';
import { CURRENT_GIGS } from '../data/shows/currentGigs';
import { LATER_GIGS } from '../data/shows/laterGigs';
import { PAST_GIGS } from '../data/shows/pastGigs';
import { SPECIALS } from '../data/shows/specials';
import { TOUR_DATES } from '../data/shows/tours';
import {
  buildExampleUrl,
  getArtworkUrl,
  getByName,
  getRelativeDate,
  getRelativeInstant,
} from '../sampleFields';
import type { Catalog, PerformanceFields, ShowRow, SlotFields } from '../types';

const TICKET_SALE_DAYS = 42;
const SHORT_LINEUP_MINUTES = { support: 40, changeover: 20, headliner: 90 };
const LONG_LINEUP_MINUTES = { support: 30, changeover: 15, headliner: 45 };

function buildSchedule(
  artists: Artist[],
  artistNames: string[],
  startAt: string,
): { lineup: SlotFields[]; endAt: string } {
  const supportCount = artistNames.length - 1;
  const minutes = supportCount > 1 ? LONG_LINEUP_MINUTES : SHORT_LINEUP_MINUTES;
  const intervalMinutes = minutes.support + minutes.changeover;
  const endAt = addMinutes(
    startAt,
    supportCount * intervalMinutes + minutes.headliner,
  ).toISOString();
  const lineup = [...artistNames].reverse().map((artistName, index) => {
    const slotStart = addMinutes(startAt, index * intervalMinutes);
    return {
      artistId: getByName(artists, artistName).id,
      stage: null,
      startAt: slotStart.toISOString(),
      endAt: index < supportCount ? addMinutes(slotStart, minutes.support).toISOString() : endAt,
    };
  });
  return { lineup, endAt };
}

function buildShow(
  { artists, venues }: Pick<Catalog, 'artists' | 'venues'>,
  type: Performance['type'],
  [dayOffset, startTime, venueName, artistNames, priceText, posterNumber, options]: ShowRow,
  now: Date,
): PerformanceFields {
  const title = options?.title ?? artistNames[0];
  const startAt = getRelativeInstant(now, dayOffset, startTime);
  return {
    ...buildSchedule(artists, artistNames, startAt),
    title,
    type,
    status: options?.status ?? 'scheduled',
    published: !options?.isDraft,
    venueId: getByName(venues, venueName).id,
    startAt,
    priceText: priceText ?? 'Free',
    ticketUrl: priceText
      ? buildExampleUrl('tickets', title, getRelativeDate(now, dayOffset))
      : null,
    ticketOpenAt: priceText ? getRelativeInstant(now, dayOffset - TICKET_SALE_DAYS, '10:00') : null,
    posterUrl: getArtworkUrl('cover', posterNumber),
    festivalId: null,
    festivalDate: null,
  };
}

/** Returns every performance that is not a festival day. */
export function buildShows(
  catalog: Pick<Catalog, 'artists' | 'venues'>,
  now: Date,
): PerformanceFields[] {
  return [
    ...[...PAST_GIGS, ...CURRENT_GIGS, ...LATER_GIGS].map(row =>
      buildShow(catalog, 'gig', row, now),
    ),
    ...TOUR_DATES.map(row => buildShow(catalog, 'tour', row, now)),
    ...SPECIALS.map(row => buildShow(catalog, 'special', row, now)),
  ];
}

import { addDays, format, max, min } from 'date-fns';
import type { Artist, Festival, Venue } from '../../../services/api/types';
import { LOW_SUN_FESTIVAL } from '../data/festivals/lowSun';
import { UPCOMING_FESTIVALS } from '../data/festivals/upcoming';
import {
  buildCatalogFields,
  buildExampleUrl,
  getArtworkUrl,
  getByName,
  getRelativeDate,
  getRelativeInstant,
} from '../sampleFields';
import type { Catalog, DayTimetable, PerformanceFields, SlotFields } from '../types';

const FESTIVALS = [LOW_SUN_FESTIVAL, ...UPCOMING_FESTIVALS];
const TICKET_SALE_DAYS = 120;

export function buildFestivals(venues: Venue[], now: Date): Festival[] {
  return FESTIVALS.map((seed, index) => ({
    ...buildCatalogFields('festival', index, now),
    name: seed.name,
    startDate: getRelativeDate(now, seed.dayOffset),
    endDate: getRelativeDate(now, seed.dayOffset + seed.dayCount - 1),
    venueId: getByName(venues, seed.venueName).id,
    stages: [...seed.stages],
    posterUrl: getArtworkUrl('cover', seed.posterNumber),
  }));
}

function buildDayLineup(
  artists: Artist[],
  timetable: DayTimetable,
  now: Date,
  dayOffset: number,
): SlotFields[] {
  return Object.entries(timetable).flatMap(([stage, sets]) =>
    Object.entries(sets).map(([timeRange, artistName]) => {
      const [startTime = '', endTime = ''] = timeRange.split('-');
      return {
        artistId: getByName(artists, artistName).id,
        stage,
        startAt: getRelativeInstant(now, dayOffset, startTime),
        endAt: getRelativeInstant(now, dayOffset, endTime),
      };
    }),
  );
}

/** Returns one performance for each festival day that has a timetable. */
export function buildFestivalDays(
  { artists, festivals }: Pick<Catalog, 'artists' | 'festivals'>,
  now: Date,
): PerformanceFields[] {
  return FESTIVALS.flatMap(seed =>
    seed.timetables.map((timetable, dayIndex) => {
      const festival = getByName(festivals, seed.name);
      const dayOffset = seed.dayOffset + dayIndex;
      const lineup = buildDayLineup(artists, timetable, now, dayOffset);
      return {
        title: `${festival.name}: ${format(addDays(now, dayOffset), 'EEEE')}`,
        type: 'festival',
        status: 'scheduled',
        published: true,
        venueId: festival.venueId,
        startAt: min(lineup.map(slot => slot.startAt)).toISOString(),
        endAt: max(lineup.map(slot => slot.endAt)).toISOString(),
        priceText: seed.priceText,
        ticketUrl: buildExampleUrl('tickets', festival.name),
        ticketOpenAt: getRelativeInstant(now, seed.dayOffset - TICKET_SALE_DAYS, '10:00'),
        posterUrl: festival.posterUrl,
        festivalId: festival.id,
        festivalDate: getRelativeDate(now, dayOffset),
        lineup,
      };
    }),
  );
}

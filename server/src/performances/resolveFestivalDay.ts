import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../database/connectDatabase.ts';
import {
  formatFestivalDayTitle,
  getFestivalDate,
  isWithinFestival,
} from '../festivals/festivalDays.ts';
import type { ZonedFestival } from '../festivals/queries.ts';
import { createValidationError } from '../http/errors.ts';
import type { Performance, PerformanceInput } from './schemas.ts';
import { performances } from './tables.ts';

/** A day keeps its date while one of its slots is on that date. Otherwise it follows `startAt`. */
function selectDate(input: PerformanceInput, timeZone: string, previous?: Performance): string {
  const requestedDate = input.festivalDate ?? previous?.festivalDate;
  const slotDates = input.lineup.map(slot => getFestivalDate(slot.startAt, timeZone));
  if (requestedDate && slotDates.includes(requestedDate)) {
    return requestedDate;
  }
  const startDate = getFestivalDate(input.startAt, timeZone);
  const isDateEdited = requestedDate !== previous?.festivalDate;
  if (isDateEdited && requestedDate !== startDate) {
    throw createValidationError({ startAt: 'This start is on another festival day' });
  }
  return startDate;
}

/** Returns the date and title of the day that `input` stands for; throws 422 if it is not free. */
export async function resolveFestivalDay(
  database: Database,
  input: PerformanceInput,
  festival: ZonedFestival,
  previous?: Performance,
): Promise<{ festivalDate: string; title: string }> {
  const festivalDate = selectDate(input, festival.timeZone, previous);
  if (!isWithinFestival(festivalDate, festival)) {
    throw createValidationError({ startAt: 'This day is outside the festival’s dates' });
  }
  const sameDayCount = await database.$count(
    performances,
    and(
      eq(performances.festivalId, festival.id),
      eq(performances.festivalDate, festivalDate),
      previous && ne(performances.id, previous.id),
    ),
  );
  if (sameDayCount > 0) {
    throw createValidationError({
      startAt: 'The festival already has this day. Add the sets there.',
    });
  }
  const hasDefaultTitle =
    previous?.festivalDate &&
    input.title === formatFestivalDayTitle(festival.name, previous.festivalDate);
  return {
    festivalDate,
    title: hasDefaultTitle ? formatFestivalDayTitle(festival.name, festivalDate) : input.title,
  };
}

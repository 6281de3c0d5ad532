import { addDays, format, formatISO, getDay, isValid, parse, parseISO } from 'date-fns';
import { partition, range, uniq, uniqBy } from 'es-toolkit';
import { isWithinFestival } from '../festivals/festivalDays.ts';
import type { Festival } from '../festivals/schemas.ts';
import { quoteValue, RowError } from './errors.ts';

export type FestivalDates = Pick<Festival, 'startDate' | 'endDate'>;

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** date-fns formats of a date whose separators have become spaces. */
const DATE_FORMATS = [
  'yyyy M d',
  ...['d M', 'M d', 'd MMMM', 'MMMM d'].flatMap(dayAndMonth => [
    dayAndMonth,
    `${dayAndMonth} yy`,
    `${dayAndMonth} yyyy`,
  ]),
];

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Adds `dayCount` days to a `yyyy-MM-dd` date. */
export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

function splitTokens(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      // A spreadsheet exports a date cell with the time 00:00.
      .replace(/[ t]0?0:00(:00(\.0+)?)?z?$/, '')
      .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '')
      .replace(/\bsept\b/, 'sep')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function getWeekdayIndex(token: string): number {
  return token.length < 2 ? -1 : WEEKDAYS.findIndex(weekday => weekday.startsWith(token));
}

export function isWeekdayName(text: string): boolean {
  return getWeekdayIndex(splitTokens(text).join(' ')) >= 0;
}

function parseDateTokens(tokens: string[], { startDate, endDate }: FestivalDates): Date[] {
  const referenceDates = uniqBy([parseISO(startDate), parseISO(endDate)], date =>
    date.getFullYear(),
  );
  return referenceDates
    .flatMap(date => DATE_FORMATS.map(dateFormat => parse(tokens.join(' '), dateFormat, date)))
    .filter(date => isValid(date));
}

/** Returns each `yyyy-MM-dd` date that `text` can mean; throws a RowError if there is none. */
export function parseCandidateDates(text: string, festival: FestivalDates): string[] {
  const [weekdays, dateTokens] = partition(splitTokens(text), token => getWeekdayIndex(token) >= 0);
  // Two weeks are enough to show whether a weekday repeats within the festival.
  const dates = isWeekdayName(text)
    ? range(14).map(dayIndex => addDays(parseISO(festival.startDate), dayIndex))
    : parseDateTokens(dateTokens, festival);
  if (dates.length === 0) {
    const examples = format(parseISO(festival.startDate), "EEEE, d MMMM 'or' yyyy-MM-dd");
    throw new RowError(`We can’t read the day ${quoteValue(text)}. Write it like ${examples}.`);
  }
  const candidates = dates.filter(date =>
    weekdays.every(weekday => getWeekdayIndex(weekday) === getDay(date)),
  );
  if (candidates.length === 0) {
    throw new RowError(`The weekday and the date in ${quoteValue(text)} don’t agree.`);
  }
  return uniq(candidates.map(formatIsoDate));
}

/** Returns the one of `candidates` within `festival`; otherwise throws a RowError quoting `text`. */
export function selectFestivalDate(
  candidates: string[],
  text: string,
  festival: FestivalDates,
): string {
  const [date, otherDate] = candidates.filter(candidate => isWithinFestival(candidate, festival));
  if (!date) {
    const dateRange = uniq([festival.startDate, festival.endDate])
      .map(boundary => format(parseISO(boundary), 'EEE d MMM yyyy'))
      .join(' to ');
    throw new RowError(`${quoteValue(text)} is outside the festival (${dateRange}).`);
  }
  if (otherDate) {
    throw new RowError(
      `${quoteValue(text)} could mean ${date} or ${otherDate}. Write the date that you mean.`,
    );
  }
  return date;
}

/** Returns the festival day that `text` names. */
export function parseDay(text: string, festival: FestivalDates): string {
  return selectFestivalDate(parseCandidateDates(text, festival), text, festival);
}

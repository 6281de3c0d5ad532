import { chunk, compact, memoize, range, uniq } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { formatShortMonth, formatTime, formatWeekday } from '../../formatters/dates';
import { formatEventDates } from '../../formatters/performances';
import { formatCount, joinDetails } from '../../formatters/text';
import type { Festival, Performance } from '../../services/api/types';
import {
  addDaysToDate,
  countDaysBetween,
  getDayOfMonth,
  getLocalDate,
  getStartBounds,
} from '../dates';
import { DEEP_LINK_PREFIX } from '../deepLinks';
import { getFestivalEndAt, getFestivalTimeZone } from '../festivalDays';
import { DAYS_AFTER_TODAY, takeShowsAcrossDays } from '../showLists';
import type { WidgetRow } from './snapshotFormat';
import { addEmptyMessage, type WidgetSchedule, type WidgetSources } from './widgetSchedule';

const SHOW_ROW_COUNT = 3;
const FESTIVAL_ROW_COUNT = 2;
const MAX_CHANGES_PER_DAY = 12;

/** Returns the shows that start on `date` and are not cancelled. */
type ShowLookup = (date: string) => Performance[];

export function createShowLookup({ shows }: WidgetSources): ShowLookup {
  const findStartIndex = (startAt: string): number =>
    sortedIndexBy<{ startAt: string }>(shows, { startAt }, show => show.startAt);
  return memoize((date: string) => {
    const { minStartAt, maxStartAt } = getStartBounds({ startDate: date, endDate: date });
    return shows
      .slice(findStartIndex(minStartAt), findStartIndex(maxStartAt))
      .filter(show => show.status !== 'cancelled');
  });
}

function formatHeading(period: string, showCount: number): string {
  return joinDetails(period, showCount > 0 && formatCount(showCount, 'show'));
}

function getCalendarUrl(date: string): string {
  return `${DEEP_LINK_PREFIX}calendar?date=${date}`;
}

function buildShowRow({ id, title }: Performance, label: string, detail: string): WidgetRow {
  return { label, title, detail, url: `${DEEP_LINK_PREFIX}performances/${id}` };
}

/** On a busy day, shows that end close together leave the widget with the last of them. */
function sampleEndInstants(shows: Performance[]): string[] {
  const endInstants = uniq(shows.map(show => show.endAt)).sort();
  const chunkSize = Math.max(Math.ceil(endInstants.length / MAX_CHANGES_PER_DAY), 1);
  return compact(chunk(endInstants, chunkSize).map(instants => instants.at(-1)));
}

export function createTodaySchedule(
  { catalog }: WidgetSources,
  getShows: ShowLookup,
  dates: string[],
): WidgetSchedule {
  return {
    changeInstants: dates.flatMap(date => sampleEndInstants(getShows(date))),
    getContent(instant) {
      const today = getLocalDate(instant);
      const shows = getShows(today).filter(show => show.endAt > instant);
      const rows = shows.slice(0, SHOW_ROW_COUNT).map(show => {
        const venueName = catalog.venuesById[show.venueId]?.name ?? '';
        return buildShowRow(show, formatTime(show.startAt), venueName);
      });
      return addEmptyMessage(
        { heading: formatHeading('Today', shows.length), url: getCalendarUrl(today), rows },
        getShows(today).length === 0
          ? 'No shows today. Tap to see what’s next.'
          : 'No more shows today. Tap to see what’s next.',
      );
    },
  };
}

export function createWeekSchedule(getShows: ShowLookup): WidgetSchedule {
  return {
    changeInstants: [],
    getContent(instant) {
      const tomorrow = addDaysToDate(getLocalDate(instant), 1);
      const dates = range(DAYS_AFTER_TODAY).map(dayIndex => addDaysToDate(tomorrow, dayIndex));
      const showsByDay = dates.map(date => getShows(date));
      const rows = takeShowsAcrossDays(showsByDay, SHOW_ROW_COUNT).map(show =>
        buildShowRow(show, formatWeekday(getLocalDate(show.startAt)), formatTime(show.startAt)),
      );
      const url = getCalendarUrl(dates.find(date => getShows(date).length > 0) ?? tomorrow);
      return addEmptyMessage(
        { heading: formatHeading('This week', showsByDay.flat().length), url, rows },
        'No shows in the next six days. Tap to look further ahead.',
      );
    },
  };
}

function buildFestivalRow(festival: Festival, today: string): WidgetRow {
  const dayCount = countDaysBetween(today, festival.startDate);
  return {
    label: dayCount > 0 ? formatCount(dayCount, 'day') : 'Today',
    title: festival.name,
    detail: formatEventDates(festival, today),
    url: `${DEEP_LINK_PREFIX}festivals/${festival.id}`,
    tileMonth: formatShortMonth(festival.startDate),
    tileDay: String(getDayOfMonth(festival.startDate)),
  };
}

export function createFestivalsSchedule({ festivals, catalog }: WidgetSources): WidgetSchedule {
  const getEndAt = memoize((festival: Festival) =>
    getFestivalEndAt(festival, getFestivalTimeZone(festival, catalog.venuesById)),
  );
  return {
    changeInstants: festivals.map(getEndAt),
    getContent(instant) {
      const today = getLocalDate(instant);
      const rows = festivals
        .filter(festival => instant < getEndAt(festival))
        .slice(0, FESTIVAL_ROW_COUNT)
        .map(festival => buildFestivalRow(festival, today));
      return addEmptyMessage(
        { heading: 'Festivals', url: `${DEEP_LINK_PREFIX}festivals`, rows },
        'No festivals announced yet. Tap to see tours and specials.',
      );
    },
  };
}

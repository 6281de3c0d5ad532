import { isEqual, mapValues, uniq } from 'es-toolkit';
import {
  addDaysToDate,
  getLocalDate,
  getStartBounds,
  getStartOfDate,
  listDates,
  type DateRange,
} from '../dates';
import { getDeviceOffsetMinutes } from '../utcOffsets';
import {
  createFestivalsSchedule,
  createShowLookup,
  createTodaySchedule,
  createWeekSchedule,
} from './catalogWidgets';
import { createTicketsSchedule, createTimetableSchedule } from './memberWidgets';
import { SNAPSHOT_VERSION, type WidgetEntry, type WidgetSnapshot } from './snapshotFormat';
import type { WidgetSchedule, WidgetSources } from './widgetSchedule';

const SNAPSHOT_DAY_COUNT = 7;

/** Per widget. A widget that needs more asks for a refresh before the seven days end. */
const MAX_ENTRY_COUNT = 200;

/** Returns an entry for each period of equal content, from `now` to the end of `dateRange`. */
function buildEntries(schedule: WidgetSchedule, dateRange: DateRange, now: string): WidgetEntry[] {
  const rangeEndAt = getStartBounds(dateRange).maxStartAt;
  const midnights = [...listDates(dateRange).map(getStartOfDate), rangeEndAt];
  const endInstants = uniq([...midnights, ...schedule.changeInstants])
    .filter(instant => instant > now && instant <= rangeEndAt)
    .sort();
  const entries = endInstants.map((endAt, index) => ({
    endMs: Date.parse(endAt),
    utcOffsetMinutes: getDeviceOffsetMinutes(endAt),
    content: schedule.getContent(endInstants[index - 1] ?? now),
  }));
  return entries
    .filter((entry, index) => !isEqual(entry.content, entries[index + 1]?.content))
    .slice(0, MAX_ENTRY_COUNT);
}

/**
 * Returns what each widget shows today, from `now`, and on the six days after. Before the first
 * sync there are no entries, so that no widget claims that there are no shows.
 */
export function buildWidgetSnapshot(sources: WidgetSources, now: string): WidgetSnapshot {
  const today = getLocalDate(now);
  const dateRange = { startDate: today, endDate: addDaysToDate(today, SNAPSHOT_DAY_COUNT - 1) };
  const getShows = createShowLookup(sources);
  const schedulesByKind = {
    today: createTodaySchedule(sources, getShows, listDates(dateRange)),
    week: createWeekSchedule(getShows),
    tickets: createTicketsSchedule(sources),
    timetable: createTimetableSchedule(sources),
    festivals: createFestivalsSchedule(sources),
  };
  return {
    version: SNAPSHOT_VERSION,
    entriesByKind: mapValues(schedulesByKind, schedule =>
      sources.hasCatalog ? buildEntries(schedule, dateRange, now) : [],
    ),
  };
}

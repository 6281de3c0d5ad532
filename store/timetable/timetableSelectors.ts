import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import { findFestivalDate, getFestivalTimeZone, getOpeningDate } from '../../domain/festivalDays';
import type { ScheduledSlot } from '../../domain/performances';
import { getAvailableLeads } from '../../domain/reminders';
import { buildSlotTarget } from '../../domain/scheduleTargets';
import type { Festival } from '../../services/api/types';
import { selectSavedEventsByTargetId } from '../calendarEvents/calendarEventsSlice';
import {
  selectDaysByFestivalId,
  selectFestivals,
  selectPerformancesById,
  selectTargetCatalog,
  selectVenuesById,
} from '../catalog/catalogSelectors';
import { selectNow, selectToday } from '../deviceSlice';
import { selectIsMember, selectPickedSlots } from '../member/memberSelectors';
import { selectTrackedTargetsById } from '../reminders/remindersSlice';
import type { RootState } from '../types';

const NO_SLOTS: ScheduledSlot[] = [];

const selectPickedSlotsByFestivalId = createSelector([selectPickedSlots], slots =>
  groupBy(slots, slot => slot.performance.festivalId ?? ''),
);

/** In time order. */
function selectFestivalPickedSlots(state: RootState, festivalId: string): ScheduledSlot[] {
  return selectPickedSlotsByFestivalId(state)[festivalId] ?? NO_SLOTS;
}

export function selectFestivalPickCount(state: RootState, festivalId: string): number {
  return selectFestivalPickedSlots(state, festivalId).length;
}

export function selectFirstPickDate(state: RootState, festivalId: string): string | null {
  return selectFestivalPickedSlots(state, festivalId)[0]?.performance.festivalDate ?? null;
}

export const selectDayPickedSlots = createSelector(
  [selectFestivalPickedSlots, (_state: RootState, _festivalId: string, date: string) => date],
  (slots, date) => slots.filter(slot => slot.performance.festivalDate === date),
);

/** The festival's picks that have no reminder on this phone and can still get one. */
export const selectSlotsWithoutReminder = createSelector(
  [selectFestivalPickedSlots, selectTrackedTargetsById, selectTargetCatalog, selectNow],
  (slots, targetsById, catalog, now) =>
    slots.filter(
      slot =>
        !targetsById[slot.id]?.leadMin &&
        getAvailableLeads(buildSlotTarget(slot, catalog), now).length > 0,
    ),
);

export const selectFestivalsWithPicks = createSelector(
  [selectFestivals, selectPickedSlotsByFestivalId],
  (festivals, slotsByFestivalId) => festivals.filter(festival => festival.id in slotsByFestivalId),
);

/** The calendar events that were saved for sets, each with its festival day. */
const selectSavedSetEvents = createSelector(
  [selectSavedEventsByTargetId, selectPerformancesById],
  (eventsByTargetId, performancesById) =>
    Object.values(eventsByTargetId).flatMap(({ targetId, performanceId }) => {
      const day = performancesById[performanceId];
      return day && targetId !== performanceId ? [{ slotId: targetId, day }] : [];
    }),
);

/** The ids of the day's slots that have a calendar event, picked or not. */
export const selectDaySavedSlotIds = createSelector(
  [
    selectSavedSetEvents,
    (_state: RootState, festivalId: string) => festivalId,
    (_state: RootState, _festivalId: string, date: string) => date,
  ],
  (events, festivalId, date) =>
    events
      .filter(({ day }) => day.festivalId === festivalId && day.festivalDate === date)
      .map(event => event.slotId),
);

/**
 * For a member: the festival with `requestedId`, else that of the next pick or of the last.
 * Without picks, it is one whose upcoming calendar events remain to be removed.
 */
export function selectTimetableFestival(
  state: RootState,
  requestedId?: string,
): Festival | undefined {
  if (!selectIsMember(state)) {
    return undefined;
  }
  const slots = selectPickedSlots(state);
  const nearestSlot = slots.find(slot => slot.endAt > selectNow(state)) ?? slots.at(-1);
  const nearestDay =
    nearestSlot?.performance ??
    selectSavedSetEvents(state).find(({ day }) => day.endAt > selectNow(state))?.day;
  const festivals = selectFestivals(state);
  return (
    festivals.find(festival => festival.id === requestedId) ??
    festivals.find(festival => festival.id === nearestDay?.festivalId)
  );
}

/** `requestedDate` if valid; before the festival, the first day with a pick; else the running day. */
export function selectTimetableDate(
  state: RootState,
  festival: Festival,
  requestedDate?: string,
): string {
  const validDate = findFestivalDate(festival, requestedDate);
  if (validDate) {
    return validDate;
  }
  const firstPickDate = selectFirstPickDate(state, festival.id);
  if (firstPickDate && selectToday(state) < festival.startDate) {
    return firstPickDate;
  }
  return getOpeningDate(
    festival,
    selectDaysByFestivalId(state)[festival.id] ?? [],
    getFestivalTimeZone(festival, selectVenuesById(state)),
    selectNow(state),
  );
}

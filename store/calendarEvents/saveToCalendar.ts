import { Mutex } from 'es-toolkit';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import { buildCalendarEvent } from '../../formatters/calendarEvents';
import type { AppThunk } from '../types';
import {
  addSavedEvent,
  removeSavedEvent,
  selectSavedEventsByTargetId,
  type SavedEvent,
} from './calendarEventsSlice';

export type CalendarSaveResult = 'saved' | 'permissionDenied' | 'failed';

/** A second tap waits for the event ids of the first, so it cannot create duplicates. */
const calendarMutex = new Mutex();

/** Whether `event` is for a slot that has left the festival day whose picks are `targets`. */
function isObsoleteEvent(event: SavedEvent, targets: ScheduleTarget[]): boolean {
  return (
    event.targetId !== event.performanceId &&
    targets.some(target => target.lineupSlotId && target.performanceId === event.performanceId) &&
    !targets.some(target => target.id === event.targetId)
  );
}

function removeEvents(isMatch: (event: SavedEvent) => boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { calendar }) => {
    for (const event of Object.values(selectSavedEventsByTargetId(getState())).filter(isMatch)) {
      await calendar.removeEvent(event.eventId);
      dispatch(removeSavedEvent(event.targetId));
    }
  };
}

function writeEvents(targets: ScheduleTarget[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { calendar }) => {
    const eventsByTargetId = selectSavedEventsByTargetId(getState());
    for (const target of targets) {
      const eventId = await calendar.saveEvent(
        buildCalendarEvent(target),
        eventsByTargetId[target.id]?.eventId,
      );
      dispatch(
        addSavedEvent({ eventId, targetId: target.id, performanceId: target.performanceId }),
      );
    }
    await dispatch(removeEvents(event => isObsoleteEvent(event, targets)));
  };
}

function updateCalendar(update: AppThunk<Promise<void>>): AppThunk<Promise<CalendarSaveResult>> {
  return async (dispatch, _getState, { calendar }) => {
    await calendarMutex.acquire();
    try {
      if (!(await calendar.requestPermission())) {
        return 'permissionDenied';
      }
      await dispatch(update);
      return 'saved';
    } catch {
      return 'failed';
    } finally {
      calendarMutex.release();
    }
  };
}

/** Creates or updates an event for each of `targets`: one performance, or all picks of one day. */
export function saveToCalendar(targets: ScheduleTarget[]): AppThunk<Promise<CalendarSaveResult>> {
  return updateCalendar(writeEvents(targets));
}

export function removeFromCalendar(targetIds: string[]): AppThunk<Promise<CalendarSaveResult>> {
  return updateCalendar(removeEvents(event => targetIds.includes(event.targetId)));
}
